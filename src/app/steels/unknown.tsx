export { UnknownSteelScreen as default } from '../../features/steels/unknown/unknown-steel-screen';
