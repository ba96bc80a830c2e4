import { eq } from 'drizzle-orm';
import type { InventoryItem, ItemInput } from '../../domain/shop/inventory-item';
import { buildItemKeys } from '../../domain/shop/list-keys';
import type { Services } from '../services';
import type { Transaction } from './database';
import { selectItems } from './inventory-list';
import { inventoryItems } from './schema/shop';

export function findItem({ database }: Services, itemId: string): Promise<InventoryItem | null> {
  return database.runTransaction((transaction) => selectItem(transaction, itemId));
}

async function selectItem(transaction: Transaction, itemId: string): Promise<InventoryItem | null> {
  const [item] = await selectItems(transaction, eq(inventoryItems.id, itemId));
  return item ?? null;
}

export async function selectRequiredItem(
  transaction: Transaction,
  itemId: string,
): Promise<InventoryItem> {
  const item = await selectItem(transaction, itemId);
  if (item === null) throw new Error(`Inventory item not found: itemId=${itemId}`);
  return item;
}

/** Returns the new item's id. */
export function createItem(services: Services, input: ItemInput): Promise<string> {
  return services.database.runTransaction((transaction) =>
    insertItem(transaction, services, input),
  );
}

export async function insertItem(
  transaction: Transaction,
  { generateId }: Services,
  input: ItemInput,
): Promise<string> {
  const id = generateId();
  await transaction.insert(inventoryItems).values({ ...input, ...buildItemKeys(input), id });
  return id;
}

export function updateItem(
  { database }: Services,
  itemId: string,
  input: ItemInput,
): Promise<void> {
  return database.runTransaction((transaction) => updateItemRow(transaction, itemId, input));
}

export async function updateItemRow(
  transaction: Transaction,
  itemId: string,
  input: ItemInput,
): Promise<void> {
  await transaction
    .update(inventoryItems)
    .set({ ...input, ...buildItemKeys(input) })
    .where(eq(inventoryItems.id, itemId));
}

/** The foreign key deletes its maintenance entries. */
export function deleteItem({ database }: Services, itemId: string): Promise<void> {
  return database.runTransaction(async (transaction) => {
    await transaction.delete(inventoryItems).where(eq(inventoryItems.id, itemId));
  });
}
