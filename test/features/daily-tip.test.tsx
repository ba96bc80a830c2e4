import { act } from 'expo-router/testing-library';
import { getDailyTip } from '../../src/domain/daily-tip/tips';
import { findTipState, recordTipView } from '../../src/services/tip-state';
import { flushUpdates, pressButton, renderApp, screen } from '../support/render-app';
import { createTestDevice } from '../support/test-device';

test('the card on the Academy tab does not count as a view', async () => {
  const { services } = await createTestDevice();

  await renderApp(services, '/academy');

  expect(screen.getByText(getDailyTip('2027-01-15').title)).toBeOnTheScreen();
  expect(await findTipState(services)).toBeNull();
});

test('the card shows the longer streak after the tip has been opened', async () => {
  const { services } = await createTestDevice();
  await recordTipView(services, '2027-01-14');
  await renderApp(services, '/academy');

  await pressButton(/Today’s tip/);
  await pressButton('Back');

  expect(screen.getByRole('button', { name: /Today’s tip/ })).toHaveTextContent(/^2day streak/);
});

test('the card hides a streak that has lapsed', async () => {
  const { services } = await createTestDevice();
  await recordTipView(services, '2027-01-13');

  await renderApp(services, '/academy');

  expect(screen.getByRole('button', { name: /Today’s tip/ })).not.toHaveTextContent(/day streak/);
});

test('a tip that stays open past midnight counts the new day', async () => {
  const device = await createTestDevice();
  await renderApp(device.services, '/daily-tip');

  device.currentTime = new Date('2027-01-16T00:01').getTime();
  await act(() => jest.advanceTimersByTimeAsync(60_000));
  await flushUpdates();

  expect(screen.getByLabelText('2 days in a row')).toBeOnTheScreen();
});

test('Retry records a view that failed to save', async () => {
  const { services } = await createTestDevice();
  await renderApp(services, '/academy');
  jest.spyOn(services.preferences, 'setItem').mockRejectedValueOnce(new Error('Disk full'));
  await pressButton(/Today’s tip/);

  await pressButton('Retry');

  expect(screen.getByLabelText('1 day in a row')).toBeOnTheScreen();
});
