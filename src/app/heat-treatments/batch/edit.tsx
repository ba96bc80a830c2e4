export { BatchResultsScreen as default } from '../../../features/heat-treatment/batch/batch-results-screen';
