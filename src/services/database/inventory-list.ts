import { and, count, eq, getTableColumns, type SQL } from 'drizzle-orm';
import type { InventoryItem, ItemCategory } from '../../domain/shop/inventory-item';
import { splitSearchTerms } from '../../domain/text';
import type { Services } from '../services';
import type { Transaction } from './database';
import { createPage, type Page, PAGE_SIZE } from './paging';
import { inventoryItems } from './schema/shop';
import { containsAllTerms } from './text-search';

export type ItemGroup = ItemCategory | 'needs_repair';
export type ItemFilter = { group: ItemGroup | null; query: string };
export type ItemCounts = Partial<Record<ItemCategory, number>> & {
  total: number;
  needs_repair: number;
};

const { sortKey, searchText, ...ITEM_COLUMNS } = getTableColumns(inventoryItems);

/** Selects one page, in list order. */
export function selectItems(
  transaction: Transaction,
  condition: SQL | undefined,
  offset: number = 0,
): Promise<InventoryItem[]> {
  return transaction
    .select(ITEM_COLUMNS)
    .from(inventoryItems)
    .where(condition)
    .orderBy(sortKey, inventoryItems.id)
    .limit(PAGE_SIZE)
    .offset(offset);
}

export function listItems(
  { database }: Services,
  { group, query }: ItemFilter,
  offset: number,
): Promise<Page<InventoryItem>> {
  const condition = and(
    buildGroupCondition(group),
    containsAllTerms(searchText, splitSearchTerms(query)),
  );
  return database.runTransaction(async (transaction) =>
    createPage(await selectItems(transaction, condition, offset), offset),
  );
}

export function countItems({ database }: Services): Promise<ItemCounts> {
  return database.runTransaction(async (transaction) => {
    const categoryRows = await transaction
      .select({ category: inventoryItems.category, itemCount: count() })
      .from(inventoryItems)
      .groupBy(inventoryItems.category);
    return {
      ...Object.fromEntries(categoryRows.map(({ category, itemCount }) => [category, itemCount])),
      total: await transaction.$count(inventoryItems),
      needs_repair: await transaction.$count(inventoryItems, buildGroupCondition('needs_repair')),
    };
  });
}

function buildGroupCondition(group: ItemGroup | null): SQL | undefined {
  if (group === null) return undefined;
  return group === 'needs_repair'
    ? eq(inventoryItems.condition, group)
    : eq(inventoryItems.category, group);
}
