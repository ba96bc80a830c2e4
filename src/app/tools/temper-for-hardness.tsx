export { TemperScreen as default } from '../../features/steels/temper/temper-screen';
