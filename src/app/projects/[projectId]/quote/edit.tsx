export { QuoteFormScreen as default } from '../../../../features/commissions/documents/quote-form-screen';
