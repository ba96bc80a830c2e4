export { ForgeWeldScreen as default } from '../../features/tools/forge-weld/forge-weld-screen';
