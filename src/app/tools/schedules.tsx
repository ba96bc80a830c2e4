export { SchedulesScreen as default } from '../../features/steels/schedules-screen';
