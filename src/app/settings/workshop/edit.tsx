export { WorkshopFormScreen as default } from '../../../features/commissions/workshop/workshop-form-screen';
