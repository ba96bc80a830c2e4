import { expect, fillFields, pressButton, pressControl, test } from '../support/browser';
import { saveScreenshot, scrollDown } from '../support/screenshots';

test('glossary', async ({ page }) => {
  await page.goto('/glossary');
  await saveScreenshot(page, 'glossary');
  await pressButton(page, 'Go to letter');
  await saveScreenshot(page, 'glossary-letters');
  await pressButton(page, 'S');
  await saveScreenshot(page, 'glossary-letter-s');
  await expect.soft(page.getByRole('heading', { name: 'S', exact: true })).toBeInViewport();
  await fillFields(page, { 'Search terms': 'temper' });
  await saveScreenshot(page, 'glossary-search');
  await pressButton(page, /^Tempering/);
  await saveScreenshot(page, 'glossary-term');
  await pressButton(page, 'Dismiss');
  await fillFields(page, { 'Search terms': 'martinsite' });
  await saveScreenshot(page, 'glossary-suggestions');
  await pressControl(page, 'radio', 'Forging');
  await saveScreenshot(page, 'glossary-no-results');
});

test('daily tip', async ({ page }) => {
  await page.goto('/daily-tip');
  await saveScreenshot(page, 'daily-tip-first');
  await page.goto('/academy?sample');
  await saveScreenshot(page, 'daily-tip-card');
  await pressButton(page, /Today’s tip/);
  await saveScreenshot(page, 'daily-tip');
});

test('safety', async ({ page }) => {
  await page.goto('/safety');
  await saveScreenshot(page, 'safety');
  await pressButton(page, /^Quench oil fires/);
  await saveScreenshot(page, 'safety-hazard');
  await scrollDown(page);
  await saveScreenshot(page, 'safety-hazard-end');
  await page.goto('/safety/emergency');
  await saveScreenshot(page, 'safety-emergency');
  await pressButton(page, 'Someone is burnt');
  await saveScreenshot(page, 'safety-emergency-steps');
});

test('troubleshooting', async ({ page }) => {
  await page.goto('/troubleshooting');
  await saveScreenshot(page, 'troubleshooting');
  await scrollDown(page);
  await saveScreenshot(page, 'troubleshooting-end');
  await pressButton(page, /^The file bites/);
  await saveScreenshot(page, 'troubleshooting-symptom');
  await scrollDown(page);
  await saveScreenshot(page, 'troubleshooting-causes');
});

test.describe('320 wide, in imperial units', () => {
  test.use({ viewport: { width: 320, height: 640 }, locale: 'en-US' });

  for (const [name, url] of Object.entries({
    'glossary-narrow': '/glossary',
    'daily-tip-narrow': '/daily-tip',
    'safety-hazard-narrow': '/safety/coated-steel',
    'troubleshooting-narrow': '/troubleshooting',
    'troubleshooting-symptom-narrow': '/troubleshooting/weld-opened',
  })) {
    test(name, async ({ page }) => {
      await page.goto(url);
      await saveScreenshot(page, name);
    });
  }
});
