export { BarSpacingScreen as default } from '../../features/tools/bar-spacing/bar-spacing-screen';
