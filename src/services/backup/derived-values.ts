import { getTableName } from 'drizzle-orm';
import { buildProjectSearchText } from '../../domain/projects/project-search';
import { getProjectStatus } from '../../domain/projects/project-status';
import type { StagePhase } from '../../domain/projects/stage';
import { quotes } from '../database/schema/commissions';
import { forgingSessions } from '../database/schema/forging-sessions';
import { heatTreatments } from '../database/schema/heat-treatments';
import { counters, projects, stages } from '../database/schema/projects';
import { getRows, type TableRows } from './table-rows';

type CounterRow = typeof counters.$inferSelect;

/** Returns `tables` as this version of the app, on this phone, must store them. */
export function recomputeDerivedValues(tables: TableRows, storedCounters: CounterRow[]): TableRows {
  return {
    ...tables,
    [getTableName(counters)]: mergeCounters(tables, storedCounters),
    [getTableName(projects)]: recomputeProjects(tables),
  };
}

/** Keeps each counter's highest value, so that no serial or quote number is issued twice. */
function mergeCounters(tables: TableRows, storedCounters: CounterRow[]): CounterRow[] {
  const candidates: CounterRow[] = [
    ...getRows(tables, counters),
    ...storedCounters,
    ...getRows(tables, projects).map((row) => ({
      name: 'project_serial_number',
      lastValue: row.serialNumber,
    })),
    ...getRows(tables, quotes).map((row) => ({ name: 'quote_number', lastValue: row.quoteNumber })),
  ];
  const lastValues = new Map<string, number>();
  for (const { name, lastValue } of candidates) {
    lastValues.set(name, Math.max(lastValue, lastValues.get(name) ?? 0));
  }
  return [...lastValues].map(([name, lastValue]) => ({ name, lastValue }));
}

function recomputeProjects(tables: TableRows): (typeof projects.$inferSelect)[] {
  const heatTreatedIds = new Set(getRows(tables, heatTreatments).map((row) => row.projectId));
  const forgedIds = new Set(getRows(tables, forgingSessions).map((row) => row.projectId));
  const phasesByProjectId = new Map<string, Set<StagePhase>>();
  for (const { projectId, phase, completedDate } of getRows(tables, stages)) {
    if (completedDate === null) continue;
    phasesByProjectId.set(projectId, new Set(phasesByProjectId.get(projectId)).add(phase));
  }

  return getRows(tables, projects).map((project) => ({
    ...project,
    searchText: buildProjectSearchText({
      ...project,
      steel: { id: project.steelId, text: project.steelText },
    }),
    status: getProjectStatus({
      isAbandoned: project.isAbandoned,
      completedPhases: [...(phasesByProjectId.get(project.id) ?? [])],
      hasHeatTreatment: heatTreatedIds.has(project.id),
      hasForgingSession: forgedIds.has(project.id),
    }),
  }));
}
