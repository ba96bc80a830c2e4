import { expect, getVisibleText, pressButton, test } from '../support/browser';
import { chooseBackupFile, downloadBackup } from '../support/browser-backups';

/** Returns the Projects tab's filters, with their counts, once its first photo has decoded. */
async function readProjectsTab(page) {
  const photo = page.locator('img[src^="blob:"]').first();
  await expect.poll(() => photo.evaluate(({ naturalWidth }) => naturalWidth)).toBeGreaterThan(0);
  return page.getByRole('radio').allInnerTexts();
}

test('export, erase all and import restores the sample workshop', async ({ page }) => {
  await page.goto('/?sample');
  const expectedFilters = await readProjectsTab(page);

  await pressButton(page, 'Settings');
  await pressButton(page, 'Erase all');
  const archivePath = await downloadBackup(page, 'Export a backup first');
  await pressButton(page, 'Yes, I saved it');
  await getVisibleText(page, 'No record has changed since then.').waitFor();
  await pressButton(page, 'Erase all');
  await pressButton(page, 'Erase everything');
  await pressButton(page, 'Go to Projects');
  await expect(getVisibleText(page, 'No pieces yet')).toBeVisible();

  await pressButton(page, 'Settings');
  await pressButton(page, /Backup and restore/);
  await pressButton(page, /Import a backup/);
  await chooseBackupFile(page, archivePath);
  await pressButton(page, 'Replace my journal');
  await pressButton(page, 'Go to Projects');
  await readProjectsTab(page);
  await page.reload();

  expect(await readProjectsTab(page)).toEqual(expectedFilters);
});
