export { EraseScreen as default } from '../../features/backup/erase-screen';
