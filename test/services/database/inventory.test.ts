import { cutBar } from '../../../src/services/database/bar-cuts';
import { deleteItem } from '../../../src/services/database/inventory-items';
import { listItems } from '../../../src/services/database/inventory-list';
import { findProject } from '../../../src/services/database/projects';
import { seedBar, seedHammer, seedMaintenanceEntry } from '../../support/shop-fixtures';
import { countRows, createTestDevice } from '../../support/test-device';

const CUT = { name: 'Hunter', type: 'knife', lengthMm: 300, shouldAddEstimateLine: false };

let device;
let services;

beforeEach(async () => {
  device = await createTestDevice();
  services = device.services;
});

async function searchItems(query = '') {
  return (await listItems(services, { group: null, query }, 0)).items;
}

describe('cutBar', () => {
  test('starts a project with the steel, section and mill heat number of the bar', async () => {
    const stock = { lengthMm: 1000, widthMm: 20, thicknessMm: 20 };
    const itemId = await seedBar(services, {
      stockShape: 'round',
      stock,
      millHeatNumber: 'H48213',
    });

    const projectId = await cutBar(services, itemId, CUT);

    expect(await findProject(services, projectId)).toMatchObject({
      steel: { id: '1084' },
      stockShape: 'round',
      stock: { ...stock, lengthMm: 300 },
      notes: 'Cut from 1084 round bar, mill heat H48213.',
    });
  });

  test.each([
    [false, []],
    [true, [{ label: 'Steel, 1084', quantity: 1, unitCostCents: 900 }]],
  ])(
    'with shouldAddEstimateLine=%s, the estimate is %j',
    async (shouldAddEstimateLine, expectedLines) => {
      const projectId = await cutBar(services, await seedBar(services), {
        ...CUT,
        shouldAddEstimateLine,
      });

      expect((await findProject(services, projectId)).estimateLines).toMatchObject(expectedLines);
    },
  );

  test('lists the offcut after the uncut bars', async () => {
    await cutBar(services, await seedBar(services, { quantity: 3 }), CUT);

    expect(await searchItems()).toMatchObject([
      { quantity: 2, stock: { lengthMm: 1000 } },
      { quantity: 1, stock: { lengthMm: 700 } },
    ]);
  });

  test('leaves the stock unchanged when the project cannot be written', async () => {
    const itemId = await seedBar(services, { quantity: 3 });
    await device.executeSql(
      "create trigger reject_stages before insert on stages begin select raise(abort, 'rejected'); end",
    );

    await expect(cutBar(services, itemId, CUT)).rejects.toThrow();

    expect(await searchItems()).toMatchObject([{ quantity: 3, stock: { lengthMm: 1000 } }]);
  });

  test('rejects a length that an earlier cut has used', async () => {
    const itemId = await seedBar(services);
    await cutBar(services, itemId, { ...CUT, lengthMm: 800 });

    await expect(cutBar(services, itemId, CUT)).rejects.toThrow('barLengthMm=200');
  });
});

test('deleting an item deletes its maintenance entries', async () => {
  const itemId = await seedHammer(services);
  await seedMaintenanceEntry(services, itemId);

  await deleteItem(services, itemId);

  expect(await countRows(device, 'maintenance_entries')).toBe(0);
});

test('lists retired and used-up items last', async () => {
  await seedBar(services, { name: 'Used up', quantity: 0 });
  await seedHammer(services, { name: 'Cracked', condition: 'retired' });
  await seedHammer(services, { name: 'Sledge' });

  expect((await searchItems()).map(({ name }) => name)).toEqual(['Sledge', 'Used up', 'Cracked']);
});

test.each(['O1', '01 flat', 'h482', '100%', 'smith’s'])(
  'the search %j finds only the matching bar',
  async (query) => {
    await seedBar(services);
    const itemId = await seedBar(services, {
      steel: { id: 'o1', text: '' },
      millHeatNumber: 'H48213',
      note: "Smith's, 100% annealed",
    });

    expect(await searchItems(query)).toMatchObject([{ id: itemId }]);
  },
);
