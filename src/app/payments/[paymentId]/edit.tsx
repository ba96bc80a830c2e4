export { EditPaymentScreen as default } from '../../../features/commissions/payments/payment-form-screens';
