export { NewMaintenanceScreen as default } from '../../../../features/shop/maintenance/maintenance-form-screens';
