export { NewPaymentScreen as default } from '../../features/commissions/payments/payment-form-screens';
