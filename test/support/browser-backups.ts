import { pressButton } from './browser';

/** Returns the path of the downloaded archive. */
export async function downloadBackup(page, buttonLabel = 'Export a backup') {
  const downloadPromise = page.waitForEvent('download');
  await pressButton(page, buttonLabel);
  return (await downloadPromise).path();
}

export async function chooseBackupFile(page, filePath) {
  const chooserPromise = page.waitForEvent('filechooser');
  await pressButton(page, 'Choose a backup file');
  await (await chooserPromise).setFiles(filePath);
}
