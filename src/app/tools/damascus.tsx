export { DamascusScreen as default } from '../../features/tools/damascus/damascus-screen';
