import { LESSONS, listLevelLessons } from '../../src/domain/academy/curriculum';
import { takeLessonTest } from '../support/lessons';
import { pressButton, renderApp, screen } from '../support/render-app';
import { createTestDevice, createUnopenedDevice } from '../support/test-device';

function getLessonRows(lessons) {
  return lessons.map(({ title }) => screen.getByRole('button', { name: title }));
}

function listLockedLessonIds() {
  const lockedRows = screen.getAllByRole('button', { name: 'Locked' });
  const rows = getLessonRows(LESSONS);
  return LESSONS.filter((_, index) => lockedRows.includes(rows[index])).map(({ id }) => id);
}

test('check 1: a fresh install shows twelve lessons, with levels 2 and 3 locked', async () => {
  await renderApp((await createUnopenedDevice()).services, '/academy');

  expect(getLessonRows(LESSONS)).toHaveLength(12);
  expect(listLockedLessonIds()).toEqual([5, 6, 7, 8, 9, 10, 11, 12]);
});

test('check 9: 3/5 in every level 1 test unlocks level 2 and updates the radar', async () => {
  await renderApp((await createTestDevice()).services, '/academy');

  for (const { id, title } of listLevelLessons(1)) {
    await pressButton(title);
    await takeLessonTest(id, 3);
    await pressButton('Close');
  }

  expect(listLockedLessonIds()).toEqual([9, 10, 11, 12]);
  expect(
    screen.getByLabelText(
      'Steels 30 %, Heat treatment 40 %, Geometry 20 %, Handles 0 %, Decorative 0 %, Economics 0 %',
    ),
  ).toBeOnTheScreen();
});
