export { HeatTreatmentDetailScreen as default } from '../../../features/heat-treatment/detail/heat-treatment-detail-screen';
