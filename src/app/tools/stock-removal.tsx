export { StockRemovalScreen as default } from '../../features/tools/stock-removal/stock-removal-screen';
