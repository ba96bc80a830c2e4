import { fillFields, pressButton, pressControl, selectMenuAction, test } from '../support/browser';
import { saveScreenshot, scrollDown } from '../support/screenshots';

const LONG_NAME = 'Pattern-welded Viking broad seax with a bog oak and reindeer antler handle';

async function saveTabScreenshots(page, prefix) {
  for (const tab of ['Stages', 'Sessions', 'Shape', 'Photos', 'Client']) {
    await pressControl(page, 'tab', tab);
    await saveScreenshot(page, `${prefix}-${tab.toLowerCase()}`);
  }
}

test('first project', async ({ page }) => {
  await page.goto('/');
  await saveScreenshot(page, 'projects-empty');
  await pressButton(page, 'Create a piece');
  await saveScreenshot(page, 'project-form');
  await pressButton(page, /^Steel/);
  await saveScreenshot(page, 'project-form-steel-picker');
  await fillFields(page, { 'Search, or type your own': '1085' });
  await saveScreenshot(page, 'project-form-steel-free-text');
  await pressButton(page, 'Dismiss');
  await fillFields(page, {
    'Target length': '1,500',
    'Target width': '16/8',
    'Target thickness': '1/4"',
  });
  await pressButton(page, 'Save piece');
  await saveScreenshot(page, 'project-form-errors');
  await pressButton(page, 'Close');
  await saveScreenshot(page, 'project-form-discard');
  await pressButton(page, 'Keep editing');
  await fillFields(page, {
    Name: LONG_NAME,
    'Target length': '',
    'Target width': '',
    'Target thickness': '',
  });
  await pressButton(page, 'Save piece');
  await saveTabScreenshots(page, 'project-empty');
});

test('project list', async ({ page }) => {
  await page.goto('/?sample');
  await saveScreenshot(page, 'projects');
  await fillFields(page, { 'Search pieces': 'gyotu' });
  await saveScreenshot(page, 'projects-fuzzy');
  await fillFields(page, { 'Search pieces': 'zzzz' });
  await saveScreenshot(page, 'projects-no-results');
});

test('hundreds of projects', async ({ page }) => {
  await page.goto('/?sample=500');
  await saveScreenshot(page, 'projects-500');
});

test('project detail', async ({ page }) => {
  await page.goto('/?sample');
  await pressButton(page, /Drop-point hunter/);
  await saveTabScreenshots(page, 'project');
  await pressControl(page, 'tab', 'Sessions');
  await pressButton(page, /Drew the tip/);
  await saveScreenshot(page, 'session-form');
  await pressButton(page, 'Close');
  await pressButton(page, 'More actions');
  await saveScreenshot(page, 'project-menu');
  await pressButton(page, 'Delete piece');
  await saveScreenshot(page, 'project-delete');
});

test('failed project write', async ({ page }) => {
  await page.goto('/?sample&fail=write');
  await pressButton(page, /Garden gate/);
  await pressControl(page, 'tab', 'Client');
  await saveScreenshot(page, 'project-estimate');
  await selectMenuAction(page, 'Edit piece');
  await pressButton(page, 'Save piece');
  await scrollDown(page, 1000);
  await saveScreenshot(page, 'project-form-write-failure');
});

test('photos', async ({ page }) => {
  await page.goto('/?sample&deny=camera&fail=photo');
  await fillFields(page, { 'Search pieces': 'petty' });
  await pressButton(page, /Petty/);
  await pressControl(page, 'tab', 'Photos');
  await saveScreenshot(page, 'photos');
  await pressButton(page, 'Take photo');
  await saveScreenshot(page, 'photos-camera-denied');
  const chooserPromise = page.waitForEvent('filechooser');
  await pressButton(page, 'From library');
  await (await chooserPromise).setFiles('assets/icon.png');
  await saveScreenshot(page, 'photos-not-saved');
  await pressButton(page, /Last heat/);
  await saveScreenshot(page, 'photo-viewer');
});

test.describe(() => {
  test.use({ locale: 'en-US', viewport: { width: 320, height: 640 } });

  test('projects on a narrow phone in imperial units', async ({ page }) => {
    await page.goto('/?sample');
    await saveScreenshot(page, 'narrow-projects');
    await pressButton(page, /Drop-point hunter/);
    await saveScreenshot(page, 'narrow-project-stages');
    await pressControl(page, 'tab', 'Shape');
    await saveScreenshot(page, 'narrow-project-shape');
    await selectMenuAction(page, 'Edit piece');
    await saveScreenshot(page, 'narrow-project-form');
  });
});
