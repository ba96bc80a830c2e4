import {
  expect,
  fillFields,
  getVisibleText,
  pressButton,
  pressControl,
  selectMenuAction,
  test,
} from '../support/browser';

/** An APP1 segment whose only tag is Orientation = 6: turn the image a quarter clockwise. */
const EXIF_ROTATION = Buffer.from(
  'ffe100224578696600004d4d002a00000008000101120003000000010006000000000000',
  'hex',
);

async function createProject(page) {
  await page.goto('/');
  await pressButton(page, 'Create a piece');
  await fillFields(page, {
    Name: 'Hunter',
    'Target length': '200',
    'Target width': '35',
    'Target thickness': '4',
  });
  await pressButton(page, 'Steel: Choose');
  await fillFields(page, { 'Search, or type your own': '1084' });
  await pressButton(page, /^1084/);
  await pressButton(page, 'Save piece');
}

async function createPortraitJpeg(page) {
  const dataUrl = await page.evaluate(() =>
    Object.assign(document.createElement('canvas'), { width: 4000, height: 3000 }).toDataURL(
      'image/jpeg',
    ),
  );
  const bytes = Buffer.from(dataUrl.split(',')[1], 'base64');
  return Buffer.concat([bytes.subarray(0, 2), EXIF_ROTATION, bytes.subarray(2)]);
}

test('a forged and hardened piece is all there after a reload', async ({ page }) => {
  await createProject(page);
  await pressButton(page, 'Log session');
  await fillFields(page, { Heats: '12', 'Resulting thickness': '5' });
  await pressButton(page, 'Save session');
  await pressButton(page, 'Record a heat treatment');
  await pressButton(page, 'Load schedule');
  await pressButton(page, 'Add HRC reading');
  await fillFields(page, { 'Reading 1 hardness': '61' });
  await pressButton(page, 'Save heat treatment');
  await getVisibleText(page, 'Hardened').waitFor();

  await page.reload();

  await expect(getVisibleText(page, 'Hardened')).toBeVisible();
  await selectMenuAction(page, 'Open the piece');
  await expect(page.getByRole('button', { name: /12 Heats.*61 HRC/ })).toBeVisible();
});

test('a 4000 × 3000 photo that EXIF marks as portrait is stored as 1200 × 1600', async ({
  page,
}) => {
  await createProject(page);
  await pressControl(page, 'tab', 'Photos');
  const buffer = await createPortraitJpeg(page);

  const chooserPromise = page.waitForEvent('filechooser');
  await pressButton(page, 'From library');
  await (await chooserPromise).setFiles({ name: 'blade.jpg', mimeType: 'image/jpeg', buffer });

  const image = page.getByRole('button', { name: /Open photo/ }).locator('img');
  await expect
    .poll(() => image.evaluate(({ naturalWidth, naturalHeight }) => [naturalWidth, naturalHeight]))
    .toEqual([1200, 1600]);
});

test('dragging a stage by its handle reorders the list', async ({ page }) => {
  await createProject(page);
  const handle = page.getByRole('button', { name: 'Move or edit Drawing out' });
  await handle.hover();
  const { x, y } = await handle.boundingBox();

  await page.mouse.down();
  await page.waitForTimeout(800);
  await page.mouse.move(x + 24, y + 150, { steps: 20 });
  await page.mouse.up();

  await expect(page.getByRole('checkbox').first()).toHaveAccessibleName('Profiling');
});
