export { SourcesScreen as default } from '../../features/about/sources-screen';
