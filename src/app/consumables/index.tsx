export { ConsumablesScreen as default } from '../../features/shop/consumables/consumables-screen';
