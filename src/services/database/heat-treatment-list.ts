import { desc, eq, inArray, type SQL } from 'drizzle-orm';
import { alias } from 'drizzle-orm/sqlite-core';
import type { HeatTreatment } from '../../domain/heat-treatment/heat-treatment';
import type { ProjectSummary } from '../../domain/projects/project';
import type { Services } from '../services';
import type { Transaction } from './database';
import { createPage, type Page, PAGE_SIZE } from './paging';
import { PROJECT_SUMMARY_COLUMNS } from './project-list';
import { heatTreatments } from './schema/heat-treatments';
import { projects } from './schema/projects';

export type HeatTreatmentGroup = { project: ProjectSummary; heatTreatments: HeatTreatment[] };

const NEWEST_FIRST = [
  desc(heatTreatments.date),
  desc(heatTreatments.createdAt),
  desc(heatTreatments.id),
];

/** Selects the records that match `condition`, the newest first. */
export function selectHeatTreatments(
  transaction: Transaction,
  condition: SQL,
): Promise<HeatTreatment[]> {
  const { id, projectId, steelId, steelText, thicknessMm, date, steps, readings, note } =
    heatTreatments;
  return transaction
    .select({
      id,
      projectId,
      steel: { id: steelId, text: steelText },
      thicknessMm,
      date,
      steps,
      readings,
      note,
    })
    .from(heatTreatments)
    .where(condition)
    .orderBy(...NEWEST_FIRST);
}

export function listProjectHeatTreatments(
  { database }: Services,
  projectId: string,
): Promise<HeatTreatment[]> {
  return database.runTransaction((transaction) =>
    selectHeatTreatments(transaction, eq(heatTreatments.projectId, projectId)),
  );
}

/** Pages through projects in the order of their newest heat treatment. */
export function listHeatTreatmentGroups(
  { database }: Services,
  offset: number,
): Promise<Page<HeatTreatmentGroup>> {
  return database.runTransaction(async (transaction) => {
    // Walks the date index and stops after one page; GROUP BY would read every record.
    const siblings = alias(heatTreatments, 'siblings');
    const newestIdOfProject = transaction
      .select({ id: siblings.id })
      .from(siblings)
      .where(eq(siblings.projectId, heatTreatments.projectId))
      .orderBy(desc(siblings.date), desc(siblings.createdAt), desc(siblings.id))
      .limit(1);
    const summaries = await transaction
      .select(PROJECT_SUMMARY_COLUMNS)
      .from(heatTreatments)
      .innerJoin(projects, eq(projects.id, heatTreatments.projectId))
      .where(eq(heatTreatments.id, newestIdOfProject))
      .orderBy(...NEWEST_FIRST)
      .limit(PAGE_SIZE)
      .offset(offset);

    const projectIds = summaries.map(({ id }) => id);
    const records = await selectHeatTreatments(
      transaction,
      inArray(heatTreatments.projectId, projectIds),
    );
    const groups = summaries.map((project) => ({
      project,
      heatTreatments: records.filter(({ projectId }) => projectId === project.id),
    }));
    return createPage(groups, offset);
  });
}
