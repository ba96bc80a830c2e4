import { formatFullDate } from '../local-date';
import { getSteelName, type SteelChoice } from '../steels/steel-choice';
import { findSteel } from '../steels/steel-library';
import { joinDetails } from '../text';
import type { UnitOptions } from '../units/units';
import { formatReading, getFinalReading } from './hardness-reading';
import type { HeatTreatment } from './heat-treatment';
import { formatEstimatedScheduleFigures, getLibrarySchedule } from './library-schedule';
import { getOutcome } from './measured-outcome';
import type { Recipe } from './recipe';
import { isOtherSteel } from './steel-match';
import type { HeatTreatmentStep } from './step';
import { predictHeatTreatment } from './verdict';

export type ScheduleOption = {
  id: string;
  source: 'recipe' | 'record' | 'library';
  title: string;
  detail: string;
  steel: SteelChoice;
  steps: HeatTreatmentStep[];
  /** Shown in the form once the option is loaded. */
  confirmation: string;
};

export type OwnSchedules = { recipes: Recipe[]; latestRecord: HeatTreatment | null };
export type ScheduleOptions = { matching: ScheduleOption[]; otherSteels: ScheduleOption[] };

/** Orders the user's recipes and latest record for `steel` before the library's schedule. */
export function listScheduleOptions(
  steel: SteelChoice,
  { recipes, latestRecord }: OwnSchedules,
  options: UnitOptions,
): ScheduleOptions {
  const isForOtherSteel = (recipe: Recipe): boolean => isOtherSteel(steel, recipe.steel);
  return {
    matching: [
      ...recipes.filter((recipe) => !isForOtherSteel(recipe)).map(createRecipeOption),
      latestRecord && createRecordOption(latestRecord, options),
      createLibraryOption(steel, options),
    ].filter((option) => option !== null),
    otherSteels: recipes.filter(isForOtherSteel).map(createRecipeOption),
  };
}

function createRecipeOption({ id, name, steel, steps }: Recipe): ScheduleOption {
  return {
    id,
    source: 'recipe',
    title: name,
    detail: getSteelName(steel),
    steel,
    steps,
    confirmation: `Loaded “${name}”. Changes here leave the recipe as it is.`,
  };
}

function createRecordOption(record: HeatTreatment, options: UnitOptions): ScheduleOption {
  const { id, steel, steps, date } = record;
  const prediction = predictHeatTreatment(record);
  const reading = getFinalReading(record.readings);
  return {
    id,
    source: 'record',
    title: `Your last ${getSteelName(steel)}`,
    detail: joinDetails([
      formatFullDate(date),
      prediction.verdict !== 'unknown' && getOutcome(record).title,
      reading && formatReading(reading, options),
    ]),
    steel,
    steps,
    confirmation: `Loaded your steps of ${formatFullDate(date)}. Change whatever differs.`,
  };
}

function createLibraryOption(choice: SteelChoice, options: UnitOptions): ScheduleOption | null {
  const steel = findSteel(choice.id);
  if (!steel?.hardening) return null;
  const estimatedFigures = formatEstimatedScheduleFigures(steel);
  const estimateNote = estimatedFigures ? ` Estimated, not sourced: ${estimatedFigures}.` : '';
  return {
    id: steel.id,
    source: 'library',
    title: `Library schedule for ${steel.grade}`,
    detail: '',
    steel: choice,
    steps: getLibrarySchedule(steel, options.unitSystem),
    confirmation: `Loaded the schedule for ${steel.grade}. Change whatever differs.${estimateNote}`,
  };
}
