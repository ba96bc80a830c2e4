export { StartingStockScreen as default } from '../../features/tools/starting-stock/starting-stock-screen';
