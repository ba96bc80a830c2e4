import { useProjectFilter } from '../../src/features/projects/project-filter-store';
import {
  createDeviceWithProjects,
  DAY_MS,
  exportArchive,
  importArchive,
  listFilePaths,
  listProjectNames,
  offerDocument,
  seedWorkedProject,
} from '../support/backups';
import { pressButton, pressControl, renderApp, screen } from '../support/render-app';
import { setDatabaseReadOnly } from '../support/test-device';

let device;
beforeEach(async () => {
  device = await createDeviceWithProjects('Hunter');
});

describe('export', () => {
  async function startExport() {
    await renderApp(device.services, '/settings/backup');
    await pressButton('Export a backup');
  }

  function stallArchiverAt(fraction) {
    device.services.archiver.createArchive = (_filePaths, _archivePath, { signal, onProgress }) =>
      new Promise((_, reject) => {
        onProgress(fraction);
        signal.addEventListener('abort', () => reject(new Error('Operation cancelled')));
      });
  }

  test.each([
    ['Yes, I saved it', 'Last backup 15 Jan 2027'],
    ['No', 'No backup yet'],
  ])('the answer "%s" shows "%s"', async (answer, expectedStatus) => {
    await startExport();
    await pressButton(answer);
    expect(screen.getByText(expectedStatus)).toBeOnTheScreen();
  });

  test('reports a photo whose file is missing', async () => {
    device.files.clear();
    await startExport();
    expect(screen.getByText(/leaves out 1 photo that/)).toBeOnTheScreen();
  });

  test('a failed write shows an error and opens no share sheet', async () => {
    device.onFileChange = () => Promise.reject(new Error('ENOSPC'));
    await startExport();
    expect(screen.getByText('Not exported')).toBeOnTheScreen();
    expect(device.services.shareFile).not.toHaveBeenCalled();
  });

  test('shows its progress', async () => {
    stallArchiverAt(0.4);
    await startExport();
    expect(
      screen.getByRole('progressbar', { name: 'Packing the backup' }),
    ).toHaveAccessibilityValue({ now: 40 });
  });

  test('Cancel returns without an error or a share sheet', async () => {
    stallArchiverAt(0.4);
    await startExport();
    await pressButton('Cancel');
    expect(screen.getByText('No backup yet')).toBeOnTheScreen();
    expect(screen.queryByText('Not exported')).toBeNull();
    expect(device.services.shareFile).not.toHaveBeenCalled();
  });

  test('Expo Go gets an explanation', async () => {
    await renderApp({ ...device.services, archiver: null }, '/settings/backup');
    expect(screen.getByText(/Backups need a development or store build/)).toBeOnTheScreen();
  });
});

describe('import', () => {
  let archive;
  beforeEach(async () => {
    archive = await exportArchive(device);
    await seedWorkedProject(device.services, 'Hatchet');
    device.currentTime += 3 * DAY_MS;
  });

  async function chooseFile(bytes) {
    if (bytes) offerDocument(device, bytes);
    await renderApp(device.services, '/settings/import');
    await pressButton('Choose a backup file');
  }

  test('asks with the backup’s date and both counts', async () => {
    await chooseFile(archive);
    expect(
      screen.getByText('The backup from 15 Jan 2027 at 10:00 replaces 2 pieces with 1.'),
    ).toBeOnTheScreen();
    expect(screen.getByLabelText('Photos: 2 now, 1 after')).toBeOnTheScreen();
  });

  test('leaving the question changes nothing and frees the unpacked files', async () => {
    await chooseFile(archive);
    await pressButton('Back');
    expect(await listProjectNames(device)).toEqual(['Hunter', 'Hatchet']);
    expect(listFilePaths(device, 'cache')).toEqual([]);
  });

  test('cancelling the picker shows no error', async () => {
    await chooseFile(null);
    expect(screen.getByText('Bring your journal back')).toBeOnTheScreen();
    expect(screen.queryByText('Not imported')).toBeNull();
  });

  test('a refusal names its cause', async () => {
    await chooseFile(archive.slice(0, 500));
    expect(screen.getByText(/not a zip file, or it was cut off/)).toBeOnTheScreen();
  });

  test('a failed write says that the journal is unchanged', async () => {
    await chooseFile(archive);
    await setDatabaseReadOnly(device);
    await pressButton('Replace my journal');
    expect(screen.getByText('Your journal is unchanged.')).toBeOnTheScreen();
  });

  test('a failed preference write after the commit asks for a restart', async () => {
    await chooseFile(archive);
    device.services.preferences.setItem = () => Promise.reject(new Error('ENOSPC'));
    await pressButton('Replace my journal');
    expect(screen.getByText(/restart Pritchel to finish/)).toBeOnTheScreen();
  });

  test('a second import warns that it ends the undo of the first', async () => {
    await importArchive(device, archive);
    await chooseFile(archive);
    expect(screen.getByText(/can no longer be brought back/)).toBeOnTheScreen();
  });

  describe('undo', () => {
    beforeEach(async () => {
      await importArchive(device, archive);
      await renderApp(device.services, '/settings/backup');
      await pressButton(/Undo import/);
      await pressButton('Undo import');
    });

    test('confirms with counts', () => {
      expect(
        screen.getByText('This replaces 1 piece with 2, and cannot be undone.'),
      ).toBeOnTheScreen();
    });

    test('brings the second project back', async () => {
      await pressButton('Undo import');
      await pressButton('Go to Projects');
      expect(screen.getByText('Hatchet')).toBeOnTheScreen();
    });
  });
});

describe('erase', () => {
  test('confirms with counts', async () => {
    await renderApp(device.services, '/settings/erase');
    await pressButton('Erase all');
    expect(screen.getByText(/deletes 1 piece, 1 photo and every other record/)).toBeOnTheScreen();
  });

  test('warns that the journal from before an import goes too', async () => {
    await importArchive(device, await exportArchive(device));
    await renderApp(device.services, '/settings/erase');
    expect(screen.getByText(/so is the journal from before your last import/)).toBeOnTheScreen();
  });

  test('Cancel keeps the journal', async () => {
    await renderApp(device.services, '/settings/erase');
    await pressButton('Erase all');
    await pressButton('Cancel');
    expect(await listProjectNames(device)).toEqual(['Hunter']);
  });

  test('clears the project filter', async () => {
    await renderApp(device.services);
    await pressControl('radio', /Heat treat/);
    await pressButton('Settings');
    await pressButton('Erase all');
    await pressButton('Erase all');
    await pressButton('Erase everything');
    expect(useProjectFilter.getState()).toEqual(useProjectFilter.getInitialState());
  });
});

describe('reminder', () => {
  beforeEach(async () => {
    device.currentTime += 30 * DAY_MS;
    await renderApp(device.services);
  });

  test('leads to an export, which ends it', async () => {
    await pressButton(/Back up your journal/);
    await pressButton('Export a backup');
    await pressButton('Yes, I saved it');
    await pressButton('Back');
    expect(screen.queryByText('Back up your journal')).toBeNull();
  });

  test('can be dismissed', async () => {
    await pressButton('Remind me in 30 days');
    expect(screen.queryByText('Back up your journal')).toBeNull();
  });
});
