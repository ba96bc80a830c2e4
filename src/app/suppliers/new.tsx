export { NewSupplierScreen as default } from '../../features/shop/suppliers/supplier-form-screens';
