export { EdgeAnglesScreen as default } from '../../features/tools/edge-angles/edge-angles-screen';
