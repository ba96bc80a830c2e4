import { z } from 'zod';
import type { Services } from './services';

/** Lists the photo files of a lost database. They are all that is left of it, so no clean-up deletes them. */
const LIST_PATH = 'document/retained-photos.json';

export async function retainPhotoFiles(
  { fileStorage }: Services,
  fileNames: string[],
): Promise<void> {
  if (fileNames.length > 0) await fileStorage.writeText(LIST_PATH, JSON.stringify(fileNames));
}

export async function listRetainedPhotoFileNames({ fileStorage }: Services): Promise<string[]> {
  if ((await fileStorage.findDigest(LIST_PATH)) === null) return [];
  return z.array(z.string()).parse(JSON.parse(await fileStorage.readText(LIST_PATH)));
}

export function releaseRetainedPhotoFiles({ fileStorage }: Services): Promise<void> {
  return fileStorage.deleteFile(LIST_PATH);
}
