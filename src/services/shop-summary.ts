import type { Consumable } from '../domain/shop/consumable';
import type { InventoryItem } from '../domain/shop/inventory-item';
import {
  type ConsumableCounts,
  countConsumables,
  listConsumables,
} from './database/consumable-list';
import { countItems, type ItemCounts, listItems } from './database/inventory-list';
import { countSuppliers } from './database/suppliers';
import type { Services } from './services';

const MAX_PREVIEW_ROW_COUNT = 3;

export type ShopSummary = {
  itemCounts: ItemCounts;
  consumableCounts: ConsumableCounts;
  supplierCount: number;
  lowStockPreview: Consumable[];
  needsRepairPreview: InventoryItem[];
};

export async function getShopSummary(services: Services): Promise<ShopSummary> {
  const lowStockPage = await listConsumables(services, { isLowStockOnly: true, query: '' }, 0);
  const needsRepairPage = await listItems(services, { group: 'needs_repair', query: '' }, 0);
  return {
    itemCounts: await countItems(services),
    consumableCounts: await countConsumables(services),
    supplierCount: (await countSuppliers(services)).total,
    lowStockPreview: lowStockPage.items.slice(0, MAX_PREVIEW_ROW_COUNT),
    needsRepairPreview: needsRepairPage.items.slice(0, MAX_PREVIEW_ROW_COUNT),
  };
}
