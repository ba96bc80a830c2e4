import { act } from 'expo-router/testing-library';
import { createHoldStep } from '../../src/domain/heat-treatment/step';
import { seedProject } from '../support/journal-fixtures';
import {
  fillFields,
  flushUpdates,
  pressButton,
  pressControl,
  renderApp,
  screen,
  selectMenuAction,
} from '../support/render-app';
import {
  MINUTE_MS,
  QUENCH,
  RECIPE_STEPS,
  seedHoldingRun,
  seedRecipe,
  seedRun,
  TEMPER,
} from '../support/run-fixtures';
import { createTestDevice, setDatabaseReadOnly } from '../support/test-device';

let device;
let services;
let projectId;

beforeEach(async () => {
  device = await createTestDevice();
  ({ services } = device);
  projectId = await seedProject(services);
});

async function openRun(steps = RECIPE_STEPS) {
  await renderApp(services, `/runs/${await seedRun(services, [projectId], steps)}`);
}

async function openHoldingRun(steps = RECIPE_STEPS) {
  await renderApp(services, `/runs/${await seedHoldingRun(services, [projectId], steps)}`);
}

/** Moves the device's clock, and gives the screen a second to read it. */
async function advanceClock(minutes) {
  device.currentTime += minutes * MINUTE_MS;
  await act(() => jest.advanceTimersByTimeAsync(1000));
}

test('a recipe that is run to its end saves itself as the record', async () => {
  await renderApp(services, `/recipes/${await seedRecipe(services)}`);
  for (const label of ['Timed run', 'Piece: Choose', /Hunter/, 'Begin run'])
    await pressButton(label);

  for (const [label, minutes] of [
    ['Start timer', 10],
    ['On to the quench', 0],
    ['Quenched', 15],
    ['Start timer', 120],
    ['Next step', 24 * 60],
    ['Start timer', 120],
    ['Finish and save', 0],
  ]) {
    await pressButton(label);
    await advanceClock(minutes);
  }

  for (const expectedText of [
    '1 record saved',
    'Hardened',
    '815 °C · 10 min',
    '2 × 200 °C · 2 h',
  ]) {
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  }
});

test('a hold does not count down before the tap', async () => {
  await openRun();
  await advanceClock(3);
  expect(screen.getByText('10:00')).toBeOnTheScreen();
});

test('a run that is killed and reopened resumes with the remaining time', async () => {
  const runId = await seedHoldingRun(services, [projectId], [TEMPER]);
  const restartedDevice = await createTestDevice({ databaseBytes: device.connection.export() });
  restartedDevice.currentTime = device.currentTime + 45.5 * MINUTE_MS;

  await renderApp(restartedDevice.services, `/runs/${runId}`);

  expect(screen.getByText('1:14:30')).toBeOnTheScreen();
  expect(restartedDevice.services.acquireWakeLock).toHaveBeenCalled();
});

test.each([
  [9, 'Get ready. Next: Quench in fast oil.'],
  [10, 'Time is up. Quench in fast oil.'],
])('after %d of 10 minutes, the app vibrates and says “%s”', async (minutes, expectedText) => {
  await openHoldingRun();
  await advanceClock(minutes);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
  expect(services.playHaptic.mock.calls).toEqual([['warning']]);
});

test('the safety check shows before the soak starts', async () => {
  await openRun();
  expect(screen.getByRole('heading', { name: 'Before you quench' })).toBeOnTheScreen();
});

test.each([
  ['with a temper to come', [QUENCH, TEMPER], 'Quenched'],
  ['that ends the run', [QUENCH], 'Finish and save'],
])('a quench %s is followed by “Temper now”', async (_, steps, label) => {
  await openRun(steps);
  await pressButton(label);
  expect(screen.getByRole('heading', { name: 'Temper now' })).toBeOnTheScreen();
});

test('a step with no time ends on one tap', async () => {
  await openRun([createHoldStep('austenitize', { judgedBy: 'magnet' }), QUENCH]);
  await pressButton('On to the quench');
  expect(screen.getByRole('heading', { name: 'Quench' })).toBeOnTheScreen();
});

test('a double tap does not start the following timer', async () => {
  await openRun([QUENCH, TEMPER]);
  await pressButton('Quenched');
  await pressButton('Start timer');
  await advanceClock(5);
  expect(screen.getByText('2:00:00')).toBeOnTheScreen();
});

