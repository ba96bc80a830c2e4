import { getLocalDate } from '../local-date';
import { formatCount } from '../text';
import type { HeatTreatmentInput } from './heat-treatment';
import { getElapsedMinutes } from './hold-timer';
import type { RunStep } from './run-step';
import { type HeatTreatmentStep, type HoldStep, splitCycles, STEP_TYPE_LABELS } from './step';

export type RunItem = Pick<HeatTreatmentInput, 'projectId' | 'steel' | 'thicknessMm' | 'note'> & {
  projectName: string;
  serialNumber: number;
};
export type Run = { id: string; steps: RunStep[]; items: RunItem[] };

/** Gives each cycle a step of its own, since each has its own timer. */
export function createRunSteps(steps: HeatTreatmentStep[]): RunStep[] {
  return splitCycles(steps).map((step) => ({
    step,
    startedAt: null,
    endedAt: null,
    isSkipped: false,
    actualHoldMinutes: null,
  }));
}

export function isRunComplete(steps: RunStep[]): boolean {
  return steps.every(({ endedAt }) => endedAt !== null);
}

/** Returns the first step that has not ended. A complete run is never stored, so it has one. */
export function getCurrentStep(steps: RunStep[]): { runStep: RunStep; index: number } {
  const index = steps.findIndex(({ endedAt }) => endedAt === null);
  const runStep = steps[index];
  if (!runStep) throw new RangeError(`Run has no pending step: stepCount=${steps.length}`);
  return { runStep, index };
}

/** Returns `Quench`, or `Temper 1 of 2` where the type repeats. */
export function getRunStepTitle(steps: RunStep[], runStep: RunStep): string {
  const label = STEP_TYPE_LABELS[runStep.step.type];
  const cycles = steps.filter(({ step }) => step.type === runStep.step.type);
  return cycles.length === 1
    ? label
    : `${label} ${cycles.indexOf(runStep) + 1} of ${cycles.length}`;
}

/** Returns `Hunter`, or `Hunter and 5 others`. */
export function getRunTitle({ items }: Run): string {
  const [firstName = '', ...otherNames] = items.map(({ projectName }) => projectName);
  if (otherNames.length === 0) return firstName;
  return `${firstName} and ${formatCount(otherNames.length, 'other')}`;
}

/** Returns what has happened by `currentTime`, with equal consecutive cycles joined into one step. */
export function listPerformedSteps(steps: RunStep[], currentTime: number): HeatTreatmentStep[] {
  const performedSteps: HeatTreatmentStep[] = [];
  for (const runStep of steps) {
    const step = getPerformedStep(runStep, currentTime);
    if (step === null) continue;
    const previous = performedSteps.at(-1);
    if (previous && isRepeatedBy(previous, step)) previous.cycleCount += 1;
    else performedSteps.push(step);
  }
  return performedSteps;
}

/** Returns a completed step as it happened, and any other step as planned. */
export function getEffectiveStep({
  step,
  endedAt,
  isSkipped,
  actualHoldMinutes,
}: RunStep): HeatTreatmentStep {
  if (step.type === 'quench' || endedAt === null || isSkipped) return step;
  return { ...step, holdMinutes: actualHoldMinutes };
}

function getPerformedStep(runStep: RunStep, currentTime: number): HeatTreatmentStep | null {
  const { step, startedAt, endedAt, isSkipped } = runStep;
  if (endedAt !== null) return isSkipped ? null : getEffectiveStep(runStep);
  if (startedAt === null || step.type === 'quench') return null;
  return { ...step, holdMinutes: getElapsedMinutes(startedAt, currentTime) };
}

function isRepeatedBy(previous: HeatTreatmentStep, step: HeatTreatmentStep): previous is HoldStep {
  return (
    (step.type === 'normalize' || step.type === 'temper') &&
    previous.type === step.type &&
    previous.temperatureC === step.temperatureC &&
    previous.judgedBy === step.judgedBy &&
    previous.holdMinutes === step.holdMinutes
  );
}

/** Returns a record for each item, dated by the last quench, or none when nothing was done. */
export function createRunRecords({ steps, items }: Run, currentTime: number): HeatTreatmentInput[] {
  const performedSteps = listPerformedSteps(steps, currentTime);
  if (performedSteps.length === 0) return [];
  const quench = steps.findLast(
    ({ step, endedAt, isSkipped }) => step.type === 'quench' && endedAt !== null && !isSkipped,
  );
  return items.map(({ projectId, steel, thicknessMm, note }) => ({
    projectId,
    steel,
    thicknessMm,
    note,
    date: getLocalDate(quench?.endedAt ?? currentTime),
    steps: performedSteps,
    readings: [],
  }));
}
