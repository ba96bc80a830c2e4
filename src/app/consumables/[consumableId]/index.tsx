export { ConsumableDetailScreen as default } from '../../../features/shop/consumables/consumable-detail-screen';
