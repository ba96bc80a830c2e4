export { NewRunScreen as default } from '../../features/heat-treatment/run/new-run-screen';
