export { LessonScreen as default } from '../../features/academy/lesson/lesson-screen';
