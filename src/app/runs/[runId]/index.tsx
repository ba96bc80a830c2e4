export { RunScreen as default } from '../../../features/heat-treatment/run/run-screen';
