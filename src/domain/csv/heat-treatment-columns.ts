import { formatStep } from '../heat-treatment/format-step';
import {
  formatReading,
  getFinalReading,
  type HardnessReading,
  READING_CONDITION_LABELS,
} from '../heat-treatment/hardness-reading';
import type { HeatTreatmentInput } from '../heat-treatment/heat-treatment';
import { QUENCH_MEDIUM_LABELS } from '../heat-treatment/quench-medium';
import { type HoldStep, type HoldStepType, STEP_TYPE_LABELS } from '../heat-treatment/step';
import { getSteelName } from '../steels/steel-choice';
import type { FormatOptions } from '../units/format-quantity';
import {
  createUnitColumn,
  getCsvUnits,
  PROJECT_REFERENCE_COLUMNS,
  type ProjectReference,
} from './columns';
import type { CsvColumn } from './csv';

export type HeatTreatmentCsvRow = ProjectReference & HeatTreatmentInput;
type Column = CsvColumn<HeatTreatmentCsvRow>;

/** The number columns hold the last step of each type; "All steps" keeps the whole sequence. */
export function getHeatTreatmentColumns(options: FormatOptions): Column[] {
  return [
    ...PROJECT_REFERENCE_COLUMNS,
    { header: 'Date', getValue: ({ date }) => date },
    { header: 'Steel', getValue: ({ steel }) => getSteelName(steel) },
    createUnitColumn('Thickness', getCsvUnits(options).length, ({ thicknessMm }) => thicknessMm),
    ...createHoldColumns('normalize', options),
    createCycleColumn('normalize'),
    ...createHoldColumns('austenitize', options),
    { header: 'Quench', getValue: getQuenchLabel },
    ...createHoldColumns('cold_treatment', options),
    ...createHoldColumns('temper', options),
    createCycleColumn('temper'),
    createHardnessColumn('as_quenched'),
    createHardnessColumn('tempered'),
    { header: 'All steps', getValue: (row) => formatSteps(row, options) },
    { header: 'All readings', getValue: (row) => formatReadings(row, options) },
    { header: 'Note', getValue: ({ note }) => note },
  ];
}

function getHoldSteps({ steps }: HeatTreatmentCsvRow, type: HoldStepType): HoldStep[] {
  return steps.filter((step): step is HoldStep => step.type === type);
}

function createHoldColumns(type: HoldStepType, options: FormatOptions): Column[] {
  const label = STEP_TYPE_LABELS[type];
  const { temperature } = getCsvUnits(options);
  return [
    createUnitColumn(label, temperature, (row) => getHoldSteps(row, type).at(-1)?.temperatureC),
    {
      header: `${label} hold (min)`,
      getValue: (row) => getHoldSteps(row, type).at(-1)?.holdMinutes ?? null,
    },
  ];
}

function createCycleColumn(type: HoldStepType): Column {
  return {
    header: `${STEP_TYPE_LABELS[type]} cycles`,
    getValue: (row) => getHoldSteps(row, type).reduce((sum, step) => sum + step.cycleCount, 0),
  };
}

function createHardnessColumn(condition: HardnessReading['condition']): Column {
  return {
    header: `${READING_CONDITION_LABELS[condition]} (HRC)`,
    getValue({ readings }) {
      const finalReading = getFinalReading(
        readings.filter((reading) => reading.condition === condition),
      );
      return finalReading?.method === 'rockwell' ? finalReading.hardnessHrc : null;
    },
  };
}

function getQuenchLabel({ steps }: HeatTreatmentCsvRow): string | null {
  const quench = steps.findLast((step) => step.type === 'quench');
  return quench ? QUENCH_MEDIUM_LABELS[quench.medium] : null;
}

function formatSteps({ steps }: HeatTreatmentCsvRow, options: FormatOptions): string {
  return steps
    .map((step) => `${STEP_TYPE_LABELS[step.type]}: ${formatStep(step, options)}`)
    .join(' | ');
}

function formatReadings({ readings }: HeatTreatmentCsvRow, options: FormatOptions): string {
  return readings
    .map(
      (reading) =>
        `${READING_CONDITION_LABELS[reading.condition]}: ${formatReading(reading, options)}`,
    )
    .join(' | ');
}
