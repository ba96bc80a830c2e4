import type { ArchiveEntry } from '../../domain/backup/archive-entries';
import type { StoragePath } from './file-storage';

export type ArchiveOptions = {
  /** Aborting it rejects the operation and leaves its partial output. */
  signal: AbortSignal;
  /** `fraction` runs from 0 to 1. */
  onProgress: (fraction: number) => void;
};

export type Archiver = {
  /** Stores each file under its base name. `archivePath` must be unused, in an existing directory. */
  createArchive: (
    filePaths: StoragePath[],
    archivePath: StoragePath,
    options: ArchiveOptions,
  ) => Promise<void>;
  /** Extracts nothing. Rejects when the file is not a whole zip archive. */
  listEntries: (archivePath: StoragePath) => Promise<ArchiveEntry[]>;
  extractArchive: (
    archivePath: StoragePath,
    directoryPath: StoragePath,
    options: ArchiveOptions,
  ) => Promise<void>;
};
