export { TroubleshootingScreen as default } from '../../features/troubleshooting/troubleshooting-screen';
