import { joinDetails } from '../text';
import { formatDuration, formatTemperature } from '../units/format-quantity';
import type { UnitOptions } from '../units/units';
import { QUENCH_MEDIUM_LABELS } from './quench-medium';
import { type HeatTreatmentStep, STEP_TYPE_LABELS, TEMPERATURE_INDICATOR_LABELS } from './step';

/** Returns a step's figures without its name: `2 × 200 °C · 2 h`, `Fast oil from 815 °C`. */
export function formatStep(step: HeatTreatmentStep, options: UnitOptions): string {
  if (step.type === 'quench') {
    const mediumLabel = QUENCH_MEDIUM_LABELS[step.medium];
    if (step.startTemperatureC === null) return mediumLabel;
    return `${mediumLabel} from ${formatTemperature(step.startTemperatureC, options)}`;
  }
  const details = joinDetails([
    step.temperatureC !== null && formatTemperature(step.temperatureC, options),
    step.judgedBy !== null && TEMPERATURE_INDICATOR_LABELS[step.judgedBy],
    step.holdMinutes !== null && formatDuration(step.holdMinutes, options),
  ]);
  if (step.cycleCount === 1) return details || 'Done';
  if (step.temperatureC === null) return joinDetails([`${step.cycleCount} cycles`, details]);
  return `${step.cycleCount} × ${details}`;
}

/** Returns the steps from the last hardening heat on: `815 °C › Fast oil › 2 × 200 °C`. */
export function summarizeSteps(steps: HeatTreatmentStep[], options: UnitOptions): string {
  const firstIndex = Math.max(
    0,
    steps.findLastIndex(({ type }) => type === 'austenitize'),
  );
  return steps
    .slice(firstIndex)
    .map((step) => {
      if (step.type === 'quench') return QUENCH_MEDIUM_LABELS[step.medium];
      if (step.temperatureC === null && step.judgedBy === null) return STEP_TYPE_LABELS[step.type];
      return formatStep({ ...step, holdMinutes: null }, options);
    })
    .join(' › ');
}
