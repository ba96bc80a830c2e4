import { act, fireEvent } from 'expo-router/testing-library';
import { updateSettings } from '../../../src/services/settings';
import {
  fillFields,
  flushUpdates,
  pressButton,
  pressControl,
  renderApp,
  screen,
  selectMenuAction,
} from '../../support/render-app';
import { seedConsumable } from '../../support/shop-fixtures';
import { createTestDevice, GERMAN_LOCALE, setDatabaseReadOnly } from '../../support/test-device';

let device;
let services;

beforeEach(async () => {
  device = await createTestDevice();
  services = device.services;
});

test.each([
  [12, '2 kg'],
  [6.5, '0 kg'],
])(
  'ten fast taps on minus turn %d kg into %s, with one notification',
  async (quantity, expectedText) => {
    await seedConsumable(services, { quantity });
    await renderApp(services, '/consumables');

    const minusButton = screen.getByRole('button', { name: 'Use 1 kg of Flux' });
    for (let tapIndex = 0; tapIndex < 10; tapIndex += 1) fireEvent.press(minusButton);
    await flushUpdates();

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
    expect(services.notifications.delivered).toHaveLength(1);
  },
);

test('using 0.1 of 0.4 kg reaches a threshold of 0.3 exactly', async () => {
  await seedConsumable(services, { quantity: 0.4, lowThreshold: 0.3, stepSize: 0.1 });
  await renderApp(services, '/consumables');

  await pressButton('Use 0.1 kg of Flux');

  expect(screen.getByText('0.3 kg')).toBeOnTheScreen();
  expect(screen.getByText('Low')).toBeOnTheScreen();
});

test('quantities 5, 4, 10 and 5 with threshold 5 send exactly two notifications', async () => {
  await renderApp(services, `/consumables/${await seedConsumable(services)}`);

  for (const quantityText of ['5', '4', '10', '5']) {
    await pressButton('Restock or recount');
    await fillFields({ Quantity: quantityText });
    await pressButton('Save consumable');
  }

  expect(services.notifications.delivered).toHaveLength(2);
});

test('plus lifts the quantity above the threshold and clears the badge', async () => {
  await seedConsumable(services, { quantity: 5 });
  await renderApp(services, '/consumables');

  await pressButton('Add 1 kg of Flux');

  expect(screen.queryByText('Low')).toBeNull();
});

test('tapping the notification opens the consumable', async () => {
  await seedConsumable(services, { quantity: 5 });
  await renderApp(services);

  act(() => services.notifications.simulateTap(services.notifications.delivered[0]));
  await flushUpdates();

  expect(screen.getByRole('heading', { name: 'Flux' })).toBeOnTheScreen();
});

describe.each([
  ['permission denied', () => Object.assign(services.notifications, { permission: 'denied' })],
  ['the setting off', () => updateSettings(services, { shouldNotifyLowStock: false })],
])('with %s', (_description, disableNotifications) => {
  beforeEach(async () => {
    await disableNotifications();
    await seedConsumable(services, { quantity: 6 });
    await renderApp(services, '/consumables');
  });

  test('a fall to the threshold shows the badge and sends nothing', async () => {
    await pressButton('Use 1 kg of Flux');

    expect(screen.getByText('Low')).toBeOnTheScreen();
    expect(services.notifications.delivered).toEqual([]);
  });

  test('a fall to the threshold shows on the tab', async () => {
    await pressButton('Use 1 kg of Flux');
    await pressButton('Back');

    expect(screen.getByLabelText('Shop, 1 low on stock')).toBeOnTheScreen();
  });

  test('the consumable says that notifications are off', async () => {
    await pressButton(/^Flux/);
    expect(screen.getByText(/Notifications are off/)).toBeOnTheScreen();
  });
});

test('a tap that cannot be written says so', async () => {
  await seedConsumable(services);
  await renderApp(services, '/consumables');
  await setDatabaseReadOnly(device);

  await pressButton('Use 1 kg of Flux');

  expect(screen.getByText('Not saved')).toBeOnTheScreen();
});

test('reads a quantity typed with a decimal comma and its unit', async () => {
  await renderApp((await createTestDevice({ locale: GERMAN_LOCALE })).services, '/consumables');

  await pressButton('Add a consumable');
  await pressControl('radio', 'kg');
  await fillFields({ Name: 'Borax', Quantity: '2,5 KG' });
  await pressButton('Save consumable');

  expect(screen.getByText('2,5 kg')).toBeOnTheScreen();
});

test('a consumable can be deleted', async () => {
  await seedConsumable(services);
  await renderApp(services, '/consumables');

  await pressButton(/^Flux/);
  await selectMenuAction('Delete consumable');
  await pressButton('Delete');

  expect(screen.getByText('No consumables yet')).toBeOnTheScreen();
});
