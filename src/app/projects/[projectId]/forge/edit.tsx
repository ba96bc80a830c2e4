export { FinishLiveSessionScreen as default } from '../../../../features/forging-sessions/session-form-screens';
