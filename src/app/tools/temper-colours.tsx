export { TemperColoursScreen as default } from '../../features/tools/colours/temper-colours-screen';
