export { DailyTipScreen as default } from '../features/daily-tip/daily-tip-screen';
