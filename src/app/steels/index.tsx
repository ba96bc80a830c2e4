export { SteelListScreen as default } from '../../features/steels/list/steel-list-screen';
