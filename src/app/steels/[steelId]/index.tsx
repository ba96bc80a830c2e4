export { SteelDetailScreen as default } from '../../../features/steels/detail/steel-detail-screen';
