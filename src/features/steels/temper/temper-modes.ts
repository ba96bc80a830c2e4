import { HARDNESS_RULE } from '../../../domain/heat-treatment/hardness-reading';
import { HEATING_TEMPERATURE_RULE } from '../../../domain/heat-treatment/step';
import { answerTargetHardness, answerTemperature } from '../../../domain/steels/temper-answer';
import { convertFromCelsius, convertToCelsius, type UnitSystem } from '../../../domain/units/units';

/** In the user's own degrees. */
const TEMPERATURE_STEPS: Record<UnitSystem, number> = { metric: 5, imperial: 10 };

/** Keyed by the quantity that the user enters. */
export const TEMPER_MODES = {
  hardness: {
    fieldLabel: 'Target hardness',
    // The Rockwell C scale starts at 20.
    rule: { ...HARDNESS_RULE, min: 20 },
    stepValue: stepHardness,
    getAnswer: answerTargetHardness,
  },
  temperature: {
    fieldLabel: 'Tempering temperature',
    rule: { ...HEATING_TEMPERATURE_RULE, isMinExclusive: true },
    stepValue: stepTemperature,
    getAnswer: answerTemperature,
  },
};
export type TemperMode = keyof typeof TEMPER_MODES;

export const TEMPER_MODE_LABELS: Record<TemperMode, string> = {
  hardness: 'Find temperature',
  temperature: 'Find hardness',
};

function stepHardness(hardnessHrc: number, direction: number): number {
  return hardnessHrc + direction;
}

function stepTemperature(temperatureC: number, direction: number, unitSystem: UnitSystem): number {
  const temperature = Math.round(convertFromCelsius(temperatureC, unitSystem));
  return convertToCelsius(temperature + direction * TEMPERATURE_STEPS[unitSystem], unitSystem);
}
