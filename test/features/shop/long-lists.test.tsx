import { renderApp, screen } from '../../support/render-app';
import { seedConsumable, seedHammer, seedSupplier } from '../../support/shop-fixtures';
import { createTestDevice } from '../../support/test-device';

test.each([
  ['/inventory', seedHammer],
  ['/consumables', seedConsumable],
  ['/suppliers', seedSupplier],
])('%s mounts fewer than 20 of 1,000 rows', async (route, seedRecord) => {
  const { services } = await createTestDevice();
  for (let index = 0; index < 1000; index += 1)
    await seedRecord(services, { name: `Record ${index}` });

  await renderApp(services, route);

  expect(screen.getAllByText(/^Record \d+$/).length).toBeLessThan(20);
});
