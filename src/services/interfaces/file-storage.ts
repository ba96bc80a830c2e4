/** Relative to the app's container, whose absolute path changes with each iOS update. */
export type StoragePath = `document/${string}` | `cache/${string}`;

/** Files handed to the share sheet. The next launch deletes them, since a receiver may read them late. */
export const SHARED_FILES_DIRECTORY = 'cache/shared';

export type FileDigest = { sizeBytes: number; md5: string };

export type FileStorage = {
  getUri: (path: StoragePath) => string;
  /** Moves a file that a picker or an encoder wrote, and creates the parent directories. `path` must be unused. */
  importFile: (sourceUri: string, path: StoragePath) => Promise<void>;
  /** Creates the parent directories. `destinationPath` must be unused. */
  moveFile: (sourcePath: StoragePath, destinationPath: StoragePath) => Promise<void>;
  /** Writes UTF-8, replaces an existing file and creates the parent directories. */
  writeText: (path: StoragePath, text: string) => Promise<void>;
  readText: (path: StoragePath) => Promise<string>;
  readBase64: (path: StoragePath) => Promise<string>;
  readLastBytes: (path: StoragePath, byteCount: number) => Promise<Uint8Array>;
  /** Hashes outside JavaScript memory. Returns null when the file is missing. */
  findDigest: (path: StoragePath) => Promise<FileDigest | null>;
  /** Returns bytes, and 0 when the directory is missing. */
  getDirectorySize: (directoryPath: StoragePath) => Promise<number>;
  getFreeBytes: () => Promise<number>;
  /** Returns no names when the directory is missing. */
  listFileNames: (directoryPath: StoragePath) => Promise<string[]>;
  /** Deletes its contents too. Does nothing when the directory is missing. */
  deleteDirectory: (directoryPath: StoragePath) => Promise<void>;
  /** Does nothing when the file is missing. */
  deleteFile: (path: StoragePath) => Promise<void>;
};
