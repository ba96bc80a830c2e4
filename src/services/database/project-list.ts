import { and, count, desc, eq, inArray, type SQL, sql } from 'drizzle-orm';
import { QueryBuilder } from 'drizzle-orm/sqlite-core';
import type { ProjectSummary } from '../../domain/projects/project';
import {
  findSimilarProjectIds,
  listQueryBigrams,
  parseProjectQuery,
} from '../../domain/projects/project-search';
import type { ProjectStatus } from '../../domain/projects/project-status';
import type { Services } from '../services';
import { createPage, type Page, PAGE_SIZE } from './paging';
import { photos } from './schema/photos';
import { projects, stages } from './schema/projects';
import { containsAllTerms } from './text-search';

export type ProjectFilter = { status: ProjectStatus | null; query: string };
export type ProjectCounts = Partial<Record<ProjectStatus, number>> & { total: number };

const MAX_FUZZY_CANDIDATE_COUNT = 100;

const subquery = new QueryBuilder();
const isProjectStage = eq(stages.projectId, projects.id);
const stageCount = subquery.select({ value: count() }).from(stages).where(isProjectStage);
const completedStageCount = subquery
  .select({ value: count(stages.completedDate) })
  .from(stages)
  .where(isProjectStage);
/** The chosen cover, else the newest photo. */
const coverFileName = subquery
  .select({ value: photos.fileName })
  .from(photos)
  .where(eq(photos.projectId, projects.id))
  .orderBy(desc(photos.isCover), desc(photos.createdAt))
  .limit(1);

export const PROJECT_SUMMARY_COLUMNS = {
  id: projects.id,
  serialNumber: projects.serialNumber,
  name: projects.name,
  type: projects.type,
  steel: { id: projects.steelId, text: projects.steelText },
  deadline: projects.deadline,
  clientName: projects.clientName,
  status: projects.status,
  coverFileName: sql<string | null>`${coverFileName}`,
  stageCount: sql<number>`${stageCount}`,
  completedStageCount: sql<number>`${completedStageCount}`,
};

/** Lists the most recently changed projects first. */
export function listProjects(
  { database }: Services,
  filter: ProjectFilter,
  offset: number,
): Promise<Page<ProjectSummary>> {
  return database.runTransaction(async (transaction) => {
    const summaries = await transaction
      .select(PROJECT_SUMMARY_COLUMNS)
      .from(projects)
      .where(and(buildStatusCondition(filter.status), buildQueryCondition(filter.query)))
      .orderBy(desc(projects.updatedAt), desc(projects.serialNumber))
      .limit(PAGE_SIZE)
      .offset(offset);
    return createPage(summaries, offset);
  });
}

/**
 * Fuzzy search, for when listProjects finds nothing. Edit distance is too slow for every project,
 * so SQLite first selects those that share the most bigrams with the query.
 */
export function listSimilarProjects(
  { database }: Services,
  filter: ProjectFilter,
): Promise<ProjectSummary[]> {
  return database.runTransaction(async (transaction) => {
    const candidates = await transaction
      .select({ id: projects.id, searchText: projects.searchText })
      .from(projects)
      .where(buildStatusCondition(filter.status))
      .orderBy(desc(countSharedBigrams(filter.query)), desc(projects.updatedAt))
      .limit(MAX_FUZZY_CANDIDATE_COUNT);
    const rankedIds = findSimilarProjectIds(candidates, filter.query);
    const summaries = await transaction
      .select(PROJECT_SUMMARY_COLUMNS)
      .from(projects)
      .where(inArray(projects.id, rankedIds));
    return summaries.sort(
      (first, second) => rankedIds.indexOf(first.id) - rankedIds.indexOf(second.id),
    );
  });
}

export function countProjectsByStatus({ database }: Services): Promise<ProjectCounts> {
  return database.runTransaction(async (transaction) => {
    const rows = await transaction
      .select({ status: projects.status, projectCount: count() })
      .from(projects)
      .groupBy(projects.status);
    const total = rows.reduce((sum, { projectCount }) => sum + projectCount, 0);
    return {
      total,
      ...Object.fromEntries(rows.map(({ status, projectCount }) => [status, projectCount])),
    };
  });
}

function countSharedBigrams(queryText: string): SQL {
  const bigramsJson = JSON.stringify(listQueryBigrams(queryText));
  return sql`(select count(*) from json_each(${bigramsJson}) where instr(' ' || ${projects.searchText}, value) > 0)`;
}

function buildStatusCondition(status: ProjectStatus | null): SQL | undefined {
  return status === null ? undefined : eq(projects.status, status);
}

function buildQueryCondition(queryText: string): SQL | undefined {
  const query = parseProjectQuery(queryText);
  return 'serialNumber' in query
    ? eq(projects.serialNumber, query.serialNumber)
    : containsAllTerms(projects.searchText, query.terms);
}
