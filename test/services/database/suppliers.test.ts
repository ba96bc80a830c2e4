import { findConsumable } from '../../../src/services/database/consumables';
import { findItem } from '../../../src/services/database/inventory-items';
import { listSupplierPurchases } from '../../../src/services/database/supplier-purchases';
import { deleteSupplier } from '../../../src/services/database/suppliers';
import { seedBar, seedConsumable, seedSupplier } from '../../support/shop-fixtures';
import { createTestDevice } from '../../support/test-device';

test.each([
  ['item', seedBar, findItem],
  ['consumable', seedConsumable, findConsumable],
])(
  'deleting a supplier keeps its %s and clears the reference',
  async (_noun, seedRecord, findRecord) => {
    const { services } = await createTestDevice();
    const supplierId = await seedSupplier(services);
    const recordId = await seedRecord(services, { supplierId });

    await deleteSupplier(services, supplierId);

    expect(await findRecord(services, recordId)).toMatchObject({ supplierId: null });
  },
);

test('pages through consumables and items without a gap or a repeat', async () => {
  const { services } = await createTestDevice();
  const supplierId = await seedSupplier(services);
  const expectedIds = [];
  for (const seedRecord of [seedConsumable, seedBar]) {
    for (let index = 0; index < 20; index += 1) {
      expectedIds.push(await seedRecord(services, { name: `Record ${index}`, supplierId }));
    }
  }

  const firstPage = await listSupplierPurchases(services, supplierId, 0);
  const secondPage = await listSupplierPurchases(services, supplierId, firstPage.nextOffset);

  expect([...firstPage.items, ...secondPage.items].map(({ id }) => id)).toEqual(expectedIds);
});
