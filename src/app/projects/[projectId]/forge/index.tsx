export { LiveForgingScreen as default } from '../../../../features/forging-sessions/live/live-forging-screen';
