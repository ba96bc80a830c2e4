import { writePreference } from '../../src/services/preferences';
import { TIP_STATE_PREFERENCE } from '../../src/services/tip-state';
import { renderApp, screen } from '../support/render-app';
import { createTestDevice } from '../support/test-device';

/** Launches the app on the tip at each New York time, and returns the streak that each launch shows. */
async function viewTipAt(device, localTimes) {
  const streakDays = [];
  for (const localTime of localTimes) {
    device.currentTime = new Date(localTime).getTime();
    const app = await renderApp(device.services, '/daily-tip');
    streakDays.push(parseInt(screen.getByLabelText(/in a row$/).props['aria-label'], 10));
    app.unmount();
  }
  return streakDays;
}

test('check 10: days 1 and 2 make a streak of 2, and skipping day 3 resets it to 1', async () => {
  const localTimes = ['2027-06-01T09:00', '2027-06-02T09:00', '2027-06-04T09:00'];
  expect(await viewTipAt(await createTestDevice(), localTimes)).toEqual([1, 2, 1]);
});

test('both ends of the 25-hour day when daylight saving ends count as one day', async () => {
  const localTimes = ['2027-11-07T00:10', '2027-11-07T23:50'];
  expect(await viewTipAt(await createTestDevice(), localTimes)).toEqual([1, 1]);
});

test('a view just after the 23-hour day when daylight saving starts extends the streak', async () => {
  const localTimes = ['2027-03-14T12:00', '2027-03-15T00:30'];
  expect(await viewTipAt(await createTestDevice(), localTimes)).toEqual([1, 2]);
});

test('travel back to 9 May keeps a streak of 7 from 10 May, and 11 May makes it 8', async () => {
  const device = await createTestDevice();
  await writePreference(device.services.preferences, TIP_STATE_PREFERENCE, {
    lastViewedDate: '2027-05-10',
    streakDays: 7,
    bestStreakDays: 7,
  });

  expect(await viewTipAt(device, ['2027-05-09T22:00', '2027-05-11T09:00'])).toEqual([7, 8]);
});
