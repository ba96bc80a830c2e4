export { SteelMassScreen as default } from '../../features/tools/steel-mass/steel-mass-screen';
