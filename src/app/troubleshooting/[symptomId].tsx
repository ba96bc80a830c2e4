export { SymptomScreen as default } from '../../features/troubleshooting/symptom-screen';
