export { NewSessionScreen as default } from '../../features/forging-sessions/session-form-screens';
