import { fillFields, pressButton, pressControl, test } from '../support/browser';
import { saveScreenshot, scrollDown } from '../support/screenshots';

test('first heat treatment', async ({ page }) => {
  await page.goto('/heat-treat');
  await saveScreenshot(page, 'heat-treat-empty');
  await pressButton(page, 'Record a heat treatment');
  await pressButton(page, 'Save heat treatment');
  await saveScreenshot(page, 'heat-treat-form-errors');
});

test('heat treatment form', async ({ page }) => {
  await page.goto('/heat-treatments/new?sample');
  await pressButton(page, /^Piece/);
  await saveScreenshot(page, 'heat-treat-form-piece-picker');
  await pressButton(page, /Drop-point hunter/);
  await pressButton(page, 'Load schedule');
  await pressButton(page, /Library schedule/);
  await saveScreenshot(page, 'heat-treat-form');
  await fillFields(page, { 'Austenitize temperature': '870' });
  await scrollDown(page, 250);
  await saveScreenshot(page, 'heat-treat-form-warning');
  await pressButton(page, 'Add file test');
  await pressButton(page, 'Add HRC reading');
  await fillFields(page, { 'Reading 2 hardness': '64' });
  await scrollDown(page, 2000);
  await saveScreenshot(page, 'heat-treat-form-readings');
});

test('heat treatment verdicts', async ({ page }) => {
  await page.goto('/heat-treat?sample');
  await saveScreenshot(page, 'heat-treat');
  await pressButton(page, /Hardened.*1084/);
  await saveScreenshot(page, 'heat-treat-hardened');
  await pressControl(page, 'checkbox', 'Canola');
  await saveScreenshot(page, 'heat-treat-compare');
  for (const [name, rowName] of Object.entries({
    stainless: /AEB-L/,
    'too-slow': /Too slow/,
    'unknown-steel': /No estimate/,
    overheated: /overheated/,
  })) {
    await pressButton(page, 'Back');
    await pressButton(page, rowName);
    await saveScreenshot(page, `heat-treat-${name}`);
  }
});

test.describe(() => {
  test.use({ locale: 'en-US', viewport: { width: 320, height: 640 } });

  test('heat treatment on a narrow phone in imperial units', async ({ page }) => {
    await page.goto('/heat-treat?sample');
    await pressButton(page, /Hardened.*1084/);
    await saveScreenshot(page, 'narrow-heat-treat');
  });
});
