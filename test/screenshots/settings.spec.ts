import { addDays } from 'date-fns/addDays';
import { fillFields, pressButton, pressControl, test } from '../support/browser';
import { chooseBackupFile, downloadBackup } from '../support/browser-backups';
import { saveScreenshot, scrollDown } from '../support/screenshots';

for (const [suffix, viewport] of Object.entries({
  '': { width: 390, height: 844 },
  '-narrow': { width: 320, height: 568 },
})) {
  test.describe(`${viewport.width} wide`, () => {
    test.use({ viewport });

    test('settings', async ({ page }) => {
      await page.goto('/settings?sample&deny=notifications');
      await saveScreenshot(page, `settings${suffix}`);
      await pressControl(page, 'switch', /Daily tip/);
      await scrollDown(page, 2000);
      await saveScreenshot(page, `settings-notifications-denied${suffix}`);
      await pressButton(page, /About Pritchel/);
      await saveScreenshot(page, `settings-about${suffix}`);
    });

    test('reminder', async ({ page }) => {
      await page.goto('/projects/new');
      await fillFields(page, { Name: 'Hunter' });
      await pressButton(page, 'Save piece');
      await page.getByText('Drawing out').waitFor();
      await page.clock.setSystemTime(addDays(Date.now(), 30));
      await page.goto('/');
      await page.getByText('Back up your journal').waitFor();
      await saveScreenshot(page, `backup-reminder${suffix}`);
    });

    test('export, erase, import and undo', async ({ page }) => {
      await page.goto('/settings?sample');
      await pressButton(page, /Backup and restore/);
      await saveScreenshot(page, `backup${suffix}`);
      const archivePath = await downloadBackup(page);
      await saveScreenshot(page, `backup-save-question${suffix}`);
      await pressButton(page, 'Yes, I saved it');

      await pressButton(page, /Import a backup/);
      await saveScreenshot(page, `backup-import${suffix}`);
      await chooseBackupFile(page, 'assets/icon.png');
      await saveScreenshot(page, `backup-import-refused${suffix}`);
      await chooseBackupFile(page, archivePath);
      await saveScreenshot(page, `backup-import-review${suffix}`);
      await pressButton(page, 'Replace my journal');
      await page.getByText('Backup imported').waitFor();
      await saveScreenshot(page, `backup-import-done${suffix}`);

      await pressButton(page, 'Back');
      await saveScreenshot(page, `backup-current${suffix}`);
      await pressButton(page, /Undo import/);
      await saveScreenshot(page, `backup-undo${suffix}`);

      await page.goto('/settings/erase');
      await saveScreenshot(page, `backup-erase${suffix}`);
      await pressButton(page, 'Erase all');
      await saveScreenshot(page, `backup-erase-question${suffix}`);
    });
  });
}

for (const [name, url] of Object.entries({
  'backup-expo-go': '/settings/backup?fail=zip',
  'backup-read-failure': '/settings/backup?fail=read',
  'settings-sources': '/settings/sources',
})) {
  test(name, async ({ page }) => {
    await page.goto(url);
    await saveScreenshot(page, name);
  });
}

test('currency symbol', async ({ page }) => {
  await page.goto('/settings');
  await pressButton(page, /Currency symbol/);
  await saveScreenshot(page, 'settings-currency');
});

test('licences', async ({ page }) => {
  await page.goto('/settings/licences');
  await saveScreenshot(page, 'settings-licences');
  await pressButton(page, 'Read the licence');
  await saveScreenshot(page, 'settings-licence-text');
});

test('export progress', async ({ page }) => {
  await page.goto('/settings/backup?sample=20');
  await page.getByText('Other records').waitFor();
  // The export waits on a timer after every 25 of the 100 photos. Dropping one halts it.
  await page.evaluate(() => {
    const { setTimeout } = window;
    window.setTimeout = (callback, delayMs) => {
      if (delayMs !== 0 || !document.body.innerText.includes('25 %'))
        return setTimeout(callback, delayMs || 200);
      window.setTimeout = setTimeout;
    };
  });
  await pressButton(page, 'Export a backup');
  await page.getByRole('progressbar').getByText('50 %').waitFor();
  await saveScreenshot(page, 'backup-progress');
});
