export { LibraryResultsScreen as default } from '../../../features/steels/results/results-screens';
