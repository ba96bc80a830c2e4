import { and, desc, eq, inArray, isNull, type SQL } from 'drizzle-orm';
import type { HeatTreatment } from '../../domain/heat-treatment/heat-treatment';
import type { OwnSchedules } from '../../domain/heat-treatment/schedule-options';
import { hasSteel, isSameSteel } from '../../domain/heat-treatment/steel-match';
import type { SteelChoice } from '../../domain/steels/steel-choice';
import type { Services } from '../services';
import type { Transaction } from './database';
import { selectHeatTreatments } from './heat-treatment-list';
import { listRecipes } from './recipes';
import { heatTreatments } from './schema/heat-treatments';

/** Returns every recipe, and the latest record of `steel`. */
export async function getOwnSchedules(
  services: Services,
  steel: SteelChoice,
): Promise<OwnSchedules> {
  return {
    recipes: await listRecipes(services),
    latestRecord: await services.database.runTransaction((transaction) =>
      selectLatestRecord(transaction, steel),
    ),
  };
}

async function selectLatestRecord(
  transaction: Transaction,
  steel: SteelChoice,
): Promise<HeatTreatment | null> {
  if (!hasSteel(steel)) return null;
  const latestId = transaction
    .select({ id: heatTreatments.id })
    .from(heatTreatments)
    .where(await buildSteelCondition(transaction, steel))
    .orderBy(desc(heatTreatments.date), desc(heatTreatments.createdAt))
    .limit(1);
  const [record] = await selectHeatTreatments(transaction, eq(heatTreatments.id, latestId));
  return record ?? null;
}

async function buildSteelCondition(
  transaction: Transaction,
  steel: SteelChoice,
): Promise<SQL | undefined> {
  const { steelId, steelText } = heatTreatments;
  if (steel.id !== null) return and(eq(steelId, steel.id), eq(steelText, ''));
  const rows = await transaction
    .selectDistinct({ text: steelText })
    .from(heatTreatments)
    .where(isNull(steelId));
  const spellings = rows
    .map(({ text }) => text)
    .filter((text) => isSameSteel({ id: null, text }, steel));
  return and(isNull(steelId), inArray(steelText, spellings));
}
