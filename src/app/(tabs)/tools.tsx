export { ToolsHubScreen as default } from '../../features/tools/hub/tools-hub-screen';
