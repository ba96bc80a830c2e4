import { eraseAll } from '../../src/services/backup/erase-all';
import { listPhotos } from '../../src/services/database/photos';
import { deleteUnreferencedPhotoFiles } from '../../src/services/photo-files';
import { addPhotos } from '../../src/services/photos';
import { startApp } from '../../src/services/startup';
import { exportArchive, importArchive } from '../support/backups';
import { seedProject } from '../support/journal-fixtures';
import {
  createJpegBytes,
  createTestDevice,
  createUnopenedDevice,
  setDatabaseReadOnly,
} from '../support/test-device';

const ORPHAN_PATH = 'document/photos/orphan.jpg';

let device;
let projectId;

beforeEach(async () => {
  device = await createTestDevice();
  projectId = await seedProject(device.services);
});

test('stores no row for a truncated JPEG', async () => {
  device.externalFiles.set('file:///library.png', Uint8Array.from([0xff, 0xd8, 0x00]));
  await addPhotos(device.services, projectId, 'library');
  expect(await listPhotos(device.services, projectId)).toEqual([]);
});

test('deletes the file when its row cannot be written', async () => {
  await setDatabaseReadOnly(device);
  await addPhotos(device.services, projectId, 'library');
  expect(device.files.size).toBe(0);
});

test('saves the remaining photos after one fails', async () => {
  device.services.photoPicker.pickFromLibrary.mockResolvedValue(['file:///a.jpg', 'file:///b.jpg']);
  device.services.encodeJpeg.mockRejectedValueOnce(new Error('Injected failure'));
  await addPhotos(device.services, projectId, 'library');
  expect(await listPhotos(device.services, projectId)).toHaveLength(1);
});

test('start-up saves the photo taken while Android destroyed the app', async () => {
  const { photoPicker } = device.services;
  await new Promise((onCameraOpened) => {
    photoPicker.takePhoto.mockImplementation(() => new Promise(() => onCameraOpened()));
    void addPhotos(device.services, projectId, 'camera');
  });
  photoPicker.getPendingPhotos.mockResolvedValue(['file:///pending.jpg']);

  await startApp(device.services);

  expect(await listPhotos(device.services, projectId)).toHaveLength(1);
});

test('start-up deletes only unreferenced photo files', async () => {
  await addPhotos(device.services, projectId, 'library');
  const referencedPaths = [...device.files.keys()];
  device.files.set(ORPHAN_PATH, createJpegBytes('orphan'));

  await startApp(device.services);

  expect([...device.files.keys()]).toEqual(referencedPaths);
});

test('a clean-up keeps a photo whose row is about to be written', async () => {
  let cleanup;
  device.onFileChange = async () => {
    cleanup ??= deleteUnreferencedPhotoFiles(device.services);
    await new Promise((resolve) => setTimeout(resolve, 0));
  };

  await addPhotos(device.services, projectId, 'library');
  await cleanup;

  expect(device.files.size).toBe(1);
});

test('start-up deletes the copies that the photo picker cached', async () => {
  device.files.set('cache/ImagePicker/original.jpg', createJpegBytes('original'));
  await startApp(device.services);
  expect(device.files.size).toBe(0);
});

describe('a photo file found next to a new database', () => {
  let newDevice;
  beforeEach(async () => {
    newDevice = await createUnopenedDevice();
    newDevice.files.set(ORPHAN_PATH, createJpegBytes('orphan'));
    await startApp(newDevice.services);
  });

  test('survives the next launch', async () => {
    await startApp(newDevice.services);
    expect(newDevice.files.has(ORPHAN_PATH)).toBe(true);
  });

  test('survives the import of an older backup', async () => {
    await importArchive(newDevice, await exportArchive(device));
    expect(newDevice.files.has(ORPHAN_PATH)).toBe(true);
  });

  test('is deleted by eraseAll', async () => {
    await eraseAll(newDevice.services);
    expect(newDevice.files.size).toBe(0);
  });
});
