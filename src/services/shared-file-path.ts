import { createFileName } from '../domain/documents/file-name';
import { SHARED_FILES_DIRECTORY, type StoragePath } from './interfaces/file-storage';
import type { Services } from './services';

/** Each file gets its own directory, since a receiver may still be reading one of the same name. */
export function createSharedFilePath(
  { generateId }: Services,
  title: string,
  extension: string,
): StoragePath {
  return `${SHARED_FILES_DIRECTORY}/${generateId()}/${createFileName(title, extension)}`;
}
