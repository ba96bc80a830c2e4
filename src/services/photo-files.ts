import { Mutex } from 'async-mutex';
import { z } from 'zod';
import { getStoredPhotoSize } from '../domain/projects/photo';
import { listUndoPhotoFileNames } from './database/backup-state';
import { listPhotoFileNames } from './database/photos';
import type { StoragePath } from './interfaces/file-storage';
import { type Preference, readPreference, writePreference } from './preferences';
import { listRetainedPhotoFileNames, retainPhotoFiles } from './retained-photos';
import type { Services } from './services';

export const PHOTO_DIRECTORY = 'document/photos';
const JPEG_END_MARKER = [0xff, 0xd9];
const CLEANUP_INTERVAL_MS = 7 * 24 * 60 * 60 * 1000;
const LAST_CLEANUP_TIME: Preference<number> = { key: 'lastPhotoCleanupTime', schema: z.number() };

/** Held from the write of a photo's file to that of its row, so that no clean-up runs in between. */
export const photoFileMutex = new Mutex();

export function getPhotoPath(fileName: string): StoragePath {
  return `${PHOTO_DIRECTORY}/${fileName}`;
}

export function generatePhotoFileName({ generateId }: Services): string {
  return `${generateId()}.jpg`;
}

/** Re-encodes the image at `sourceUri` into the photo directory and returns its file name. */
export async function storePhotoFile(services: Services, sourceUri: string): Promise<string> {
  const { fileStorage } = services;
  const fileName = generatePhotoFileName(services);
  const path = getPhotoPath(fileName);
  await fileStorage.importFile(await services.encodeJpeg(sourceUri, getStoredPhotoSize), path);

  // Android's encoder reports success even when the disk fills up part-way.
  const lastBytes = await fileStorage.readLastBytes(path, JPEG_END_MARKER.length);
  if (!JPEG_END_MARKER.every((byte, index) => byte === lastBytes[index])) {
    await fileStorage.deleteFile(path);
    throw new Error(`JPEG end marker is missing: path=${path}`);
  }
  return fileName;
}

/** Call after the rows are deleted. Never rejects: the start-up clean-up retries what is left. */
export async function deletePhotoFiles(
  { fileStorage }: Services,
  fileNames: string[],
): Promise<void> {
  await Promise.allSettled(
    fileNames.map((fileName) => fileStorage.deleteFile(getPhotoPath(fileName))),
  );
}

/** Call it for a new database: any existing file then belongs to a lost one. */
export async function retainExistingPhotoFiles(services: Services): Promise<void> {
  await retainPhotoFiles(services, await services.fileStorage.listFileNames(PHOTO_DIRECTORY));
}

/** Keeps the files of the journal and of "Undo import", and the retained ones. */
export function deleteUnreferencedPhotoFiles(services: Services): Promise<void> {
  return photoFileMutex.runExclusive(async () =>
    deletePhotoFiles(services, await listUnreferencedFileNames(services)),
  );
}

async function listUnreferencedFileNames(services: Services): Promise<string[]> {
  const storedNames = await services.fileStorage.listFileNames(PHOTO_DIRECTORY);
  const referencedNames = new Set([
    ...(await listPhotoFileNames(services)),
    ...(await listUndoPhotoFileNames(services)),
    ...(await listRetainedPhotoFileNames(services)),
  ]);
  return storedNames.filter((fileName) => !referencedNames.has(fileName));
}

/** Deletes the files that an interrupted write left. Runs weekly: it lists every photo. */
export async function runWeeklyPhotoCleanup(services: Services): Promise<void> {
  const currentTime = services.getCurrentTime();
  const lastCleanupTime = (await readPreference(services.preferences, LAST_CLEANUP_TIME)) ?? 0;
  if (Math.abs(currentTime - lastCleanupTime) < CLEANUP_INTERVAL_MS) return;

  await deleteUnreferencedPhotoFiles(services);
  await writePreference(services.preferences, LAST_CLEANUP_TIME, currentTime);
}
