import { fillFields, pressButton, pressControl, selectMenuAction, test } from '../support/browser';
import { saveScreenshot, scrollDown } from '../support/screenshots';

const LONG_NAME = 'Swedish-pattern cross-peen hammer with the octagonal charred hickory handle';

test('empty shop', async ({ page }) => {
  await page.goto('/shop');
  await saveScreenshot(page, 'shop-empty');
  for (const section of ['Inventory', 'Consumables', 'Suppliers']) {
    await pressButton(page, new RegExp(`^${section}`));
    await saveScreenshot(page, `shop-${section.toLowerCase()}-empty`);
    await pressButton(page, 'Back');
  }
});

test('first item', async ({ page }) => {
  await page.goto('/inventory/new');
  await saveScreenshot(page, 'shop-item-form');
  await pressControl(page, 'radio', 'Hammer');
  await pressButton(page, 'Save item');
  await saveScreenshot(page, 'shop-item-form-errors');
  await fillFields(page, { Name: LONG_NAME });
  await pressButton(page, 'Save item');
  await saveScreenshot(page, 'shop-item-long-name');
});

test('a bar without a length', async ({ page }) => {
  await page.goto('/inventory/new');
  await pressButton(page, 'Save item');
  await saveScreenshot(page, 'shop-bar-without-length');
  await page.goto(`${page.url()}/cuts/new`);
  await saveScreenshot(page, 'shop-nothing-to-cut');
  await page.goto('/shop');
  await saveScreenshot(page, 'shop-all-in-order');
});

test('inventory', async ({ page }) => {
  await page.goto('/shop?sample');
  await saveScreenshot(page, 'shop');
  await pressButton(page, /^Inventory/);
  await saveScreenshot(page, 'shop-inventory');
  await scrollDown(page);
  await saveScreenshot(page, 'shop-inventory-tools');
  await pressButton(page, /^Two-burner/);
  await saveScreenshot(page, 'shop-tool');
  await pressButton(page, 'Log maintenance');
  await saveScreenshot(page, 'shop-maintenance-form');
});

test('cutting a bar', async ({ page }) => {
  await page.goto('/inventory?sample&fail=write');
  await fillFields(page, { 'Search inventory': 'zzzz' });
  await saveScreenshot(page, 'shop-inventory-no-results');
  await pressButton(page, 'Show all');
  await pressButton(page, /^1084 flat bar/);
  await saveScreenshot(page, 'shop-bar');
  await pressButton(page, 'Cut a piece');
  await fillFields(page, { 'Length to cut': '1200' });
  await saveScreenshot(page, 'shop-cut-too-long');
  await fillFields(page, { Name: 'Camp knife', 'Length to cut': '220' });
  await saveScreenshot(page, 'shop-cut');
  await pressButton(page, 'Cut and start the piece');
  await scrollDown(page);
  await saveScreenshot(page, 'shop-cut-write-failure');
});

test('consumables', async ({ page }) => {
  await page.goto('/consumables?sample&deny=notifications');
  await saveScreenshot(page, 'shop-consumables');
  await pressControl(page, 'radio', /^To reorder/);
  await saveScreenshot(page, 'shop-consumables-to-reorder');
  await pressButton(page, /^Anhydrous borax/);
  await saveScreenshot(page, 'shop-consumable');
  await pressButton(page, 'Restock or recount');
  await saveScreenshot(page, 'shop-consumable-form');
  await pressButton(page, /^Supplier:/);
  await saveScreenshot(page, 'shop-supplier-picker');
});

test('suppliers', async ({ page }) => {
  await page.goto('/suppliers?sample');
  await saveScreenshot(page, 'shop-suppliers');
  await pressButton(page, /Northgate Steel/);
  await saveScreenshot(page, 'shop-supplier');
  await selectMenuAction(page, 'Edit supplier');
  await fillFields(page, { Website: 'tel:123' });
  await pressButton(page, 'Save supplier');
  await saveScreenshot(page, 'shop-supplier-form-errors');
});

test('handle materials', async ({ page }) => {
  await page.goto('/handle-materials');
  await saveScreenshot(page, 'shop-handle-materials');
  await pressControl(page, 'radio', 'Best wet grip');
  await saveScreenshot(page, 'shop-handle-materials-sorted');
});

test.describe(() => {
  test.use({ locale: 'en-US', viewport: { width: 320, height: 640 } });

  test('the shop on a narrow phone in imperial units', async ({ page }) => {
    await page.goto('/shop?sample');
    await saveScreenshot(page, 'narrow-shop');
    await pressButton(page, /^Consumables/);
    await saveScreenshot(page, 'narrow-shop-consumables');
    await pressButton(page, /^Ceramic belts, 120/);
    await saveScreenshot(page, 'narrow-shop-consumable');
    await page.goto('/handle-materials');
    await saveScreenshot(page, 'narrow-shop-handle-materials');
  });

  test('bar stock on a narrow phone in imperial units', async ({ page }) => {
    await page.goto('/inventory?sample');
    await saveScreenshot(page, 'narrow-shop-inventory');
    await pressButton(page, /^1084 flat bar/);
    await saveScreenshot(page, 'narrow-shop-bar');
    await pressButton(page, 'Cut a piece');
    await fillFields(page, { 'Length to cut': '8 1/2' });
    await saveScreenshot(page, 'narrow-shop-cut');
  });
});
