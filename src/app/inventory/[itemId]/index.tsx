export { ItemDetailScreen as default } from '../../../features/shop/inventory/item-detail-screen';
