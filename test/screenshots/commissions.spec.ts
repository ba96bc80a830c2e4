import { fillFields, pressButton, pressControl, test } from '../support/browser';
import { saveScreenshot, scrollDown } from '../support/screenshots';

async function openClientTab(page, projectName) {
  await page.goto('/?sample');
  await fillFields(page, { 'Search pieces': projectName });
  await pressButton(page, new RegExp(projectName));
  await pressControl(page, 'tab', 'Client');
}

async function saveScrolledScreenshots(page, name, scrollDistances) {
  await saveScreenshot(page, name);
  for (const [index, distance] of scrollDistances.entries()) {
    await scrollDown(page, distance);
    await saveScreenshot(page, `${name}-${index + 2}`);
  }
}

test('commission', async ({ page }) => {
  await openClientTab(page, 'Garden gate');
  await saveScrolledScreenshots(page, 'commission', [500, 600]);
  await pressButton(page, 'Add payment');
  await pressButton(page, 'Save payment');
  await saveScreenshot(page, 'payment-form-error');
  await pressButton(page, /Whole balance/);
  await pressButton(page, 'Save payment');
  await pressButton(page, /^Quote/);
  await saveScrolledScreenshots(page, 'quote', [900]);
  await pressButton(page, 'Edit quote');
  await saveScreenshot(page, 'quote-form');
  await pressButton(page, 'Save quote');
  await pressButton(page, 'Back');
  await scrollDown(page, -2000);
  await saveScreenshot(page, 'commission-paid');
});

test('first estimate', async ({ page }) => {
  await openClientTab(page, 'Drop-point hunter');
  await saveScreenshot(page, 'commission-empty');
  await pressButton(page, 'Add client and estimate');
  await saveScrolledScreenshots(page, 'estimate-form', [900]);
  await pressButton(page, /Add labour/);
  await pressButton(page, /Add steel/);
  await saveScreenshot(page, 'estimate-form-lines');
});

test('build card', async ({ page }) => {
  await openClientTab(page, 'Petty');
  await pressButton(page, 'Build card');
  await saveScrolledScreenshots(page, 'build-card', [900]);
  // The preview's printer returns an object URL.
  await page.evaluate(() => delete URL.createObjectURL);
  await pressButton(page, 'Share PDF');
  await saveScreenshot(page, 'build-card-share-failure');
});

test('workshop details', async ({ page }) => {
  await page.goto('/settings/workshop/edit');
  await saveScreenshot(page, 'workshop-form');
  const chooserPromise = page.waitForEvent('filechooser');
  await pressButton(page, 'Use a picture');
  await (await chooserPromise).setFiles('assets/icon.png');
  await scrollDown(page, 400);
  await saveScreenshot(page, 'workshop-form-mark');
});

test('CSV export', async ({ page }) => {
  await page.goto('/settings/csv-export');
  await saveScreenshot(page, 'csv-export-empty');
  await page.goto('/settings/csv-export?sample');
  await saveScreenshot(page, 'csv-export');
});

test.describe(() => {
  test.use({ locale: 'en-US', viewport: { width: 320, height: 640 } });

  test('commission on a narrow phone in imperial units', async ({ page }) => {
    await openClientTab(page, 'Garden gate');
    await saveScrolledScreenshots(page, 'narrow-commission', [2000]);
    await pressButton(page, 'Edit estimate');
    await saveScrolledScreenshots(page, 'narrow-estimate-form', [500, 2000]);
    await pressButton(page, 'Close');
    await pressButton(page, /^Build card/);
    await saveScreenshot(page, 'narrow-build-card');
    await pressButton(page, /Alder Creek Forge/);
    await saveScrolledScreenshots(page, 'narrow-workshop-form', [2000]);
  });
});
