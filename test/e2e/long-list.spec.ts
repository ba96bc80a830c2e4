import { PAGE_SIZE } from '../../src/services/database/paging';
import { expect, getVisibleText, pressButton, pressControl, test } from '../support/browser';

test.beforeEach(async ({ page }) => {
  await page.goto('/?sample=100');
  await pressButton(page, /stages done/);
  await pressControl(page, 'tab', 'Shape');
  await getVisibleText(page, 'Target 205').waitFor();
});

test('a list under another screen loads no further page', async ({ page }) => {
  expect(await page.getByLabel(/stages done/).count()).toBeLessThanOrEqual(PAGE_SIZE);
});

test('a list pages to its end after the screen above it closes', async ({ page }) => {
  await pressButton(page, 'Back');
  await getVisibleText(page, 'No. 99').hover();

  await expect(async () => {
    await page.mouse.wheel(0, 5000);
    await expect(getVisibleText(page, 'No. 1')).toBeVisible({ timeout: 200 });
  }).toPass({ timeout: 20_000 });
});
