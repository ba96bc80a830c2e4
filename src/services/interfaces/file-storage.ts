/** Relative to the app's container, whose absolute path changes with each iOS update. */
export type StoragePath = `document/${string}` | `cache/${string}`;

export type FileStorage = {
  getUri: (path: StoragePath) => string;
  /** Moves a file that a picker or an encoder wrote, and creates the parent directories. */
  importFile: (sourceUri: string, path: StoragePath) => Promise<void>;
  readLastBytes: (path: StoragePath, byteCount: number) => Promise<Uint8Array>;
  /** Returns no names when the directory is missing. */
  listFileNames: (directoryPath: StoragePath) => Promise<string[]>;
  /** Does nothing when the file is missing. */
  deleteFile: (path: StoragePath) => Promise<void>;
};
