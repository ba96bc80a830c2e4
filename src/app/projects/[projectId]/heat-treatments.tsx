export { ProjectHeatTreatmentsScreen as default } from '../../../features/heat-treatment/list/project-heat-treatments-screen';
