import { setImmediate as waitForNotification } from 'node:timers/promises';
import { countConsumables, listConsumables } from '../../../src/services/database/consumable-list';
import {
  findConsumable,
  stepConsumableQuantity,
  updateConsumable,
} from '../../../src/services/database/consumables';
import { createDeviceWithProjects, exportArchive, importArchive } from '../../support/backups';
import { FLUX, seedConsumable, seedSupplier } from '../../support/shop-fixtures';
import { createTestDevice } from '../../support/test-device';

let device;
let services;

beforeEach(async () => {
  device = await createTestDevice();
  services = device.services;
});

afterEach(() => jest.restoreAllMocks());

test('the notification says what is left and where to reorder', async () => {
  await seedConsumable(services, {
    quantity: 1,
    unit: 'bags',
    supplierId: await seedSupplier(services),
  });
  await waitForNotification();

  expect(services.notifications.delivered).toMatchObject([
    { body: '1 bag left. Reorder from Northgate Steel.' },
  ]);
});

test('does not ask for permission while stock is above the threshold', async () => {
  await seedConsumable(services);
  await waitForNotification();

  expect(services.notifications.permission).toBe('undetermined');
});

test('notifies when the threshold is raised to the quantity', async () => {
  await updateConsumable(services, await seedConsumable(services), { ...FLUX, lowThreshold: 10 });
  await waitForNotification();

  expect(services.notifications.delivered).toHaveLength(1);
});

test('a restored backup does not notify again for stock that was already low', async () => {
  const consumableId = await seedConsumable(services, { quantity: 4 });
  const restored = await createDeviceWithProjects();
  await importArchive(restored, await exportArchive(device));

  await stepConsumableQuantity(restored.services, consumableId, -1);
  await waitForNotification();

  expect(restored.services.notifications.delivered).toEqual([]);
});

test('an unanswered permission prompt does not block the save', async () => {
  services.notifications.requestPermission = () => new Promise(() => {});

  const consumableId = await seedConsumable(services, { quantity: 5 });

  expect(await findConsumable(services, consumableId)).toMatchObject({ quantity: 5 });
});

test('a failed notification does not fail the save', async () => {
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  jest
    .spyOn(services.notifications, 'schedule')
    .mockRejectedValue(new Error('Scheduler unavailable'));

  const consumableId = await seedConsumable(services, { quantity: 5 });
  await waitForNotification();

  expect(await findConsumable(services, consumableId)).toMatchObject({ quantity: 5 });
});

test('a failed commit sends no notification', async () => {
  const consumableId = await seedConsumable(services, { quantity: 6 });
  const { executeSql } = device;
  device.executeSql = (sql, parameters) =>
    sql === 'COMMIT' ? Promise.reject(new Error('disk I/O error')) : executeSql(sql, parameters);

  await expect(stepConsumableQuantity(services, consumableId, -1)).rejects.toThrow(
    'disk I/O error',
  );
  await waitForNotification();

  expect(services.notifications.delivered).toEqual([]);
});

test('counts stock at or below its threshold as low', async () => {
  for (const quantity of [4, 5, 6]) await seedConsumable(services, { quantity });

  expect(await countConsumables(services)).toEqual({ total: 3, lowStock: 2 });
});

test('sorts names without regard to case, and their numbers by value', async () => {
  for (const name of ['Belts 120', 'Coal', 'belts 36']) await seedConsumable(services, { name });

  const { items } = await listConsumables(services, { isLowStockOnly: false, query: '' }, 0);

  expect(items.map(({ name }) => name)).toEqual(['belts 36', 'Belts 120', 'Coal']);
});
