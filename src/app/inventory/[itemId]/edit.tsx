export { EditItemScreen as default } from '../../../features/shop/inventory/item-form-screens';
