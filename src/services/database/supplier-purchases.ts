import { eq } from 'drizzle-orm';
import type { Consumable } from '../../domain/shop/consumable';
import type { InventoryItem } from '../../domain/shop/inventory-item';
import type { Services } from '../services';
import { selectConsumables } from './consumable-list';
import { selectItems } from './inventory-list';
import { createPage, type Page, PAGE_SIZE } from './paging';
import { consumables, inventoryItems } from './schema/shop';

export type Purchase = Consumable | InventoryItem;

/** Pages through a supplier's consumables and then its inventory items, as one list. */
export function listSupplierPurchases(
  { database }: Services,
  supplierId: string,
  offset: number,
): Promise<Page<Purchase>> {
  return database.runTransaction(async (transaction) => {
    const isSuppliedConsumable = eq(consumables.supplierId, supplierId);
    const consumableCount = await transaction.$count(consumables, isSuppliedConsumable);
    const itemOffset = Math.max(0, offset - consumableCount);
    const purchases = [
      ...(await selectConsumables(transaction, isSuppliedConsumable, offset)),
      ...(await selectItems(transaction, eq(inventoryItems.supplierId, supplierId), itemOffset)),
    ];
    return createPage(purchases.slice(0, PAGE_SIZE), offset);
  });
}
