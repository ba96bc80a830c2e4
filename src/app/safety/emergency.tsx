export { EmergencyScreen as default } from '../../features/safety/emergency-screen';
