import { getQuenchPhrase, type QuenchMedium } from './quench-medium';
import { getCurrentStep } from './run';
import type { RunStep } from './run-step';
import type { HoldStepType, QuenchStep } from './step';

const AT_HEAT = 'Start once the steel is evenly at heat.';

export const START_INSTRUCTIONS: Record<HoldStepType, string> = {
  normalize: AT_HEAT,
  anneal: AT_HEAT,
  preheat: AT_HEAT,
  austenitize: AT_HEAT,
  cold_treatment:
    'Start once the steel is in.\nWear insulated gloves and eye protection, and ventilate.',
  temper: 'Start once the steel is at heat.\nCheck the oven with a thermometer.',
};

const END_INSTRUCTIONS: Record<HoldStepType, string> = {
  normalize: 'Take it out and let it cool in still air.',
  anneal: 'Let it cool as slowly as your anneal calls for.',
  preheat: 'Take it up to the hardening heat.',
  austenitize: 'Take it out of the heat.',
  cold_treatment: 'Take it out and let it warm to room temperature.',
  temper: 'Take it out and let it cool to room temperature.',
};

/** Returns the quench that is the current step or follows it directly. */
export function findImminentQuench(steps: RunStep[]): QuenchStep | null {
  const { index } = getCurrentStep(steps);
  const candidates = steps.slice(index, index + 2).map(({ step }) => step);
  return candidates.find((step) => step.type === 'quench') ?? null;
}

/** Says what to do with the steel at the end of the current step. */
export function getEndInstruction(steps: RunStep[]): string {
  const { step } = getCurrentStep(steps).runStep;
  const decisiveStep = findImminentQuench(steps) ?? step;
  return decisiveStep.type === 'quench'
    ? `Quench ${getQuenchPhrase(decisiveStep.medium)}.`
    : END_INSTRUCTIONS[decisiveStep.type];
}

export type TemperReminder = { title: string; message: string };

/** Returns the reminder that shows from a quench until its cold treatment or first temper starts. */
export function getTemperReminder(steps: RunStep[]): TemperReminder | null {
  const { runStep, index } = getCurrentStep(steps);
  const previous = steps
    .slice(0, index)
    .findLast(({ step, isSkipped }) => !isSkipped && step.type !== 'cold_treatment');
  if (previous?.step.type !== 'quench' || runStep.startedAt !== null) return null;
  if (runStep.step.type === 'cold_treatment') return COLD_TREATMENT_REMINDER;
  return runStep.step.type === 'temper' ? TEMPER_REMINDER : null;
}

export const TEMPER_REMINDER: TemperReminder = {
  title: 'Temper now',
  message: 'Quenched steel can crack as it sits. Temper it as soon as it is at room temperature.',
};

const COLD_TREATMENT_REMINDER: TemperReminder = {
  title: 'Chill now, then temper',
  message:
    'Cold works best straight after the steel reaches room temperature, and it can crack until it is tempered.',
};

const OIL_CHECKS = [
  'Metal tank, lid in reach, no water in the oil.',
  'Gloves and eye protection on, face clear.',
  'Go right under: a half dip lights the oil.',
  'If it burns, put the lid on. Never use water.',
];
const WATER_CHECKS = [
  'Tank steady, and the way to it clear.',
  'Gloves on and face clear: the steam scalds.',
  'Eye protection on: steel can crack and fly.',
];

export const QUENCH_SAFETY_CHECKS: Record<QuenchMedium, string[]> = {
  brine: WATER_CHECKS,
  water: WATER_CHECKS,
  fast_oil: OIL_CHECKS,
  medium_oil: OIL_CHECKS,
  canola: OIL_CHECKS,
  plate: [
    'Plates dry and within reach.',
    'Gloves and eye protection on: foil is sharp.',
    'The plates get hot enough to burn.',
  ],
  air: [
    'Rack ready, with nothing near it that burns.',
    'Gloves and eye protection on.',
    'Steel that has gone black still burns.',
  ],
};
