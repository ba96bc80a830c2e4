import { eq, getTableColumns, sql } from 'drizzle-orm';
import { calculateBalance } from '../../domain/commissions/totals';
import type { HeatTreatmentCsvRow } from '../../domain/csv/heat-treatment-columns';
import type { ProjectCsvRow } from '../../domain/csv/project-columns';
import type { SessionCsvRow } from '../../domain/csv/session-columns';
import { getLocalDate } from '../../domain/local-date';
import type { Services } from '../services';
import { estimateLines, estimateTaxes, payments } from './schema/commissions';
import { forgingSessions } from './schema/forging-sessions';
import { heatTreatments } from './schema/heat-treatments';
import { projects } from './schema/projects';

// These read whole tables with a fixed number of statements and no bound parameters.

export type CsvTable = 'projects' | 'sessions' | 'heatTreatments';

const PROJECT_REFERENCE = { serialNumber: projects.serialNumber, name: projects.name };

export function countCsvRows({ database }: Services): Promise<Record<CsvTable, number>> {
  return database.runTransaction(async (transaction) => ({
    projects: await transaction.$count(projects),
    sessions: await transaction.$count(forgingSessions),
    heatTreatments: await transaction.$count(heatTreatments),
  }));
}

export function listProjectCsvRows({ database }: Services): Promise<ProjectCsvRow[]> {
  return database.runTransaction(async (transaction) => {
    const linesByProjectId = groupByProjectId(await transaction.select().from(estimateLines));
    const paymentsByProjectId = groupByProjectId(await transaction.select().from(payments));
    const rows = await transaction
      .select({
        project: projects,
        tax: estimateTaxes,
        heatCount: sql<number | null>`sum(${forgingSessions.heatCount})`,
        loggedMinutes: sql<number | null>`sum(${forgingSessions.durationMinutes})`,
      })
      .from(projects)
      .leftJoin(estimateTaxes, eq(estimateTaxes.projectId, projects.id))
      .leftJoin(forgingSessions, eq(forgingSessions.projectId, projects.id))
      .groupBy(projects.serialNumber)
      .orderBy(projects.serialNumber);

    return rows.map(({ project, tax, ...sessionTotals }) => {
      const lines = linesByProjectId.get(project.id) ?? [];
      return {
        ...sessionTotals,
        project: { ...project, steel: { id: project.steelId, text: project.steelText } },
        createdDate: getLocalDate(project.createdAt),
        hasEstimate: lines.length > 0,
        balance: calculateBalance(lines, tax, paymentsByProjectId.get(project.id) ?? []),
      };
    });
  });
}

export function listSessionCsvRows({ database }: Services): Promise<SessionCsvRow[]> {
  return database.runTransaction((transaction) =>
    transaction
      .select({ ...getTableColumns(forgingSessions), project: PROJECT_REFERENCE })
      .from(forgingSessions)
      .innerJoin(projects, eq(projects.id, forgingSessions.projectId))
      .orderBy(forgingSessions.date, forgingSessions.createdAt),
  );
}

export function listHeatTreatmentCsvRows({ database }: Services): Promise<HeatTreatmentCsvRow[]> {
  const { steelId, steelText, ...columns } = getTableColumns(heatTreatments);
  return database.runTransaction((transaction) =>
    transaction
      .select({ ...columns, steel: { id: steelId, text: steelText }, project: PROJECT_REFERENCE })
      .from(heatTreatments)
      .innerJoin(projects, eq(projects.id, heatTreatments.projectId))
      .orderBy(heatTreatments.date, heatTreatments.createdAt),
  );
}

function groupByProjectId<Row extends { projectId: string }>(rows: Row[]): Map<string, Row[]> {
  const groups = new Map<string, Row[]>();
  for (const row of rows) {
    const group = groups.get(row.projectId) ?? [];
    group.push(row);
    groups.set(row.projectId, group);
  }
  return groups;
}
