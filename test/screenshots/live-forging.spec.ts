import { fillFields, pressButton, pressControl, selectMenuAction, test } from '../support/browser';
import { saveScreenshot } from '../support/screenshots';

async function forgeTwelveHeats(page) {
  await page.goto('/?sample');
  await pressButton(page, /^Drop-point hunter.*stages done/);
  await pressButton(page, 'Start forging');
  const startTime = Date.now();
  for (let heatCount = 1; heatCount <= 12; heatCount += 1) {
    await pressButton(page, /^Count a heat/);
    await page.clock.setSystemTime(startTime + heatCount * 211_000);
  }
}

test('live forging', async ({ page }) => {
  await forgeTwelveHeats(page);
  await saveScreenshot(page, 'live-forging');
  await pressButton(page, 'Back');
  await pressButton(page, 'Back');
  await saveScreenshot(page, 'live-forging-bar');
  await pressButton(page, /12 heats/);
  await pressButton(page, 'Finish');
  await saveScreenshot(page, 'live-forging-finish');
});

test('bench session and duplication', async ({ page }) => {
  await page.goto('/?sample');
  await pressButton(page, /^Drop-point hunter.*stages done/);
  await pressControl(page, 'tab', 'Sessions');
  await pressButton(page, 'Log session');
  await pressControl(page, 'radio', 'Bench work');
  await fillFields(page, { Time: '1:35', Note: 'Rough ground to 120 grit.' });
  await saveScreenshot(page, 'session-form-bench');
  await pressButton(page, 'Save session');
  await saveScreenshot(page, 'project-sessions-bench');
  await selectMenuAction(page, 'Duplicate piece');
  await saveScreenshot(page, 'project-duplicate');
});

test.describe(() => {
  test.use({ viewport: { width: 320, height: 640 } });

  test('paused live forging on a narrow phone', async ({ page }) => {
    await forgeTwelveHeats(page);
    await pressButton(page, 'Pause');
    await saveScreenshot(page, 'narrow-live-forging-paused');
  });
});
