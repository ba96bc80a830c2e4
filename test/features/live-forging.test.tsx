import { fireEvent } from 'expo-router/testing-library';
import { listForgingSessions } from '../../src/services/database/forging-sessions';
import { updateLiveSession } from '../../src/services/database/live-sessions';
import { saveFuelRate } from '../../src/services/fuel-rate';
import { seedProject } from '../support/journal-fixtures';
import {
  fillFields,
  flushUpdates,
  pressButton,
  pressControl,
  renderApp,
  screen,
} from '../support/render-app';
import { createTestDevice, setDatabaseReadOnly } from '../support/test-device';

const COUNT_HEAT = /^Count a heat/;

let device;
let projectId;
let app;

beforeEach(async () => {
  device = await createTestDevice();
  projectId = await seedProject(device.services);
  app = await renderApp(device.services, `/projects/${projectId}`);
});

function advanceClock(minutes) {
  device.currentTime += minutes * 60_000;
}

test('twelve heats are logged in 15 taps without the keyboard', async () => {
  const taps = ['Start forging', ...Array(12).fill(COUNT_HEAT), 'Finish', 'Save session'];
  for (const buttonName of taps) {
    await pressButton(buttonName);
    advanceClock(3);
  }

  expect(taps).toHaveLength(15);
  expect(await listForgingSessions(device.services, projectId)).toMatchObject([
    { kind: 'forge', heatCount: 12, durationMinutes: 39 },
  ]);
});

test('a bench session logs time and no heats', async () => {
  await pressButton('Log session');
  await fillFields({ Heats: '5' });
  await pressControl('radio', 'Bench work');
  await fillFields({ Time: '1:30' });
  await pressButton('Save session');

  expect(await listForgingSessions(device.services, projectId)).toMatchObject([
    { kind: 'bench', heatCount: null, durationMinutes: 90 },
  ]);
});

test('the fuel cost follows the saved rate', async () => {
  await saveFuelRate(device.services, { fuel: 'propane', unitsPerHour: 1, unitPriceCents: 300 });
  await pressButton('Start forging');
  advanceClock(42);

  expect(await screen.findByText('$2.10')).toBeOnTheScreen();
});

describe('a live session', () => {
  beforeEach(() => pressButton('Start forging'));

  test('keeps the display on', () => {
    expect(device.services.acquireWakeLock).toHaveBeenCalledTimes(1);
  });

  test('counts every tap that arrives before the first write ends', async () => {
    const counter = screen.getByRole('button', { name: COUNT_HEAT });
    for (let tapIndex = 0; tapIndex < 5; tapIndex += 1) fireEvent.press(counter);
    await flushUpdates();
    expect(screen.getByLabelText('Count a heat, 5 so far')).toBeOnTheScreen();
  });

  test('undoes the last heat', async () => {
    await pressButton(COUNT_HEAT);
    await pressButton(COUNT_HEAT);
    await pressButton('Undo');
    expect(screen.getByLabelText('Count a heat, 1 so far')).toBeOnTheScreen();
  });

  test('leaves a pause out of the forge time', async () => {
    advanceClock(10);
    await pressButton('Pause');
    advanceClock(60);
    await pressButton('Resume');
    advanceClock(5);
    expect(await screen.findByText('15:00')).toBeOnTheScreen();
  });

  test('resumes with its count and time after the app is killed', async () => {
    await pressButton(COUNT_HEAT);
    app.unmount();
    advanceClock(20);

    await renderApp(device.services);
    await pressButton(/1 heat · 20:00/);

    expect(screen.getByLabelText('Count a heat, 1 so far')).toBeOnTheScreen();
  });

  test('leaves a night without heats out of its time', async () => {
    advanceClock(40);
    await pressButton(COUNT_HEAT);
    advanceClock(14 * 60);
    await pressButton('Finish');

    expect(screen.getByLabelText('Time')).toHaveDisplayValue('40');
    expect(screen.getByText(/ran for 14 h with no heat/)).toBeOnTheScreen();
  });

  test('is saved once a count over the limit is corrected', async () => {
    for (let heatIndex = 0; heatIndex < 200; heatIndex += 1)
      await updateLiveSession(device.services, projectId, 'add_heat');
    for (const buttonName of [COUNT_HEAT, 'Finish', 'Save session']) await pressButton(buttonName);
    await fillFields({ Heats: '200' });
    await pressButton('Save session');

    expect(await listForgingSessions(device.services, projectId)).toMatchObject([
      { heatCount: 200 },
    ]);
  });

  test('survives a failed save of its record', async () => {
    await pressButton(COUNT_HEAT);
    await pressButton('Finish');
    await setDatabaseReadOnly(device);
    await pressButton('Save session');
    await pressButton('Close');
    expect(screen.getByRole('button', { name: 'Back to forging' })).toBeOnTheScreen();
  });

  test('is discarded when it finishes with no heats', async () => {
    await pressButton('Finish');
    await pressButton('Delete');
    expect(screen.getByRole('button', { name: 'Start forging' })).toBeOnTheScreen();
  });
});
