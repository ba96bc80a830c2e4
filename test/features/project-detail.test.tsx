import { listPhotos } from '../../src/services/database/photos';
import { findProject } from '../../src/services/database/projects';
import { addPhotos } from '../../src/services/photos';
import { seedForgingSession, seedProject } from '../support/journal-fixtures';
import {
  fillFields,
  pressButton,
  pressControl,
  renderApp,
  screen,
  selectMenuAction,
} from '../support/render-app';
import { createTestDevice, setDatabaseReadOnly } from '../support/test-device';

let device;
let projectId;

beforeEach(async () => {
  device = await createTestDevice();
  projectId = await seedProject(device.services);
});

async function openTab(tabName) {
  await renderApp(device.services, `/projects/${projectId}`);
  await pressControl('tab', tabName);
}

describe('stages', () => {
  const listStageTitles = () =>
    screen.getAllByRole('checkbox').map(({ props }) => props.accessibilityLabel);

  beforeEach(() => openTab('Stages'));

  test('ticking the final stage marks the project done', async () => {
    await pressControl('checkbox', 'Final finish');
    expect(screen.getByText('Done')).toBeOnTheScreen();
  });

  test('a failed tick is reported', async () => {
    await setDatabaseReadOnly(device);
    await pressControl('checkbox', 'Profiling');
    expect(screen.getByText('Not saved')).toBeOnTheScreen();
  });

  test('a stage moves without dragging', async () => {
    await pressButton('Move or edit Profiling');
    await pressButton('Move up');
    expect(listStageTitles().slice(0, 2)).toEqual(['Profiling', 'Drawing out']);
  });

  test('a new stage goes before the final one', async () => {
    await pressButton('Add stage');
    await fillFields({ 'Stage name': 'Sheath' });
    await pressButton('Save');
    expect(listStageTitles().slice(-2)).toEqual(['Sheath', 'Final finish']);
  });

  test('a stage can be renamed', async () => {
    await pressButton('Move or edit Handle');
    await pressButton('Rename');
    await fillFields({ 'Stage name': 'Cord wrap' });
    await pressButton('Save');
    expect(listStageTitles()).toContain('Cord wrap');
  });

  test('a stage can be deleted', async () => {
    await pressButton('Move or edit Handle');
    await pressButton('Delete stage');
    await pressButton('Delete');
    expect(listStageTitles()).not.toContain('Handle');
  });

  test('a resumed project gets its derived status back', async () => {
    await pressControl('checkbox', 'Grinding');
    await selectMenuAction('Abandon piece');
    await selectMenuAction('Resume piece');
    expect(screen.getByText('Finishing')).toBeOnTheScreen();
  });
});

describe('a session', () => {
  beforeEach(async () => {
    await seedForgingSession(device.services, projectId, { note: 'Drew the tip' });
    await openTab('Sessions');
    await pressButton(/Drew the tip/);
  });

  test('can be edited', async () => {
    await fillFields({ 'Resulting length': '181,5' });
    await pressButton('Save session');
    expect(screen.getByText(/181.5 mm long/)).toBeOnTheScreen();
  });

  test('can be deleted', async () => {
    await pressButton('Delete session');
    await pressButton('Delete');
    expect(screen.getByText('No sessions yet')).toBeOnTheScreen();
  });

  test('refuses zero heats', async () => {
    await fillFields({ Heats: '0' });
    await pressButton('Save session');
    expect(screen.getByText('Must be at least 1.')).toBeOnTheScreen();
  });
});

describe('photos', () => {
  beforeEach(() => addPhotos(device.services, projectId, 'library'));

  test('a full disk shows "Photo not saved"', async () => {
    await openTab('Photos');
    device.onFileChange = () => Promise.reject(new Error('ENOSPC'));
    await pressButton('Take photo');
    expect(screen.getByText('Photo not saved')).toBeOnTheScreen();
  });

  test('a photo follows the document directory when it moves', async () => {
    device.containerUri = 'file:///container-b';
    await openTab('Photos');
    expect(screen.getByLabelText('Photo').props.source[0].uri).toMatch(
      'file:///container-b/document/photos/',
    );
  });

  test('a caption shows in the grid', async () => {
    await openTab('Photos');
    await pressButton(/Open photo/);
    await pressButton('Add caption');
    await fillFields({ Caption: 'After the quench' });
    await pressButton('Save');
    await pressButton('Back');
    expect(screen.getByText('Today · After the quench')).toBeOnTheScreen();
  });

  test('a chosen cover outranks a newer photo', async () => {
    const [chosenPhoto] = await listPhotos(device.services, projectId);
    device.currentTime += 1000;
    await addPhotos(device.services, projectId, 'camera');
    await renderApp(device.services, `/projects/${projectId}/photos/${chosenPhoto.id}`);
    await pressButton('Use as cover');
    expect(await findProject(device.services, projectId)).toMatchObject({
      coverFileName: chosenPhoto.fileName,
    });
  });

  test('deleting a photo deletes its file', async () => {
    await openTab('Photos');
    await pressButton(/Open photo/);
    await pressButton('Delete photo');
    await pressButton('Delete');
    expect(device.files.size).toBe(0);
  });
});
