import { calculateCompetencyScores, findBiggestGap } from '../../../src/domain/academy/competency';
import { LESSONS } from '../../../src/domain/academy/curriculum';
import { isLevelUnlocked } from '../../../src/domain/academy/progress';
import { formatScoreMessage } from '../../../src/domain/academy/score-message';

const FULL_MARKS = Object.fromEntries(LESSONS.map(({ id }) => [id, 5]));

test.each([
  [1, {}, true],
  [2, { 1: 5, 2: 5, 3: 5 }, false],
  [2, { 1: 5, 2: 5, 3: 5, 4: 2 }, false],
  [2, { 1: 3, 2: 3, 3: 3, 4: 3 }, true],
  [3, { ...FULL_MARKS, 8: 2 }, false],
  [3, { ...FULL_MARKS, 8: 3 }, true],
])('isLevelUnlocked(%i, %j) is %p', (level, bestScores, expected) => {
  expect(isLevelUnlocked(level, bestScores)).toBe(expected);
});

test('a lesson counts on each of its axes, and untaken lessons count as 0', () => {
  const percents = calculateCompetencyScores({ 11: 3 }).map(({ percent }) => percent);
  expect(percents).toEqual([0, 0, 20, 30, 0, 0]);
});

describe('findBiggestGap', () => {
  test.each([
    ['breaks a tie with the earlier lesson', { 1: 5 }, 'Heat treatment', 2],
    ['names a locked lesson when the axis has no other', { 1: 5, 2: 4, 3: 3 }, 'Handles', 7],
    ['picks the weakest lesson of the axis', { ...FULL_MARKS, 2: 4, 6: 3 }, 'Heat treatment', 6],
  ])('%s', (_, bestScores, competency, lessonId) => {
    expect(findBiggestGap(bestScores)).toMatchObject({ competency, lesson: { id: lessonId } });
  });

  test('returns null at full marks', () => {
    expect(findBiggestGap(FULL_MARKS)).toBeNull();
  });
});

test.each([
  [2, undefined, /You need 3/],
  [2, 4, /best score of 4\/5 still stands/],
  [4, 0, /up from 0\/5/],
  [3, 3, /best score is kept/],
  [5, undefined, /Full marks/],
])('formatScoreMessage(%i, %p) matches %p', (score, previousBestScore, expected) => {
  expect(formatScoreMessage(score, previousBestScore)).toMatch(expected);
});
