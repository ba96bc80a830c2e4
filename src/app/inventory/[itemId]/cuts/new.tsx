export { BarCutScreen as default } from '../../../../features/shop/cuts/bar-cut-screen';
