import { desc, eq, sum } from 'drizzle-orm';
import type {
  MaintenanceEntry,
  MaintenanceInput,
  NewMaintenanceInput,
} from '../../domain/shop/maintenance';
import type { Services } from '../services';
import { selectRequiredItem, updateItemRow } from './inventory-items';
import { createPage, type Page, PAGE_SIZE } from './paging';
import { maintenanceEntries } from './schema/shop';

/** Lists an item's entries, newest first. */
export function listMaintenanceEntries(
  { database }: Services,
  itemId: string,
  offset: number,
): Promise<Page<MaintenanceEntry>> {
  return database.runTransaction(async (transaction) => {
    const entries = await transaction
      .select()
      .from(maintenanceEntries)
      .where(eq(maintenanceEntries.itemId, itemId))
      .orderBy(desc(maintenanceEntries.date), desc(maintenanceEntries.createdAt))
      .limit(PAGE_SIZE)
      .offset(offset);
    return createPage(entries, offset);
  });
}

export function sumMaintenanceCostCents({ database }: Services, itemId: string): Promise<number> {
  return database.runTransaction(async (transaction) => {
    const [row] = await transaction
      .select({ totalCents: sum(maintenanceEntries.costCents).mapWith(Number) })
      .from(maintenanceEntries)
      .where(eq(maintenanceEntries.itemId, itemId));
    return row?.totalCents ?? 0;
  });
}

export function findMaintenanceEntry(
  { database }: Services,
  entryId: string,
): Promise<MaintenanceEntry | null> {
  return database.runTransaction(async (transaction) => {
    const [entry] = await transaction
      .select()
      .from(maintenanceEntries)
      .where(eq(maintenanceEntries.id, entryId));
    return entry ?? null;
  });
}

export function createMaintenanceEntry(
  { database, generateId, getCurrentTime }: Services,
  itemId: string,
  { itemCondition, ...input }: NewMaintenanceInput,
): Promise<void> {
  return database.runTransaction(async (transaction) => {
    const item = await selectRequiredItem(transaction, itemId);
    await updateItemRow(transaction, itemId, { ...item, condition: itemCondition });
    await transaction
      .insert(maintenanceEntries)
      .values({ ...input, id: generateId(), itemId, createdAt: getCurrentTime() });
  });
}

export function updateMaintenanceEntry(
  { database }: Services,
  entryId: string,
  input: MaintenanceInput,
): Promise<void> {
  return database.runTransaction(async (transaction) => {
    await transaction
      .update(maintenanceEntries)
      .set(input)
      .where(eq(maintenanceEntries.id, entryId));
  });
}

export function deleteMaintenanceEntry({ database }: Services, entryId: string): Promise<void> {
  return database.runTransaction(async (transaction) => {
    await transaction.delete(maintenanceEntries).where(eq(maintenanceEntries.id, entryId));
  });
}
