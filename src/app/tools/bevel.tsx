export { BevelScreen as default } from '../../features/tools/bevel/bevel-screen';
