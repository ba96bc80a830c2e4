import { findSteel } from '../steels/steel-library';
import type { UnitOptions } from '../units/units';
import { getCurrentStep, type Run } from './run';
import { predictHeatTreatment } from './verdict';
import { getVerdictTitle } from './verdict-text';
import { listWarnings } from './warnings';

/** Lists what is wrong with the steps still to come, for each steel and thickness in the run. */
export function listRunWarnings(run: Run, options: UnitOptions): string[] {
  const { index } = getCurrentStep(run.steps);
  const steps = run.steps.map(({ step }) => step);
  const isQuenchPending = steps.slice(index).some(({ type }) => type === 'quench');

  const messages = run.items.flatMap((item) => {
    const stepMessages = listWarnings(
      { steel: findSteel(item.steel.id), steps, readings: [] },
      options,
    )
      .filter(({ stepIndex = 0 }) => stepIndex >= index)
      .map(({ code, message }) => (code === 'untempered' ? NO_TEMPER_MESSAGE : message));
    const prediction = predictHeatTreatment({ ...item, steps });
    const isFailing = prediction.verdict === 'missed_nose' || prediction.verdict === 'partial';
    if (!isQuenchPending || !isFailing) return stepMessages;
    return [
      `Estimate for ${item.projectName}: ${getVerdictTitle(prediction).toLowerCase()}.`,
      ...stepMessages,
    ];
  });
  return [...new Set(messages)];
}

const NO_TEMPER_MESSAGE =
  'This run has no temper. Temper the steel as soon as it is cold, or it may crack.';
