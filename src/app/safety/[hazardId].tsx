export { HazardScreen as default } from '../../features/safety/hazard-screen';
