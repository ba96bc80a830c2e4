export { CsvExportScreen as default } from '../../features/commissions/csv-export-screen';
