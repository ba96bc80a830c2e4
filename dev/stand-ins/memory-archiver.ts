import { unzipSync, zipSync } from 'fflate';
import { type ArchiveEntry, getBaseName } from '../../src/domain/backup/archive-entries';
import type { Archiver } from '../../src/services/interfaces/archiver';
import type { MemoryFileStorage } from './memory-file-storage';

/** Reads and writes real zip files. fflate checks no CRC and does not report encryption. */
export function createMemoryArchiver({ readBytes, writeBytes }: MemoryFileStorage): Archiver {
  return {
    async createArchive(filePaths, archivePath, { onProgress }) {
      const files = Object.fromEntries(
        filePaths.map((path) => [getBaseName(path), readBytes(path)]),
      );
      await writeBytes(archivePath, zipSync(files, { level: 1 }));
      onProgress(1);
    },
    async listEntries(archivePath) {
      const entries: ArchiveEntry[] = [];
      unzipSync(readBytes(archivePath), {
        filter({ name, originalSize }) {
          entries.push({ name, sizeBytes: originalSize, isEncrypted: false });
          return false;
        },
      });
      return entries;
    },
    async extractArchive(archivePath, directoryPath, { signal, onProgress }) {
      const files = Object.entries(
        unzipSync(readBytes(archivePath), { filter: ({ name }) => !name.endsWith('/') }),
      );
      for (const [index, [name, bytes]] of files.entries()) {
        if (signal.aborted) throw new Error(`Extraction aborted: archivePath=${archivePath}`);
        await writeBytes(`${directoryPath}/${name}`, bytes);
        onProgress((index + 1) / files.length);
      }
    },
  };
}
