import { pressButton, pressControl, renderApp, screen } from '../../support/render-app';
import { seedBar, seedConsumable, seedHammer } from '../../support/shop-fixtures';
import { createTestDevice } from '../../support/test-device';

let services;

beforeEach(async () => {
  ({ services } = await createTestDevice());
});

test('lists only what is low or needs repair', async () => {
  await seedConsumable(services, { name: 'Flux', quantity: 2 });
  await seedConsumable(services, { name: 'Coal' });
  await seedHammer(services, { name: 'Sledge', condition: 'needs_repair' });
  await seedHammer(services, { name: 'Flatter' });

  await renderApp(services, '/shop');

  expect(screen.getAllByText(/^(Flux|Sledge)$/)).toHaveLength(2);
  expect(screen.queryAllByText(/^(Coal|Flatter)$/)).toEqual([]);
});

test('says so when nothing needs attention', async () => {
  await seedBar(services);
  await renderApp(services, '/shop');
  expect(screen.getByText('All in order')).toBeOnTheScreen();
});

test('counts the records of a section', async () => {
  await seedBar(services);
  await seedHammer(services);
  await renderApp(services, '/shop');
  expect(screen.getByRole('button', { name: /^Inventory/ })).toHaveTextContent(/2$/);
});

test('leads to the full list when more is low than it previews', async () => {
  await seedConsumable(services, { name: 'Belts 400' });
  for (const grit of [36, 60, 120, 220])
    await seedConsumable(services, { name: `Belts ${grit}`, quantity: 1 });
  await renderApp(services, '/shop');

  await pressButton('All 4 to reorder');

  expect(screen.getAllByText(/^Belts/)).toHaveLength(4);
});

test('leads to handle materials that can be sorted', async () => {
  await renderApp(services, '/shop');

  await pressButton(/^Handle materials/);
  await pressControl('radio', 'Best wet grip');

  expect(screen.getAllByLabelText(/^Wet grip:/)[0]).toHaveAccessibleName('Wet grip: 5 of 5');
});

test('the tab badge counts the low consumables', async () => {
  for (const quantity of [0, 5, 6]) await seedConsumable(services, { quantity });
  await renderApp(services);
  expect(screen.getByLabelText('Shop, 2 low on stock')).toHaveTextContent(/2/);
});

test('restocking the last low consumable clears the tab badge', async () => {
  await seedConsumable(services, { quantity: 5 });
  await renderApp(services, '/shop');

  await pressButton(/^Flux/);
  await pressButton('Add 1 kg of Flux');
  await pressButton('Back');

  expect(screen.getByText('All in order')).toBeOnTheScreen();
  expect(screen.queryByLabelText(/low on stock/)).toBeNull();
});
