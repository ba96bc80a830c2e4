import { strFromU8 } from 'fflate';
import { md5 } from 'js-md5';
import type { FileStorage, StoragePath } from '../../src/services/interfaces/file-storage';

export type FileBytes = Uint8Array<ArrayBuffer>;

type MemoryFileStorageOptions = {
  files: Map<StoragePath, FileBytes>;
  getUri: FileStorage['getUri'];
  getFreeBytes: FileStorage['getFreeBytes'];
  readSource: (sourceUri: string) => Promise<FileBytes>;
  /** `bytes` is null for a deleted file. A rejection fails the operation before it changes `files`. */
  onChange: (path: StoragePath, bytes: FileBytes | null) => Promise<void>;
};

export type MemoryFileStorage = FileStorage & {
  readBytes: (path: StoragePath) => FileBytes;
  writeBytes: (path: StoragePath, bytes: FileBytes) => Promise<void>;
};

export function createMemoryFileStorage({
  files,
  getUri,
  getFreeBytes,
  readSource,
  onChange,
}: MemoryFileStorageOptions): MemoryFileStorage {
  function readBytes(path: StoragePath): FileBytes {
    const bytes = files.get(path);
    if (!bytes) throw new Error(`File not found: path=${path}`);
    return bytes;
  }

  async function writeBytes(path: StoragePath, bytes: FileBytes): Promise<void> {
    await onChange(path, bytes);
    files.set(path, bytes);
  }

  function listPaths(directoryPath: StoragePath): StoragePath[] {
    return [...files.keys()].filter((path) => path.startsWith(`${directoryPath}/`));
  }

  async function deleteFile(path: StoragePath): Promise<void> {
    await onChange(path, null);
    files.delete(path);
  }

  return {
    getUri,
    getFreeBytes,
    readBytes,
    writeBytes,
    deleteFile,
    importFile: async (sourceUri, path) => writeBytes(path, await readSource(sourceUri)),
    moveFile: async (sourcePath, destinationPath) => {
      await writeBytes(destinationPath, readBytes(sourcePath));
      await deleteFile(sourcePath);
    },
    writeText: (path, text) => writeBytes(path, new TextEncoder().encode(text)),
    readText: async (path) => strFromU8(readBytes(path)),
    findDigest: async (path) => {
      const bytes = files.get(path);
      return bytes ? { sizeBytes: bytes.length, md5: md5(bytes) } : null;
    },
    getDirectorySize: async (directoryPath) =>
      listPaths(directoryPath).reduce((total, path) => total + readBytes(path).length, 0),
    readBase64: async (path) => btoa(strFromU8(readBytes(path), true)),
    deleteDirectory: async (directoryPath) => {
      for (const path of listPaths(directoryPath)) await deleteFile(path);
    },
    readLastBytes: async (path, byteCount) => readBytes(path).slice(-byteCount),
    listFileNames: async (directoryPath) => {
      const names = listPaths(directoryPath).map((path) =>
        path.slice(directoryPath.length + 1).replace(/\/.*/, ''),
      );
      return [...new Set(names)];
    },
  };
}
