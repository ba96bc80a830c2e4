export { HeatColoursScreen as default } from '../../features/tools/colours/heat-colours-screen';
