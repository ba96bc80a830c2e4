import { z } from 'zod';
import { EMPTY_STEEL_CHOICE, type SteelChoice, steelChoiceSchema } from '../steels/steel-choice';
import {
  type HeatTreatment,
  type HeatTreatmentDefaults,
  heatTreatmentFormSchema,
  type HeatTreatmentInput,
} from './heat-treatment';
import { hasSteel, isOtherSteel, isSameSteel } from './steel-match';
import { addSkippedSections } from './step-drafts';

/** One project's share of a batch. An empty `steel` means the batch's. */
const batchItemSchema = heatTreatmentFormSchema.omit({ date: true, steps: true });
export type BatchItemDraft = z.input<typeof batchItemSchema>;

/** One schedule applied to one project or several. */
export const batchFormSchema = z.object({
  items: z.array(batchItemSchema).min(1),
  steel: steelChoiceSchema,
  scheduleSteel: steelChoiceSchema.optional(),
  date: heatTreatmentFormSchema.shape.date,
  steps: heatTreatmentFormSchema.shape.steps,
});
export type BatchDraft = z.input<typeof batchFormSchema>;
export type Batch = z.output<typeof batchFormSchema>;

export function createBatchItem({ projectId, thicknessMm }: HeatTreatmentDefaults): BatchItemDraft {
  return { projectId, thicknessMm, steel: EMPTY_STEEL_CHOICE, readings: [], note: '' };
}

/** Returns a draft with an item for each record, and the steel, date and steps of `first`. */
export function createDraftFromRecords(first: HeatTreatment, others: HeatTreatment[]): BatchDraft {
  const items = [first, ...others].map(({ projectId, steel, thicknessMm, readings, note }) => ({
    projectId,
    steel: isSameSteel(steel, first.steel) ? EMPTY_STEEL_CHOICE : steel,
    thicknessMm,
    readings,
    note,
  }));
  return { items, steel: first.steel, date: first.date, steps: addSkippedSections(first.steps) };
}

export function getItemSteel(itemSteel: SteelChoice, batchSteel: SteelChoice): SteelChoice {
  return hasSteel(itemSteel) ? itemSteel : batchSteel;
}

export function hasItemInput(item: BatchItemDraft): boolean {
  return item.readings.length > 0 || item.note.trim() !== '';
}

/** Returns one record for each item. */
export function splitBatch(batch: Batch): HeatTreatmentInput[] {
  return batch.items.map((item) => ({
    ...item,
    steel: getItemSteel(item.steel, batch.steel),
    date: batch.date,
    steps: batch.steps,
  }));
}

type ProjectSelection = Pick<BatchDraft, 'items' | 'steel' | 'scheduleSteel'>;

/**
 * Changes the draft's projects from `previous` to `selected`. Their steel and thickness apply
 * except where the user has entered another, and in a batch of mixed steels each item keeps its own.
 */
export function applyProjectSelection(
  draft: ProjectSelection,
  previous: HeatTreatmentDefaults[],
  selected: HeatTreatmentDefaults[],
): Pick<BatchDraft, 'items' | 'steel'> {
  const { scheduleSteel = EMPTY_STEEL_CHOICE } = draft;
  const leadSteel = findLeadSteel(selected) ?? scheduleSteel;
  const isDefaultSteel =
    !hasSteel(draft.steel) || isSameSteel(draft.steel, findLeadSteel(previous) ?? scheduleSteel);

  const isMixed = selected.some((project) => isOtherSteel(project.steel, leadSteel));
  const drafts = moveSoleItem(draft.items, previous, selected);
  const items = selected.map((defaults) => ({
    ...(drafts.find((item) => item.projectId === defaults.projectId) ?? createBatchItem(defaults)),
    steel: isMixed ? defaults.steel : EMPTY_STEEL_CHOICE,
  }));
  return { items, steel: isDefaultSteel ? leadSteel : draft.steel };
}

function findLeadSteel(projects: HeatTreatmentDefaults[]): SteelChoice | undefined {
  return projects.map((project) => project.steel).find(hasSteel);
}

/** Input typed before a project was chosen, or for the wrong one, moves to the first selected. */
function moveSoleItem(
  items: BatchItemDraft[],
  previous: HeatTreatmentDefaults[],
  selected: HeatTreatmentDefaults[],
): BatchItemDraft[] {
  const [item] = items;
  const [target] = selected;
  if (!item || !target || items.length > 1) return items;
  if (selected.some((project) => project.projectId === item.projectId)) return items;
  const isDefaultThickness = item.thicknessMm === previous[0]?.thicknessMm;
  return [
    {
      ...item,
      projectId: target.projectId,
      thicknessMm: isDefaultThickness ? target.thicknessMm : item.thicknessMm,
    },
  ];
}
