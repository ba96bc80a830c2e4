export { SavedBatchScreen as default } from '../../../features/heat-treatment/batch/saved-batch-screen';
