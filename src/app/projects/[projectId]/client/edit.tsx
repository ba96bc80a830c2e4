export { ClientFormScreen as default } from '../../../../features/commissions/client-form-screen';
