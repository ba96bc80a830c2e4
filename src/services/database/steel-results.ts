import { and, count, desc, eq, inArray, isNull, ne, type SQL, sql } from 'drizzle-orm';
import type { TemperingPoint } from '../../domain/steels/steel';
import type { SteelChoice } from '../../domain/steels/steel-choice';
import { normalizeGrade } from '../../domain/steels/steel-library';
import {
  groupOwnSteels,
  listResultPoints,
  type OwnSteel,
  type SteelResult,
} from '../../domain/steels/steel-results';
import type { Services } from '../services';
import type { Transaction } from './database';
import { createPage, type Page, PAGE_SIZE } from './paging';
import { heatTreatments } from './schema/heat-treatments';
import { projects } from './schema/projects';

export const MAX_PLOTTED_RECORD_COUNT = 100;
const LATEST_RESULT_COUNT = 2;

const { id, steelId, steelText, date, createdAt, thicknessMm, steps, readings } = heatTreatments;

// These fragments refer to one row of `json_each(readings)`, aliased `reading`.
const READING_ROWS = sql`json_each(${readings}) as reading`;
const IS_TEMPERED_HRC = sql`reading.value ->> 'method' = 'rockwell' and reading.value ->> 'condition' = 'tempered'`;
const WHOLE_HRC = sql<number>`round(reading.value ->> 'hardnessHrc')`;

export type SteelResultSummary = {
  recordCount: number;
  latestResults: SteelResult[];
  /** From the newest `MAX_PLOTTED_RECORD_COUNT` records that have a tempered HRC reading. */
  points: TemperingPoint[];
};

/** `hardnessHrc` keeps the records with a tempered reading that rounds to it; null keeps all. */
export type SteelResultFilter = { steel: SteelChoice; hardnessHrc: number | null };

export function listOwnSteels({ database }: Services): Promise<OwnSteel[]> {
  return database.runTransaction(selectOwnSteels);
}

export function getSteelResultSummary(
  { database }: Services,
  steel: SteelChoice,
): Promise<SteelResultSummary> {
  return database.runTransaction(async (transaction) => {
    const isOfSteel = await buildSteelCondition(transaction, steel);
    const plottedResults = await selectResults(
      transaction,
      and(isOfSteel, buildReadingCondition()),
      MAX_PLOTTED_RECORD_COUNT,
    );
    return {
      recordCount: await transaction.$count(heatTreatments, isOfSteel),
      latestResults: await selectResults(transaction, isOfSteel, LATEST_RESULT_COUNT),
      points: plottedResults.flatMap(listResultPoints),
    };
  });
}

/** Pages through a steel's records, the newest first. */
export function listSteelResults(
  { database }: Services,
  { steel, hardnessHrc }: SteelResultFilter,
  offset: number,
): Promise<Page<SteelResult>> {
  return database.runTransaction(async (transaction) => {
    const condition = and(
      await buildSteelCondition(transaction, steel),
      hardnessHrc === null ? undefined : buildReadingCondition(eq(WHOLE_HRC, hardnessHrc)),
    );
    return createPage(await selectResults(transaction, condition, PAGE_SIZE, offset), offset);
  });
}

/** Lists each whole HRC that the steel has reached after tempering, the hardest first. */
export function listReachedHardnesses(
  { database }: Services,
  steel: SteelChoice,
): Promise<number[]> {
  return database.runTransaction(async (transaction) => {
    const rows = await transaction
      .selectDistinct({ hardnessHrc: WHOLE_HRC })
      .from(sql`${heatTreatments}, ${READING_ROWS}`)
      .where(and(await buildSteelCondition(transaction, steel), IS_TEMPERED_HRC))
      .orderBy(desc(WHOLE_HRC));
    return rows.map(({ hardnessHrc }) => hardnessHrc);
  });
}

async function selectOwnSteels(transaction: Transaction): Promise<OwnSteel[]> {
  const spellings = await transaction
    .select({ text: steelText, recordCount: count(), lastDate: sql<string>`max(${date})` })
    .from(heatTreatments)
    .where(and(isNull(steelId), ne(steelText, '')))
    .groupBy(steelText);
  return groupOwnSteels(spellings);
}

/** Matches a steel's records through `heat_treatments_by_steel`. Free text matches in any spelling. */
async function buildSteelCondition(
  transaction: Transaction,
  steel: SteelChoice,
): Promise<SQL | undefined> {
  if (steel.id !== null) return and(eq(steelId, steel.id), eq(steelText, ''));
  const key = normalizeGrade(steel.text);
  const ownSteels = await selectOwnSteels(transaction);
  const ownSteel = ownSteels.find(({ name }) => normalizeGrade(name) === key);
  return and(isNull(steelId), inArray(steelText, ownSteel?.spellings ?? []));
}

/** Matches records with a tempered HRC reading that also meets `condition`. */
function buildReadingCondition(condition?: SQL): SQL {
  return sql`exists (select 1 from ${READING_ROWS} where ${and(IS_TEMPERED_HRC, condition)})`;
}

function selectResults(
  transaction: Transaction,
  condition: SQL | undefined,
  limit: number,
  offset: number = 0,
): Promise<SteelResult[]> {
  return transaction
    .select({
      id,
      date,
      thicknessMm,
      steps,
      readings,
      projectName: projects.name,
      serialNumber: projects.serialNumber,
    })
    .from(heatTreatments)
    .innerJoin(projects, eq(projects.id, heatTreatments.projectId))
    .where(condition)
    .orderBy(desc(date), desc(createdAt), desc(id))
    .limit(limit)
    .offset(offset);
}
