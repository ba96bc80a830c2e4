export { InventoryScreen as default } from '../../features/shop/inventory/inventory-screen';
