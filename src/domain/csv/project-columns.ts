import { BAR_SHAPE_LABELS } from '../bar-stock';
import type { Balance } from '../commissions/totals';
import { hasAnyDimension } from '../dimensions';
import type { LocalDate } from '../local-date';
import { type Project, PROJECT_TYPE_LABELS, type ProjectInput } from '../projects/project';
import { PROJECT_STATUS_LABELS } from '../projects/project-status';
import { getSteelName } from '../steels/steel-choice';
import type { FormatOptions } from '../units/format-quantity';
import {
  createDimensionColumns,
  createUnitColumn,
  getCsvUnits,
  PROJECT_REFERENCE_COLUMNS,
} from './columns';
import type { CsvColumn } from './csv';

export type ProjectCsvRow = {
  project: Omit<ProjectInput, 'estimateLines'> & Pick<Project, 'serialNumber' | 'status'>;
  createdDate: LocalDate;
  heatCount: number | null;
  loggedMinutes: number | null;
  hasEstimate: boolean;
  balance: Balance;
};

export function getProjectColumns(options: FormatOptions): CsvColumn<ProjectCsvRow>[] {
  const { length, money } = getCsvUnits(options);
  const createEstimateColumn = (label: string, key: keyof Balance): CsvColumn<ProjectCsvRow> =>
    createUnitColumn(label, money, (row) => (row.hasEstimate ? row.balance[key] : null));

  return [
    ...PROJECT_REFERENCE_COLUMNS,
    { header: 'Type', getValue: ({ project }) => PROJECT_TYPE_LABELS[project.type] },
    { header: 'Status', getValue: ({ project }) => PROJECT_STATUS_LABELS[project.status] },
    { header: 'Steel', getValue: ({ project }) => getSteelName(project.steel) },
    { header: 'Technique', getValue: ({ project }) => project.technique },
    { header: 'Created', getValue: ({ createdDate }) => createdDate },
    { header: 'Deadline', getValue: ({ project }) => project.deadline },
    ...createDimensionColumns<ProjectCsvRow>('Finished', length, ({ project }) => project.target),
    {
      header: 'Stock shape',
      getValue: ({ project }) =>
        hasAnyDimension(project.stock) ? BAR_SHAPE_LABELS[project.stockShape] : null,
    },
    ...createDimensionColumns<ProjectCsvRow>('Stock', length, ({ project }) => project.stock),
    { header: 'Heats', getValue: ({ heatCount }) => heatCount },
    { header: 'Logged time (min)', getValue: ({ loggedMinutes }) => loggedMinutes },
    { header: 'Client', getValue: ({ project }) => project.clientName },
    { header: 'Contact', getValue: ({ project }) => project.clientContact },
    { header: 'Brief', getValue: ({ project }) => project.clientBrief },
    createEstimateColumn('Subtotal', 'subtotalCents'),
    createEstimateColumn('Tax', 'taxCents'),
    createEstimateColumn('Total', 'totalCents'),
    createUnitColumn('Paid', money, ({ balance }) => balance.paidCents),
    createEstimateColumn('Balance', 'balanceCents'),
    { header: 'Notes', getValue: ({ project }) => project.notes },
  ];
}
