export { NewHeatTreatmentScreen as default } from '../../features/heat-treatment/form/heat-treatment-form-screens';
