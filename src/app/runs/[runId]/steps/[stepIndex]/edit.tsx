export { StepCorrectionScreen as default } from '../../../../../features/heat-treatment/run/step-correction-screen';
