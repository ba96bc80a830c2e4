export { QuenchScreen as default } from '../../features/tools/quench/quench-screen';
