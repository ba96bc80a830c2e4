export { NewConsumableScreen as default } from '../../features/shop/consumables/consumable-form-screens';
