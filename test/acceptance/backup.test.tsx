import { updateSettings } from '../../src/services/settings';
import { createDeviceWithProjects, offerDocument, readJournal } from '../support/backups';
import { pressButton, renderApp, screen } from '../support/render-app';

test('check 12: export, erase all and import restores the data', async () => {
  const device = await createDeviceWithProjects('Hunter', 'Hatchet');
  await updateSettings(device.services, { unitSystem: 'imperial' });
  const expectedJournal = await readJournal(device);
  device.services.shareFile.mockImplementation(async (path) =>
    offerDocument(device, device.files.get(path)),
  );
  await renderApp(device.services);

  await pressButton('Settings');
  await pressButton('Erase all');
  await pressButton('Export a backup first');
  await pressButton('Yes, I saved it');
  await pressButton('Erase all');
  await pressButton('Erase everything');
  await pressButton('Go to Projects');
  expect(screen.getByText('No pieces yet')).toBeOnTheScreen();

  await pressButton('Settings');
  await pressButton(/Backup and restore/);
  await pressButton(/Import a backup/);
  await pressButton('Choose a backup file');
  await pressButton('Replace my journal');
  await pressButton('Go to Projects');

  expect(screen.getByText('Hatchet')).toBeOnTheScreen();
  expect(await readJournal(device)).toEqual(expectedJournal);
});
