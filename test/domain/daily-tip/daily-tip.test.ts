import { applyTipView, getCurrentStreakDays } from '../../../src/domain/daily-tip/tip-state';
import { getDailyTip, listRecentTipDates, TIPS } from '../../../src/domain/daily-tip/tips';

const TIP_STATE = { lastViewedDate: '2027-12-31', streakDays: 7, bestStreakDays: 7 };

test('the first view starts a streak of 1', () => {
  expect(applyTipView(null, '2027-05-10')).toEqual({
    lastViewedDate: '2027-05-10',
    streakDays: 1,
    bestStreakDays: 1,
  });
});

test.each([
  ['the same day changes nothing', '2027-12-31', {}],
  ['one day back changes nothing', '2027-12-30', {}],
  [
    'the next day extends both streaks',
    '2028-01-01',
    { lastViewedDate: '2028-01-01', streakDays: 8, bestStreakDays: 8 },
  ],
  [
    'after a missed day restarts the streak and keeps the best',
    '2028-01-02',
    { lastViewedDate: '2028-01-02', streakDays: 1 },
  ],
  [
    'two days back keeps the count and stores the date',
    '2027-12-29',
    { lastViewedDate: '2027-12-29' },
  ],
])('a view %s', (_, today, expectedChanges) => {
  expect(applyTipView(TIP_STATE, today)).toEqual({ ...TIP_STATE, ...expectedChanges });
});

test.each([
  ['2028-01-01', 7],
  ['2028-01-02', 0],
])('before a view on %s, the current streak is %i', (today, expectedDays) => {
  expect(getCurrentStreakDays(TIP_STATE, today)).toBe(expectedDays);
});

test.each([
  ['2027-01-01', 1],
  ['2027-03-15', 74],
  ['2028-12-31', 366],
])('the tip of %s is day %i modulo the tip count', (date, dayOfYear) => {
  expect(getDailyTip(date)).toBe(TIPS[dayOfYear % TIPS.length]);
});

test('recent tip dates reach back across a new year', () => {
  expect(listRecentTipDates('2028-01-02')).toEqual(['2028-01-01', '2027-12-31', '2027-12-30']);
});
