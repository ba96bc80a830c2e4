import { LESSONS } from '../../src/domain/academy/curriculum';
import { loadLessonContent } from '../../src/domain/academy/lesson-content';
import { PROCEDURE_SCENES } from '../../src/features/academy/drawings/procedure-scenes';
import { getBestScores } from '../../src/services/database/lesson-progress';
import { answerQuestion, FULL_MARKS, seedLessonScores, takeLessonTest } from '../support/lessons';
import { pressButton, pressControl, renderApp, screen } from '../support/render-app';
import { createTestDevice, setDatabaseReadOnly, US_LOCALE } from '../support/test-device';

const [firstQuestion] = loadLessonContent(1).questions;
let device;

beforeEach(async () => {
  device = await createTestDevice();
});

describe('pager', () => {
  test('leads from theory through steps and mistakes to the test', async () => {
    await renderApp(device.services, '/lessons/1');
    await pressButton('Next: steps');
    await pressButton('Next: mistakes');
    await pressButton('Next: test');
    expect(screen.getByText('Question 1 of 5')).toBeOnTheScreen();
  });

  test('shows figures in the chosen units', async () => {
    await renderApp((await createTestDevice({ locale: US_LOCALE })).services, '/lessons/4');
    expect(screen.getByText(/whole blade at 1500 °F/)).toBeOnTheScreen();
  });

  test('opens the definition of a term in place', async () => {
    await renderApp(device.services, '/lessons/4');
    await pressControl('link', 'martensite');
    expect(screen.getByRole('heading', { name: 'Martensite' })).toBeOnTheScreen();
  });

  test.each([
    ['Heat colours', '/tools/heat-colours'],
    ['5160', '/steels/5160'],
  ])('links to %s', async (label, expectedPath) => {
    const app = await renderApp(device.services, '/lessons/4');
    await pressButton(label);
    expect(app.getPathname()).toBe(expectedPath);
  });

  test.each(LESSONS)('draws every scene of lesson $id', async ({ id }) => {
    await seedLessonScores(device.services, FULL_MARKS);
    await renderApp(device.services, `/lessons/${id}`);
    await pressControl('tab', 'Steps');
    expect(screen.getAllByRole('img')).toHaveLength(PROCEDURE_SCENES[id].length);
  });

  test('a link to a locked lesson lists only the lessons still to pass', async () => {
    await seedLessonScores(device.services, { 1: 5, 2: 2, 3: 3, 4: 4 });
    await renderApp(device.services, '/lessons/5');
    expect(screen.getByRole('button', { name: /\/5/ })).toHaveTextContent(/Reading the heat/);
  });

  test('an unknown lesson is not found', async () => {
    await renderApp(device.services, '/lessons/13');
    expect(screen.getByText('This lesson is not here')).toBeOnTheScreen();
  });
});

describe('test', () => {
  test.each([
    ['right', firstQuestion.answer],
    ['wrong', firstQuestion.distractors[0]],
  ])('explains a %s answer', async (_, option) => {
    await renderApp(device.services, '/lessons/1');
    await pressControl('tab', 'Test');
    await answerQuestion(option);
    expect(screen.getByText(firstQuestion.explanation)).toBeOnTheScreen();
  });

  test('resumes after the lesson is closed', async () => {
    await renderApp(device.services, '/academy');
    await pressButton('Know your steel');
    await pressControl('tab', 'Test');
    await answerQuestion(firstQuestion.answer);
    await pressButton('Next question');
    await pressButton('Close');
    await pressButton('Know your steel');
    expect(screen.getByText('Question 2 of 5')).toBeOnTheScreen();
  });

  test('a worse retake keeps the best score', async () => {
    await renderApp(device.services, '/lessons/1');
    await takeLessonTest(1, 4);
    await pressButton('Retake');
    await takeLessonTest(1, 1);
    expect(screen.getByText('Your best score of 4/5 still stands.')).toBeOnTheScreen();
  });

  test('the last pass of a level announces the next level', async () => {
    await seedLessonScores(device.services, { 2: 3, 3: 3, 4: 3 });
    await renderApp(device.services, '/lessons/1');
    await takeLessonTest(1, 3);
    expect(screen.getByText('Level 2 is open')).toBeOnTheScreen();
  });

  test('a pass leads to the first lesson that is not passed', async () => {
    await seedLessonScores(device.services, { 2: 3 });
    const app = await renderApp(device.services, '/lessons/1');
    await takeLessonTest(1, 3);
    await pressButton('Next lesson');
    expect(app.getPathname()).toBe('/lessons/3');
  });

  test('keeps the answers after a failed write, so that the score can still be saved', async () => {
    await renderApp(device.services, '/lessons/1');
    await setDatabaseReadOnly(device);
    await takeLessonTest(1, 4);
    await pressButton('OK');
    await setDatabaseReadOnly(device, false);
    await pressButton('See your score');
    expect(await getBestScores(device.services)).toEqual({ 1: 4 });
  });
});
