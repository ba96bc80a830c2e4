export { UndoImportScreen as default } from '../../features/backup/undo-import-screen';
