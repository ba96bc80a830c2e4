export { RingsAndScrollsScreen as default } from '../../features/tools/rings-and-scrolls/rings-and-scrolls-screen';
