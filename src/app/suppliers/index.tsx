export { SuppliersScreen as default } from '../../features/shop/suppliers/suppliers-screen';
