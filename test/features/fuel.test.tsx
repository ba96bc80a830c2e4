import { findFuelRate, saveFuelRate } from '../../src/services/fuel-rate';
import { fillFields, pressButton, pressControl, renderApp, screen } from '../support/render-app';
import { createTestDevice, US_LOCALE } from '../support/test-device';

const SAVE_LABEL = 'Save as my forge’s rate';

test('the fuel tool opens on the saved rate', async () => {
  const { services } = await createTestDevice();
  await saveFuelRate(services, { fuel: 'coke', unitsPerHour: 1.5, unitPriceCents: 200 });

  await renderApp(services, '/tools/fuel');

  expect(screen.getByRole('radio', { name: 'Coke' })).toBeChecked();
  expect(screen.getByLabelText('Burns')).toHaveDisplayValue('1.5');
});

test('the bottle fields open on the saved rate', async () => {
  const { services } = await createTestDevice();
  await saveFuelRate(services, { fuel: 'propane', unitsPerHour: 1.5, unitPriceCents: 400 });
  await renderApp(services, '/tools/fuel');

  await pressControl('radio', 'By the bottle');

  expect(screen.getByLabelText(/^Fuel cost: .18\.00$/)).toBeOnTheScreen();
});

test('a rate worked out from a bottle is saved', async () => {
  const { services } = await createTestDevice();
  await renderApp(services, '/tools/fuel');
  await pressControl('radio', 'By the bottle');
  await fillFields({ 'Bottle size': '9', 'Refill price': '36', 'It lasted': '12' });

  await pressButton(SAVE_LABEL);

  expect(await findFuelRate(services)).toEqual({
    fuel: 'propane',
    unitsPerHour: 0.75,
    unitPriceCents: 400,
  });
  expect(screen.getByText(/This is your forge’s rate/)).toBeOnTheScreen();
});

test('a failed save is reported', async () => {
  const { services } = await createTestDevice();
  await renderApp(services, '/tools/fuel');
  services.preferences.setItem = () => Promise.reject(new Error('ENOSPC'));

  await pressButton(SAVE_LABEL);

  expect(screen.getByText('Not saved')).toBeOnTheScreen();
});

test('pounds an hour at a price per pound give the cost', async () => {
  await renderApp((await createTestDevice({ locale: US_LOCALE })).services, '/tools/fuel');

  await fillFields({ Burns: '2.5', Price: '$1.20', 'Time at the forge': '4' });

  expect(screen.getByLabelText('Fuel cost: $12.00')).toBeOnTheScreen();
});

test('each fuel keeps its own figures', async () => {
  await renderApp((await createTestDevice()).services, '/tools/fuel');
  await fillFields({ Burns: '0.7' });

  await pressControl('radio', 'Natural gas');
  await pressControl('radio', 'Propane');

  expect(screen.getByLabelText('Burns')).toHaveDisplayValue('0.7');
});
