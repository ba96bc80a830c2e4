import { sql } from 'drizzle-orm';
import { index, integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { BAR_SHAPES } from '../../../domain/bar-stock';
import type { Dimensions } from '../../../domain/dimensions';
import { ITEM_CATEGORIES, ITEM_CONDITIONS } from '../../../domain/shop/inventory-item';
import type { SteelChoice } from '../../../domain/steels/steel-choice';

// Every `sortKey` and `searchText` below is derived in domain/shop/list-keys.ts.

export const suppliers = sqliteTable(
  'suppliers',
  {
    id: text().primaryKey(),
    name: text().notNull(),
    goods: text().notNull(),
    website: text().notNull(),
    phone: text().notNull(),
    note: text().notNull(),
    sortKey: text().notNull(),
    searchText: text().notNull(),
  },
  (table) => [index('suppliers_by_sort_key').on(table.sortKey, table.id)],
);

export const inventoryItems = sqliteTable(
  'inventory_items',
  {
    id: text().primaryKey(),
    category: text({ enum: ITEM_CATEGORIES }).notNull(),
    name: text().notNull(),
    quantity: integer().notNull(),
    condition: text({ enum: ITEM_CONDITIONS }).notNull(),
    size: text().notNull(),
    steel: text({ mode: 'json' }).$type<SteelChoice>().notNull(),
    stockShape: text({ enum: BAR_SHAPES }).notNull(),
    stock: text({ mode: 'json' }).$type<Dimensions>().notNull(),
    millHeatNumber: text().notNull(),
    unitPriceCents: integer(),
    supplierId: text().references(() => suppliers.id, { onDelete: 'set null' }),
    note: text().notNull(),
    sortKey: text().notNull(),
    searchText: text().notNull(),
  },
  (table) => [
    index('inventory_items_by_sort_key').on(table.sortKey, table.id, table.searchText),
    index('inventory_items_by_category').on(table.category, table.sortKey, table.id),
    index('inventory_items_by_condition').on(table.condition, table.sortKey, table.id),
    index('inventory_items_by_supplier').on(table.supplierId, table.sortKey, table.id),
  ],
);

export const maintenanceEntries = sqliteTable(
  'maintenance_entries',
  {
    id: text().primaryKey(),
    itemId: text()
      .notNull()
      .references(() => inventoryItems.id, { onDelete: 'cascade' }),
    date: text().notNull(),
    action: text().notNull(),
    costCents: integer(),
    createdAt: integer().notNull(),
  },
  (table) => [index('maintenance_entries_by_item').on(table.itemId, table.date, table.createdAt)],
);

export const consumables = sqliteTable(
  'consumables',
  {
    id: text().primaryKey(),
    name: text().notNull(),
    unit: text().notNull(),
    quantity: real().notNull(),
    lowThreshold: real().notNull(),
    stepSize: real().notNull(),
    supplierId: text().references(() => suppliers.id, { onDelete: 'set null' }),
    /** Set by a fall to `lowThreshold` and cleared by a rise above it, so each fall alerts once. */
    isAlerted: integer({ mode: 'boolean' }).notNull(),
    sortKey: text().notNull(),
    searchText: text().notNull(),
  },
  (table) => [
    index('consumables_by_sort_key').on(table.sortKey, table.id, table.searchText),
    index('consumables_by_supplier').on(table.supplierId, table.sortKey, table.id),
    index('consumables_low_stock')
      .on(table.sortKey, table.id)
      .where(sql`${table.quantity} <= ${table.lowThreshold}`),
  ],
);
