import { and, eq, getTableColumns, lte, type SQL } from 'drizzle-orm';
import type { Consumable } from '../../domain/shop/consumable';
import { splitSearchTerms } from '../../domain/text';
import type { Services } from '../services';
import type { Transaction } from './database';
import { createPage, type Page, PAGE_SIZE } from './paging';
import { consumables, suppliers } from './schema/shop';
import { containsAllTerms } from './text-search';

export type ConsumableFilter = { isLowStockOnly: boolean; query: string };
export type ConsumableCounts = { total: number; lowStock: number };

const { sortKey, searchText, ...CONSUMABLE_COLUMNS } = getTableColumns(consumables);
/** The SQL form of isLowStock. It matches the partial index `consumables_low_stock`. */
const LOW_STOCK_CONDITION = lte(consumables.quantity, consumables.lowThreshold);

/** Selects one page, in list order. */
export function selectConsumables(
  transaction: Transaction,
  condition: SQL | undefined,
  offset: number = 0,
): Promise<Consumable[]> {
  return transaction
    .select({ ...CONSUMABLE_COLUMNS, supplierName: suppliers.name })
    .from(consumables)
    .leftJoin(suppliers, eq(suppliers.id, consumables.supplierId))
    .where(condition)
    .orderBy(sortKey, consumables.id)
    .limit(PAGE_SIZE)
    .offset(offset);
}

export function listConsumables(
  { database }: Services,
  { isLowStockOnly, query }: ConsumableFilter,
  offset: number,
): Promise<Page<Consumable>> {
  const condition = and(
    isLowStockOnly ? LOW_STOCK_CONDITION : undefined,
    containsAllTerms(searchText, splitSearchTerms(query)),
  );
  return database.runTransaction(async (transaction) =>
    createPage(await selectConsumables(transaction, condition, offset), offset),
  );
}

export function countConsumables({ database }: Services): Promise<ConsumableCounts> {
  return database.runTransaction(async (transaction) => ({
    total: await transaction.$count(consumables),
    lowStock: await transaction.$count(consumables, LOW_STOCK_CONDITION),
  }));
}