test('a hold that is cut short records the time that it had', async () => {
  await openHoldingRun([TEMPER]);
  await advanceClock(45);
  await pressButton('End early');
  await pressButton('End it now');
  expect(screen.getByText('200 °C · 45 min')).toBeOnTheScreen();
});

test.each([
  [/On time/, '200 °C · 2 h'],
  [/Just now/, '200 °C · 14 h'],
])('an overnight overrun answered with %s records %s', async (answer, expectedText) => {
  await openHoldingRun([TEMPER]);
  await advanceClock(14 * 60);
  await pressButton(answer);
  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('a timer that was started late can be corrected', async () => {
  await openRun();
  await selectMenuAction('Correct this step');
  await fillFields({ 'Time held so far': '4' });
  await pressButton('Save step');
  expect(screen.getByText('6:00')).toBeOnTheScreen();
});

test('a changed quench medium changes the instruction', async () => {
  await openHoldingRun();
  await pressButton(/^Quench/);
  await pressControl('radio', 'Canola');
  await pressButton('Save step');
  expect(screen.getByText('Next: Quench in canola.')).toBeOnTheScreen();
});

test('the end of another run’s hold shows on this run’s screen', async () => {
  await seedHoldingRun(services, [await seedProject(services, { name: 'Petty' })], [TEMPER]);
  await openRun();
  await advanceClock(120);
  expect(screen.getByRole('button', { name: /Temper · Petty/ })).toHaveTextContent(/Time is up/);
});

test('a bar above the tabs counts down and leads back to the run', async () => {
  await seedHoldingRun(services, [projectId]);
  await renderApp(services);
  await advanceClock(4);
  expect(screen.getByRole('button', { name: /Austenitize · Hunter/ })).toHaveTextContent(/6:00/);

  await pressButton(/Austenitize · Hunter/);
  expect(screen.getByText('Ends at 10:10')).toBeOnTheScreen();
});

test('a hold that ends while a tab is open vibrates, even with notifications denied', async () => {
  services.notifications.permission = 'denied';
  await seedHoldingRun(services, [projectId]);
  await renderApp(services);
  await advanceClock(10);
  expect(services.playHaptic).toHaveBeenCalledWith('warning');
});

test('a piece that is taken out of a batch gets a record of the steps so far', async () => {
  const projectIds = [projectId, await seedProject(services, { name: 'Petty' })];
  await renderApp(services, `/runs/${await seedHoldingRun(services, projectIds)}`);
  await advanceClock(4);
  await selectMenuAction('Take a piece out');
  await pressButton('No. 2 · Petty');
  await pressButton('Save what is done');

  expect(screen.getByRole('heading', { name: 'Petty' })).toBeOnTheScreen();
  expect(screen.getByText('815 °C · 4 min')).toBeOnTheScreen();
});

test('a tapped notification opens its run', async () => {
  await seedHoldingRun(services, [projectId]);
  await renderApp(services);
  const [notification] = services.notifications.pending.values();
  act(() => services.notifications.simulateTap(notification));
  await flushUpdates();
  expect(screen.getByRole('heading', { name: 'Austenitize' })).toBeOnTheScreen();
});

test('cancelling a run leaves no notification scheduled', async () => {
  await openHoldingRun();
  await selectMenuAction('Cancel run');
  await pressButton('Discard the run');
  expect(services.notifications.pending.size).toBe(0);
});

test('a failed write is reported', async () => {
  await openRun();
  await setDatabaseReadOnly(device);
  await pressButton('Start timer');
  expect(screen.getByRole('heading', { name: 'Not saved' })).toBeOnTheScreen();
});

test('with notifications denied, the run links to the system settings', async () => {
  services.notifications.permission = 'denied';
  await openRun();
  await pressButton('Open Settings');
  expect(services.openSystemSettings).toHaveBeenCalled();
});

test('where alerts can be late, the run links to the exact alarm setting', async () => {
  services.notifications.openExactAlarmSettings = jest.fn(async () => {});
  await openRun();
  await pressButton('Allow exact alarms');
  expect(services.notifications.openExactAlarmSettings).toHaveBeenCalled();
});
