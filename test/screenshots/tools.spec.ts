import { fillFields, pressButton, pressControl, test } from '../support/browser';
import { saveScreenshot, scrollDown } from '../support/screenshots';

const TOOLS = [
  'heat-colours',
  'temper-colours',
  'steel-mass',
  'stock-removal',
  'starting-stock',
  'forge-weld',
  'damascus',
  'bevel',
  'edge-angles',
  'fuel',
  'quench',
  'rings-and-scrolls',
  'bar-spacing',
];

async function selectSteel(page, rowLabel, grade) {
  await pressButton(page, new RegExp(`^${rowLabel}`));
  await fillFields(page, { 'Search steels': grade });
  await pressButton(page, new RegExp(`^${grade}`));
}

async function saveEveryTool(page, prefix) {
  await page.goto('/tools');
  await saveScreenshot(page, prefix);
  for (const tool of TOOLS) {
    await page.goto(`/tools/${tool}`);
    await saveScreenshot(page, `${prefix}-${tool}`);
  }
}

test('every tool as it opens', async ({ page }) => {
  await saveEveryTool(page, 'tools');
});

test('heat colours of a stainless steel', async ({ page }) => {
  await page.goto('/tools/heat-colours?steelId=magnacut');
  await saveScreenshot(page, 'tools-heat-colours-stainless');
  await scrollDown(page);
  await saveScreenshot(page, 'tools-heat-colours-table');
});

test('bevel grinds', async ({ page }) => {
  await page.goto('/tools/bevel');
  for (const grind of ['Full flat', 'Convex', 'Hollow']) {
    await pressControl(page, 'radio', grind);
    await saveScreenshot(page, `tools-bevel-${grind.toLowerCase().replace(' ', '-')}`);
  }
  await fillFields(page, { 'Wheel diameter': '50' });
  await scrollDown(page);
  await saveScreenshot(page, 'tools-bevel-error');
});

test('bar shapes and field errors', async ({ page }) => {
  await page.goto('/tools/steel-mass');
  await fillFields(page, { 'Bar length': '', 'Bar width': '0' });
  await saveScreenshot(page, 'tools-steel-mass-errors');
  await page.goto('/tools/starting-stock');
  await pressControl(page, 'radio', 'Point');
  await pressControl(page, 'radio', 'Square');
  await saveScreenshot(page, 'tools-starting-stock-point');
  await page.goto('/tools/stock-removal');
  await pressControl(page, 'radio', 'By size');
  await saveScreenshot(page, 'tools-stock-removal-sizes');
  await page.goto('/tools/rings-and-scrolls');
  await pressControl(page, 'radio', 'Scroll');
  await saveScreenshot(page, 'tools-scroll');
});

test('difficult and impossible welds', async ({ page }) => {
  await page.goto('/tools/forge-weld');
  await selectSteel(page, 'Second steel', '1018');
  await saveScreenshot(page, 'tools-forge-weld-difficult');
  await selectSteel(page, 'Second steel', 'AEB-L');
  await saveScreenshot(page, 'tools-forge-weld-impossible');
});

test('saved fuel rate', async ({ page }) => {
  await page.goto('/tools/fuel?sample');
  await saveScreenshot(page, 'tools-fuel-saved');
  await pressControl(page, 'radio', 'By the bottle');
  await saveScreenshot(page, 'tools-fuel-bottle');
});

test('tables under the inputs', async ({ page }) => {
  for (const tool of ['quench', 'bar-spacing', 'damascus']) {
    await page.goto(`/tools/${tool}`);
    await page.getByRole('status').waitFor();
    await scrollDown(page);
    await saveScreenshot(page, `tools-${tool}-table`);
  }
});

test.describe(() => {
  test.use({ locale: 'en-US', viewport: { width: 320, height: 640 } });

  test('every tool on a narrow phone in imperial units', async ({ page }) => {
    await saveEveryTool(page, 'tools-narrow');
  });

  test('a two-digit bevel angle on a narrow phone', async ({ page }) => {
    await page.goto('/tools/bevel');
    await fillFields(page, { 'Spine thickness': '1/4', 'Bevel width': '5/16' });
    await scrollDown(page, -650);
    await saveScreenshot(page, 'tools-narrow-bevel-steep');
  });
});
