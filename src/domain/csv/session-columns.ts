import {
  type ForgingSessionInput,
  SESSION_KIND_LABELS,
  STEEL_BEHAVIOUR_LABELS,
} from '../projects/forging-session';
import type { FormatOptions } from '../units/format-quantity';
import {
  createDimensionColumns,
  getCsvUnits,
  PROJECT_REFERENCE_COLUMNS,
  type ProjectReference,
} from './columns';
import type { CsvColumn } from './csv';

export type SessionCsvRow = ProjectReference & ForgingSessionInput;

export function getSessionColumns(options: FormatOptions): CsvColumn<SessionCsvRow>[] {
  const { length } = getCsvUnits(options);
  return [
    ...PROJECT_REFERENCE_COLUMNS,
    { header: 'Date', getValue: ({ date }) => date },
    { header: 'Work', getValue: ({ kind }) => SESSION_KIND_LABELS[kind] },
    { header: 'Heats', getValue: ({ heatCount }) => heatCount },
    { header: 'Time (min)', getValue: ({ durationMinutes }) => durationMinutes },
    ...createDimensionColumns<SessionCsvRow>('Measured', length, ({ dimensions }) => dimensions),
    {
      header: 'Steel behaviour',
      getValue: ({ behaviours }) =>
        behaviours.map((behaviour) => STEEL_BEHAVIOUR_LABELS[behaviour]).join(', '),
    },
    { header: 'Note', getValue: ({ note }) => note },
  ];
}
