export { HeatTreatmentListScreen as default } from '../../features/heat-treatment/list/heat-treatment-list-screen';
