import { fillFields, pressButton, renderApp, screen } from '../support/render-app';
import { seedConsumable } from '../support/shop-fixtures';
import { createTestDevice } from '../support/test-device';

test('check 7: quantity 5 with threshold 5 sends one notification and shows the low badge', async () => {
  const { services } = await createTestDevice();
  await renderApp(services, '/shop');

  await pressButton(/^Consumables/);
  await pressButton('Add a consumable');
  await fillFields({ Name: 'Flux', Quantity: '5', 'Low at': '5' });
  await pressButton('Save consumable');

  expect(services.notifications.delivered).toMatchObject([{ title: 'Running low: Flux' }]);
  expect(screen.getByText('Low')).toBeOnTheScreen();
});

test('check 7: setting the quantity to 10 clears the low badge', async () => {
  const { services } = await createTestDevice();
  await seedConsumable(services, { quantity: 5, lowThreshold: 5 });
  await renderApp(services, '/consumables');

  await pressButton(/^Flux/);
  await pressButton('Restock or recount');
  await fillFields({ Quantity: '10' });
  await pressButton('Save consumable');
  await pressButton('Back');

  expect(screen.getByText('10 kg')).toBeOnTheScreen();
  expect(screen.queryByText('Low')).toBeNull();
});
