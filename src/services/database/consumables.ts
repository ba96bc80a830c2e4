import { eq } from 'drizzle-orm';
import {
  calculateSteppedQuantity,
  type Consumable,
  type ConsumableInput,
  isLowStock,
} from '../../domain/shop/consumable';
import { buildConsumableKeys } from '../../domain/shop/list-keys';
import { notifyLowStock } from '../low-stock-notification';
import type { Services } from '../services';
import { selectConsumables } from './consumable-list';
import type { Transaction } from './database';
import { consumables } from './schema/shop';

export function findConsumable(
  { database }: Services,
  consumableId: string,
): Promise<Consumable | null> {
  return database.runTransaction((transaction) => selectConsumable(transaction, consumableId));
}

/** Returns the new consumable's id. */
export async function createConsumable(
  services: Services,
  input: ConsumableInput,
): Promise<string> {
  const id = services.generateId();
  await runStockTransaction(services, id, async (transaction) => {
    await transaction
      .insert(consumables)
      .values({ ...input, ...buildConsumableKeys(input), id, isAlerted: false });
  });
  return id;
}

export function updateConsumable(
  services: Services,
  consumableId: string,
  input: ConsumableInput,
): Promise<void> {
  return runStockTransaction(services, consumableId, (transaction) =>
    updateConsumableRow(transaction, consumableId, { ...input, ...buildConsumableKeys(input) }),
  );
}

/** Reads the quantity inside the transaction, so that taps faster than a render all count. */
export function stepConsumableQuantity(
  services: Services,
  consumableId: string,
  stepCount: number,
): Promise<void> {
  return runStockTransaction(services, consumableId, async (transaction) => {
    const consumable = await selectRequiredConsumable(transaction, consumableId);
    const quantity = calculateSteppedQuantity(consumable, stepCount);
    await updateConsumableRow(transaction, consumableId, { quantity });
  });
}

export function deleteConsumable({ database }: Services, consumableId: string): Promise<void> {
  return database.runTransaction(async (transaction) => {
    await transaction.delete(consumables).where(eq(consumables.id, consumableId));
  });
}

/** Commits `write` together with the row's `isAlerted` flag, and then notifies if the flag was newly set. */
async function runStockTransaction(
  services: Services,
  consumableId: string,
  write: (transaction: Transaction) => Promise<void>,
): Promise<void> {
  const { consumable, shouldNotify } = await services.database.runTransaction(
    async (transaction) => {
      await write(transaction);
      const written = await selectRequiredConsumable(transaction, consumableId);
      const isLow = isLowStock(written);
      await updateConsumableRow(transaction, consumableId, { isAlerted: isLow });
      return { consumable: written, shouldNotify: isLow && !written.isAlerted };
    },
  );
  if (!shouldNotify) return;
  // Not awaited: the permission prompt stays pending until the user answers it.
  notifyLowStock(services, consumable).catch((error: unknown) =>
    console.warn(`Low-stock notification failed: consumableId=${consumableId}`, error),
  );
}

async function selectConsumable(
  transaction: Transaction,
  consumableId: string,
): Promise<Consumable | null> {
  const [consumable] = await selectConsumables(transaction, eq(consumables.id, consumableId));
  return consumable ?? null;
}

async function selectRequiredConsumable(
  transaction: Transaction,
  consumableId: string,
): Promise<Consumable> {
  const consumable = await selectConsumable(transaction, consumableId);
  if (consumable === null) throw new Error(`Consumable not found: consumableId=${consumableId}`);
  return consumable;
}

async function updateConsumableRow(
  transaction: Transaction,
  consumableId: string,
  changes: Partial<typeof consumables.$inferInsert>,
): Promise<void> {
  await transaction.update(consumables).set(changes).where(eq(consumables.id, consumableId));
}
