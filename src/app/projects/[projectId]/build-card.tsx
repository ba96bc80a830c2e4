export { BuildCardScreen as default } from '../../../features/commissions/documents/build-card-screen';
