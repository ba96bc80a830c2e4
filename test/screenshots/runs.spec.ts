import { pressButton, pressControl, selectMenuAction, test } from '../support/browser';
import { saveScreenshot, scrollDown } from '../support/screenshots';

async function advanceClock(page, minutes) {
  await page.clock.setSystemTime((await page.evaluate(() => Date.now())) + minutes * 60_000);
}

async function startTimer(page, elapsedMinutes) {
  await pressButton(page, 'Start timer');
  await page.getByRole('button', { name: 'End early' }).waitFor();
  await advanceClock(page, elapsedMinutes);
}

async function skipSteps(page, stepCount) {
  for (let index = 0; index < stepCount; index += 1) {
    await selectMenuAction(page, 'Skip this step');
    await page.getByRole('heading', { name: `Step ${index + 2} of` }).waitFor();
  }
}

async function tickPieces(page, names) {
  await pressButton(page, /^Piece/);
  await pressButton(page, 'Choose several');
  for (const name of names) await pressControl(page, 'checkbox', name);
}

async function beginRun(page, names, scheduleName) {
  await pressButton(page, 'Timed run');
  await tickPieces(page, names);
  for (const name of [/^Use \d/, 'Load schedule', scheduleName, 'Begin run'])
    await pressButton(page, name);
}

test('no recipes', async ({ page }) => {
  await page.goto('/recipes');
  await saveScreenshot(page, 'recipes-empty');
});

test('recipes', async ({ page }) => {
  await page.goto('/recipes?sample');
  await saveScreenshot(page, 'recipes');
  await pressButton(page, /Fine-grain hunter/);
  await saveScreenshot(page, 'recipe');
  await selectMenuAction(page, 'Edit recipe');
  await saveScreenshot(page, 'recipe-form');
});

test('batch', async ({ page }) => {
  await page.goto('/heat-treatments/new?sample');
  await tickPieces(page, [/Drop-point/, /Petty/, /camp axe/]);
  await saveScreenshot(page, 'batch-picker');
  await pressButton(page, 'Use 3 pieces');
  await pressButton(page, 'Load schedule');
  await saveScreenshot(page, 'batch-load-schedule');
  await pressButton(page, /Fine-grain hunter/);
  await saveScreenshot(page, 'batch-form');
  await pressButton(page, 'Save heat treatment');
  await saveScreenshot(page, 'batch-saved');
  await pressButton(page, 'Add hardness');
  await pressButton(page, 'Add HRC reading');
  await saveScreenshot(page, 'batch-results');
});

test('timed run', async ({ page }) => {
  await page.goto('/heat-treat?sample');
  await beginRun(page, [/Drop-point/, /Petty/], /Fine-grain hunter/);
  await skipSteps(page, 2);
  await saveScreenshot(page, 'run-ready');
  await startTimer(page, 3);
  await saveScreenshot(page, 'run-holding');
  await advanceClock(page, 6);
  await saveScreenshot(page, 'run-last-minute');
  await advanceClock(page, 1);
  await saveScreenshot(page, 'run-time-up');
  await pressButton(page, /On to the quench|On time/);
  await saveScreenshot(page, 'run-quench');
  await pressButton(page, 'Quenched');
  await saveScreenshot(page, 'run-temper-now');
  await startTimer(page, 200);
  await saveScreenshot(page, 'run-overrun');
  await scrollDown(page);
  await saveScreenshot(page, 'run-steps');
  await selectMenuAction(page, 'Correct this step');
  await saveScreenshot(page, 'run-correction');
  await pressButton(page, 'Close');
  await pressButton(page, 'Back');
  await beginRun(page, [/Leaf-spring/], /Your last/);
  await skipSteps(page, 3);
  await saveScreenshot(page, 'run-untimed');
  await pressButton(page, 'Back');
  await saveScreenshot(page, 'run-bars');
});

test.describe(() => {
  test.use({ locale: 'en-US', viewport: { width: 320, height: 640 } });

  test('timed run on a narrow phone in imperial units, without notifications', async ({ page }) => {
    await page.goto('/heat-treat?sample&deny=notifications');
    await pressButton(page, 'Recipes');
    await saveScreenshot(page, 'narrow-recipes');
    await pressButton(page, 'Back');
    await beginRun(page, [/Gyuto/], /Stainless kitchen/);
    await saveScreenshot(page, 'narrow-run-ready');
    await skipSteps(page, 3);
    await startTimer(page, 900);
    await saveScreenshot(page, 'narrow-run-overrun');
    await pressButton(page, /On time/);
    await selectMenuAction(page, 'Finish here');
    await pressButton(page, 'Save what is done');
    await saveScreenshot(page, 'narrow-run-saved');
    await pressButton(page, 'Add hardness');
    await saveScreenshot(page, 'narrow-batch-results');
  });
});
