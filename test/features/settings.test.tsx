import { act } from 'expo-router/testing-library';
import { AppState } from 'react-native';
import { getSettings } from '../../src/services/settings';
import { flushUpdates, pressButton, pressControl, renderApp, screen } from '../support/render-app';
import { createTestDevice } from '../support/test-device';

let device;
let notifications;
beforeEach(async () => {
  device = await createTestDevice();
  notifications = device.services.notifications;
});

test('the daily-tip switch schedules one daily notification', async () => {
  await renderApp(device.services, '/settings');
  await pressControl('switch', /Daily tip/);
  expect([...notifications.pending.values()]).toMatchObject([
    { route: '/daily-tip', trigger: { type: 'daily' } },
  ]);
});

test('switching the daily tip off cancels it', async () => {
  await renderApp(device.services, '/settings');
  await pressControl('switch', /Daily tip/);
  await pressControl('switch', /Daily tip/);
  expect(notifications.pending.size).toBe(0);
});

test('the low-stock switch is stored', async () => {
  await renderApp(device.services, '/settings');
  await pressControl('switch', /Low stock/);
  expect(await getSettings(device.services)).toMatchObject({ shouldNotifyLowStock: false });
});

test('opening Settings does not ask for notification permission', async () => {
  await renderApp(device.services, '/settings');
  expect(notifications.permission).toBe('undetermined');
});

test('denied permission offers the system settings', async () => {
  notifications.permission = 'denied';
  await renderApp(device.services, '/settings');
  await pressButton('Open phone settings');
  expect(device.services.openSystemSettings).toHaveBeenCalled();
});

test('the daily tip starts when the user returns from allowing notifications', async () => {
  notifications.permission = 'denied';
  AppState.addEventListener.mockClear();
  await renderApp(device.services, '/settings');
  await pressControl('switch', /Daily tip/);

  notifications.permission = 'granted';
  act(() => AppState.addEventListener.mock.calls.forEach(([, onChange]) => onChange('active')));
  await flushUpdates();

  expect([...notifications.pending.keys()]).toEqual(['daily-tip']);
});

test('storage shows the size of the photos', async () => {
  await renderApp(device.services);
  device.files.set('document/photos/large.jpg', new Uint8Array(2_500_000));
  await pressButton('Settings');
  expect(screen.getByText('2.5 MB')).toBeOnTheScreen();
});

test.each([
  'Version 1.2.3',
  /developer collects nothing/,
  /Steel Property Predictor Project \(CC BY 4\.0\)/,
])('About shows %s', async (expectedText) => {
  await renderApp(device.services, '/settings');
  await pressButton(/About Pritchel/);
  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});
