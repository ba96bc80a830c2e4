import { FULL_MARKS, seedLessonScores } from '../support/lessons';
import { pressButton, renderApp, screen } from '../support/render-app';
import { createTestDevice } from '../support/test-device';

async function renderAcademy(scoresByLessonId = {}) {
  const { services } = await createTestDevice();
  await seedLessonScores(services, scoresByLessonId);
  return renderApp(services, '/academy');
}

test('a locked level says what opens it', async () => {
  await renderAcademy();
  expect(screen.getByText('Pass level 1 to open')).toBeOnTheScreen();
});

test('a lesson shows its best score', async () => {
  await renderAcademy({ 2: 4 });
  expect(screen.getByRole('button', { name: 'Reading the heat' })).toHaveTextContent(/4\/5/);
});

test('the radar names the biggest gap', async () => {
  await renderAcademy({ 1: 5, 2: 4, 3: 3 });
  expect(screen.getByText('Biggest gap: handles')).toBeOnTheScreen();
});

test('the radar opens the next lesson for the biggest gap', async () => {
  const app = await renderAcademy({ 1: 5, 2: 4, 3: 3, 4: 3 });
  await pressButton(/Next for handles/);
  expect(app.getPathname()).toBe('/lessons/7');
});

test('full marks leave no gap', async () => {
  await renderAcademy(FULL_MARKS);
  expect(screen.getByText('No gaps')).toBeOnTheScreen();
});

test.each([
  ['Safety', '/safety'],
  ['Troubleshooting', '/troubleshooting'],
  ['Glossary', '/glossary'],
])('%s opens with no lesson passed', async (label, expectedPath) => {
  const app = await renderAcademy();
  await pressButton(label);
  expect(app.getPathname()).toBe(expectedPath);
});
