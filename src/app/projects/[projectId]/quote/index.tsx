export { QuoteScreen as default } from '../../../../features/commissions/documents/quote-screen';
