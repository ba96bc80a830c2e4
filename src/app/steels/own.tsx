export { OwnSteelScreen as default } from '../../features/steels/results/results-screens';
