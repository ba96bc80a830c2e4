export { FuelScreen as default } from '../../features/tools/fuel/fuel-screen';
