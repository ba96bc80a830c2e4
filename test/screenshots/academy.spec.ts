import { LESSONS } from '../../src/domain/academy/curriculum';
import { loadLessonContent } from '../../src/domain/academy/lesson-content';
import { formatContentText } from '../../src/domain/units/content-text';
import { pressButton, pressControl, test } from '../support/browser';
import { saveScreenshot, scrollDown } from '../support/screenshots';

const METRIC = { unitSystem: 'metric', decimalSeparator: '.' };

async function takeTest(page, lessonId, score) {
  await pressControl(page, 'tab', 'Test');
  for (const [index, { answer, distractors }] of loadLessonContent(lessonId).questions.entries()) {
    await pressControl(
      page,
      'radio',
      formatContentText(index < score ? answer : distractors[0], METRIC),
    );
    await pressButton(page, 'Check answer');
    await pressButton(page, /Next question|See your score/);
  }
}

test('academy before any test', async ({ page }) => {
  await page.goto('/academy');
  await saveScreenshot(page, 'academy-empty');
  await scrollDown(page, 2000);
  await saveScreenshot(page, 'academy-locks');
  await pressButton(page, /Blade geometry/);
  await saveScreenshot(page, 'lesson-locked');
});

test('academy with progress', async ({ page }) => {
  await page.goto('/academy?sample');
  await saveScreenshot(page, 'academy');
  await scrollDown(page, 2000);
  await saveScreenshot(page, 'academy-levels');
});

test('unknown lesson', async ({ page }) => {
  await page.goto('/lessons/13');
  await saveScreenshot(page, 'lesson-not-found');
});

test.describe(() => {
  test.use({ isConsoleErrorExpected: true });

  test('academy read failure', async ({ page }) => {
    await page.goto('/academy?fail=read');
    await saveScreenshot(page, 'academy-read-failure');
  });
});

test('lesson pages', async ({ page }) => {
  await page.goto('/lessons/4');
  await saveScreenshot(page, 'lesson-theory');
  await scrollDown(page, 9000);
  await saveScreenshot(page, 'lesson-links');
  await pressButton(page, 'Next: steps');
  await saveScreenshot(page, 'lesson-steps');
  await pressButton(page, 'Next: mistakes');
  await saveScreenshot(page, 'lesson-mistakes');
  await pressButton(page, 'Next: test');
  await pressControl(page, 'radio', 'Only the surface has hardened');
  await saveScreenshot(page, 'lesson-question');
  await pressButton(page, 'Check answer');
  await saveScreenshot(page, 'lesson-explanation');
});

test('lesson scores', async ({ page }) => {
  await page.goto('/lessons/1');
  await takeTest(page, 1, 2);
  await saveScreenshot(page, 'lesson-failed');
  await pressButton(page, 'Retake');
  for (const lessonId of [1, 2, 3]) {
    await takeTest(page, lessonId, 3);
    await pressButton(page, 'Next lesson');
  }
  await takeTest(page, 4, 4);
  await saveScreenshot(page, 'lesson-passed');
});

test.describe(() => {
  test.use({ viewport: { width: 390, height: 2150 } });

  for (const { id } of LESSONS) {
    test(`drawings of lesson ${id}`, async ({ page }) => {
      await page.goto(`/lessons/${id}?sample`);
      await pressControl(page, 'tab', 'Steps');
      await saveScreenshot(page, `lesson-drawings-${id}`);
    });
  }
});

test.describe(() => {
  test.use({ locale: 'en-US', viewport: { width: 320, height: 640 } });

  test('academy on a narrow phone in imperial units', async ({ page }) => {
    await page.goto('/academy?sample');
    await saveScreenshot(page, 'narrow-academy');
    await pressButton(page, /Normalizing, tempering/);
    await saveScreenshot(page, 'narrow-lesson-theory');
    await pressControl(page, 'tab', 'Steps');
    await saveScreenshot(page, 'narrow-lesson-steps');
    await pressControl(page, 'tab', 'Test');
    await saveScreenshot(page, 'narrow-lesson-question');
  });
});
