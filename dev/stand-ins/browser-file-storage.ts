import { createStore, del, entries, set } from 'idb-keyval';
import type { StoragePath } from '../../src/services/interfaces/file-storage';
import {
  createMemoryFileStorage,
  type FileBytes,
  type MemoryFileStorage,
} from './memory-file-storage';

/** Fails to decode, as the URI of a missing file does. */
const MISSING_FILE_URI = 'data:image/jpeg;base64,';

export async function createBrowserFileStorage(storageName: string): Promise<MemoryFileStorage> {
  const store = createStore(`${storageName}-files`, 'files');
  const files = new Map(await entries<StoragePath, FileBytes>(store));
  const objectUrls = new WeakMap<FileBytes, string>();

  function getUri(path: StoragePath): string {
    const bytes = files.get(path);
    if (!bytes) return MISSING_FILE_URI;
    const objectUrl = objectUrls.get(bytes) ?? URL.createObjectURL(new Blob([bytes]));
    objectUrls.set(bytes, objectUrl);
    return objectUrl;
  }

  return createMemoryFileStorage({
    files,
    getUri,
    getFreeBytes: async () => {
      const { quota = 0, usage = 0 } = await navigator.storage.estimate();
      return quota - usage;
    },
    readSource: async (sourceUri) => new Uint8Array(await (await fetch(sourceUri)).arrayBuffer()),
    onChange: (path, bytes) => (bytes ? set(path, bytes, store) : del(path, store)),
  });
}
