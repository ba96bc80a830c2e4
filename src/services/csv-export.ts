import { formatCsv } from '../domain/csv/csv';
import { getHeatTreatmentColumns } from '../domain/csv/heat-treatment-columns';
import { getProjectColumns } from '../domain/csv/project-columns';
import { getSessionColumns } from '../domain/csv/session-columns';
import { getLocalDate } from '../domain/local-date';
import type { FormatOptions } from '../domain/units/format-quantity';
import {
  type CsvTable,
  listHeatTreatmentCsvRows,
  listProjectCsvRows,
  listSessionCsvRows,
} from './database/csv-rows';
import type { Services } from './services';
import { createSharedFilePath } from './shared-file-path';

export const CSV_TABLE_LABELS: Record<CsvTable, string> = {
  projects: 'Pieces',
  sessions: 'Sessions',
  heatTreatments: 'Heat treatments',
};

export async function shareCsv(
  services: Services,
  table: CsvTable,
  options: FormatOptions,
): Promise<void> {
  const title = `Pritchel ${CSV_TABLE_LABELS[table]} ${getLocalDate(services.getCurrentTime())}`;
  const path = createSharedFilePath(services, title, 'csv');
  await services.fileStorage.writeText(path, await buildCsv(services, table, options));
  await services.shareFile(path, 'text/csv');
}

async function buildCsv(
  services: Services,
  table: CsvTable,
  options: FormatOptions,
): Promise<string> {
  switch (table) {
    case 'projects':
      return formatCsv(getProjectColumns(options), await listProjectCsvRows(services), options);
    case 'sessions':
      return formatCsv(getSessionColumns(options), await listSessionCsvRows(services), options);
    case 'heatTreatments':
      return formatCsv(
        getHeatTreatmentColumns(options),
        await listHeatTreatmentCsvRows(services),
        options,
      );
  }
}
