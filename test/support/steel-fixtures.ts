import { createTemperedReading } from '../../dev/sample/sample-projects';
import { createHoldStep } from '../../src/domain/heat-treatment/step';
import { createHardeningSteps } from './journal-fixtures';

/** Returns the steps and readings of a record that was tempered once and then tested. */
export function createTemperedFields(temperatureC, hardnessesHrc) {
  return {
    steps: [...createHardeningSteps(), createHoldStep('temper', { temperatureC })],
    readings: hardnessesHrc.map(createTemperedReading),
  };
}
