import { z } from 'zod';
import { createNumberSchema } from '../units/number-rule';
import { getElapsedMinutes, isTimedStep, MS_PER_MINUTE } from './hold-timer';
import type { RunStep } from './run-step';
import { type HeatTreatmentStep, heatTreatmentStepSchema, HOLD_RULE } from './step';
import { removeHiddenInput } from './step-drafts';

/** It holds its one step in `steps`, where the step fields of every form read it. */
export const stepCorrectionSchema = z.object({
  steps: z.tuple([z.preprocess(removeHiddenInput, heatTreatmentStepSchema)]),
  elapsedMinutes: createNumberSchema(HOLD_RULE).nullable(),
});

type StepAction =
  | { type: 'start_timer' | 'reset_timer' | 'skip' | 'reopen' }
  | { type: 'complete'; duration: 'planned' | 'elapsed' }
  | { type: 'correct'; step: HeatTreatmentStep; elapsedMinutes: number | null };

/** An action names its step, so that a repeated one cannot reach the following step. */
export type RunAction = StepAction & { stepIndex: number };

export function applyRunAction(
  steps: RunStep[],
  action: RunAction,
  currentTime: number,
): RunStep[] {
  return steps.map((runStep, index) =>
    index === action.stepIndex ? applyStepAction(runStep, action, currentTime) : runStep,
  );
}

function applyStepAction(runStep: RunStep, action: StepAction, currentTime: number): RunStep {
  switch (action.type) {
    case 'start_timer':
      return { ...runStep, startedAt: runStep.startedAt ?? currentTime };
    case 'reset_timer':
      return { ...runStep, startedAt: null };
    case 'skip':
      return { ...runStep, endedAt: currentTime, isSkipped: true };
    case 'reopen':
      return { ...runStep, endedAt: null, isSkipped: false, actualHoldMinutes: null };
    case 'complete':
      return completeStep(runStep, action.duration, currentTime);
    case 'correct':
      return runStep.endedAt === null
        ? correctPendingStep({ ...runStep, step: action.step }, action.elapsedMinutes, currentTime)
        : correctEndedStep(runStep, action.step);
  }
}

function completeStep(
  runStep: RunStep,
  duration: 'planned' | 'elapsed',
  currentTime: number,
): RunStep {
  const { step, startedAt, endedAt } = runStep;
  if (endedAt !== null) return runStep;
  if (step.type === 'quench') return { ...runStep, endedAt: currentTime };
  const actualHoldMinutes =
    duration === 'elapsed' && startedAt !== null
      ? getElapsedMinutes(startedAt, currentTime)
      : step.holdMinutes;
  return { ...runStep, endedAt: currentTime, actualHoldMinutes };
}

/** A non-null `elapsedMinutes` moves the timer's start to that long before `currentTime`. */
function correctPendingStep(
  runStep: RunStep,
  elapsedMinutes: number | null,
  currentTime: number,
): RunStep {
  if (!isTimedStep(runStep)) return { ...runStep, startedAt: null };
  if (elapsedMinutes === null) return runStep;
  return { ...runStep, startedAt: currentTime - Math.round(elapsedMinutes * MS_PER_MINUTE) };
}

function correctEndedStep(runStep: RunStep, step: HeatTreatmentStep): RunStep {
  if (step.type === 'quench' || runStep.step.type === 'quench')
    return { ...runStep, step, isSkipped: false };
  return {
    ...runStep,
    step: { ...step, holdMinutes: runStep.step.holdMinutes },
    isSkipped: false,
    actualHoldMinutes: step.holdMinutes,
  };
}
