import { z } from 'zod';
import { deletePhotoRow, insertPhotoRow } from './database/photos';
import { deletePhotoFiles, photoFileMutex, storePhotoFile } from './photo-files';
import { type Preference, readPreference, writePreference } from './preferences';
import type { Services } from './services';

export type PhotoSource = 'camera' | 'library';
export type AddPhotosResult = { isCameraDenied: boolean; failedCount: number };

const PICKER_PROJECT_ID: Preference<string> = { key: 'photoPickerProjectId', schema: z.string() };

export async function addPhotos(
  services: Services,
  projectId: string,
  source: PhotoSource,
): Promise<AddPhotosResult> {
  const { photoPicker, preferences } = services;
  if (source === 'camera' && !(await photoPicker.requestCameraPermission())) {
    return { isCameraDenied: true, failedCount: 0 };
  }
  // Android can destroy the app while the picker is open; recoverPendingPhotos then needs the project.
  await writePreference(preferences, PICKER_PROJECT_ID, projectId);
  const sourceUris = await (source === 'camera'
    ? photoPicker.takePhoto()
    : photoPicker.pickFromLibrary());
  return {
    isCameraDenied: false,
    failedCount: await savePickedPhotos(services, projectId, sourceUris),
  };
}

export async function recoverPendingPhotos(services: Services): Promise<void> {
  const projectId = await readPreference(services.preferences, PICKER_PROJECT_ID);
  if (projectId === null) return;
  await savePickedPhotos(services, projectId, await services.photoPicker.getPendingPhotos());
}

export async function deletePhoto(services: Services, photoId: string): Promise<void> {
  await deletePhotoFiles(services, await deletePhotoRow(services, photoId));
}

/** Saves one photo at a time, to bound memory, and returns how many failed. */
async function savePickedPhotos(
  services: Services,
  projectId: string,
  sourceUris: string[],
): Promise<number> {
  let failedCount = 0;
  for (const sourceUri of sourceUris) {
    try {
      await photoFileMutex.runExclusive(() => savePhoto(services, projectId, sourceUri));
    } catch {
      failedCount += 1;
    }
  }
  await writePreference(services.preferences, PICKER_PROJECT_ID, null);
  return failedCount;
}

async function savePhoto(services: Services, projectId: string, sourceUri: string): Promise<void> {
  const fileName = await storePhotoFile(services, sourceUri);
  try {
    await insertPhotoRow(services, projectId, fileName);
  } catch (error) {
    await deletePhotoFiles(services, [fileName]);
    throw error;
  }
}
