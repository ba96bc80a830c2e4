export { SupplierDetailScreen as default } from '../../../features/shop/suppliers/supplier-detail-screen';
