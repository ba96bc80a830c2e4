import { findLesson } from '../../../src/domain/academy/curriculum';
import { getBestScores, recordLessonScore } from '../../../src/services/database/lesson-progress';
import { createTestDevice } from '../../support/test-device';

/** Records the attempts at times 1, 2, 3 and so on. */
async function recordAttempts(scores) {
  const device = await createTestDevice();
  for (const [index, score] of scores.entries()) {
    device.currentTime = index + 1;
    await recordLessonScore(device.services, findLesson(2), score);
  }
  return device;
}

test.each([
  [[0], 0],
  [[2, 4], 4],
  [[4, 2], 4],
])('attempts %j leave a best score of %i', async (scores, expectedScore) => {
  const { services } = await recordAttempts(scores);
  expect(await getBestScores(services)).toEqual({ 2: expectedScore });
});

test.each([
  [[2], null],
  [[2, 3, 5, 1], 2],
])('attempts %j set completedAt to the first pass: %p', async (scores, expectedTime) => {
  const device = await recordAttempts(scores);
  expect(await device.executeSql('select completedAt from lesson_progress')).toEqual([
    [expectedTime],
  ]);
});
