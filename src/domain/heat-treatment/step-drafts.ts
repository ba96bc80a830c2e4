import { z } from 'zod';
import type { SteelChoice } from '../steels/steel-choice';
import type { QuenchMedium } from './quench-medium';
import {
  createHoldStep,
  heatTreatmentStepSchema,
  type HoldStep,
  MAX_CYCLE_COUNTS,
  type QuenchStep,
  STEP_TYPE_LABELS,
  type StepType,
} from './step';

/** A step in a form: a quench may lack its medium, and zero cycles mean that the step was skipped. */
export type StepDraft = HoldStep | (Omit<QuenchStep, 'medium'> & { medium: QuenchMedium | null });
export type ScheduleDraft = {
  steel: SteelChoice;
  /** The steel that the loaded schedule was written for. */
  scheduleSteel?: SteelChoice;
  steps: StepDraft[];
};

/** Turns a form's steps into a record's steps. */
export const stepDraftsSchema = z
  .array(z.preprocess(removeHiddenInput, heatTreatmentStepSchema.nullable()))
  .transform((steps) => steps.filter((step) => step !== null))
  .refine((steps) => steps.length > 0, 'Add at least one step.');

/** The form hides a skipped step's fields and a judged temperature, so they must not block a save. */
export function removeHiddenInput(draft: StepDraft): StepDraft | null {
  if (!isPerformed(draft)) return null;
  return draft.type !== 'quench' && draft.judgedBy !== null
    ? { ...draft, temperatureC: null }
    : draft;
}

/** Numbers a step from the second of its type on: `Quench`, `Quench 2`. */
export function getStepTitle(steps: { type: StepType }[], index: number): string {
  const type = steps[index]?.type;
  if (type === undefined)
    throw new RangeError(`Step index=${index} exceeds stepCount=${steps.length}`);
  const ordinal = steps.slice(0, index + 1).filter((step) => step.type === type).length;
  return ordinal === 1 ? STEP_TYPE_LABELS[type] : `${STEP_TYPE_LABELS[type]} ${ordinal}`;
}

/** Austenitize and quench share a rank, so that a second pair follows the first quench. */
const STEP_RANKS: Record<StepType, number> = {
  normalize: 0,
  anneal: 1,
  preheat: 2,
  austenitize: 3,
  quench: 3,
  cold_treatment: 4,
  temper: 5,
};

export function isPerformed(draft: StepDraft): boolean {
  return draft.type === 'quench' || draft.cycleCount > 0;
}

export function createStepDraft(type: StepType): StepDraft {
  return type === 'quench' ? { type, medium: null, startTemperatureC: null } : createHoldStep(type);
}

/** Adds skipped normalize and temper sections where `steps` has none, so that a form shows them. */
export function addSkippedSections(steps: StepDraft[]): StepDraft[] {
  const getMissingSection = (type: 'normalize' | 'temper'): StepDraft[] =>
    steps.some((step) => step.type === type) ? [] : [createHoldStep(type, { cycleCount: 0 })];
  return [...getMissingSection('normalize'), ...steps, ...getMissingSection('temper')];
}

export function createInitialStepDrafts(): StepDraft[] {
  return addSkippedSections([createStepDraft('austenitize'), createStepDraft('quench')]);
}

export function hasStepInput(drafts: StepDraft[]): boolean {
  return drafts.some((draft) => {
    const values =
      draft.type === 'quench'
        ? [draft.medium, draft.startTemperatureC]
        : [draft.temperatureC, draft.judgedBy, draft.holdMinutes];
    return values.some((value) => value !== null);
  });
}

/** Returns the index at which a step of `type` usually happens. */
export function getInsertionIndex(drafts: StepDraft[], type: StepType): number {
  return drafts.findLastIndex((draft) => STEP_RANKS[draft.type] <= STEP_RANKS[type]) + 1;
}

export function isAtCycleLimit(drafts: StepDraft[], type: StepType): boolean {
  const cycleCount = drafts.reduce(
    (total, draft) =>
      draft.type === type && draft.type !== 'quench' ? total + draft.cycleCount : total,
    0,
  );
  return cycleCount >= (MAX_CYCLE_COUNTS[type] ?? Infinity);
}
