import { isRunningInExpoGo } from 'expo';
import { BEST_SPEED, listContents, subscribe, unzip, zip } from 'react-native-zip-archive';
import type { ArchiveOptions, Archiver } from '../interfaces/archiver';
import type { StoragePath } from '../interfaces/file-storage';
import { fileStorage } from './file-storage';

/** The library strips `file://` but does not percent-decode. */
function getNativePath(path: StoragePath): string {
  return decodeURIComponent(fileStorage.getUri(path));
}

async function runWithProgress(
  onProgress: ArchiveOptions['onProgress'],
  operation: () => Promise<unknown>,
): Promise<void> {
  const subscription = subscribe(({ progress }) => onProgress(progress));
  try {
    await operation();
  } finally {
    subscription.remove();
  }
}

const zipArchiver: Archiver = {
  createArchive(filePaths, archivePath, { signal, onProgress }) {
    // For a list of files, Android reports 100 % after each one, so count the events instead.
    let eventCount = 0;
    function reportFile(): void {
      onProgress(Math.min(eventCount / filePaths.length, 1));
      eventCount += 1;
    }
    return runWithProgress(reportFile, () =>
      zip(filePaths.map(getNativePath), getNativePath(archivePath), {
        signal,
        compressionLevel: BEST_SPEED,
      }),
    );
  },
  async listEntries(archivePath) {
    const entries = await listContents(getNativePath(archivePath));
    return entries.map(({ path, size, isEncrypted }) => ({
      name: path,
      sizeBytes: size,
      isEncrypted,
    }));
  },
  extractArchive: (archivePath, directoryPath, { signal, onProgress }) =>
    runWithProgress(onProgress, () =>
      unzip(getNativePath(archivePath), getNativePath(directoryPath), { signal }),
    ),
};

export const archiver: Archiver | null = isRunningInExpoGo() ? null : zipArchiver;
