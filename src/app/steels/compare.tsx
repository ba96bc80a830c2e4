export { CompareScreen as default } from '../../features/steels/compare/compare-screen';
