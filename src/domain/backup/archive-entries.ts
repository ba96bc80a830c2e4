import { BackupError } from './backup-error';
import { DOCUMENT_FILE_NAME } from './manifest';

const MAX_ARCHIVE_BYTES = 20e9;
const MAX_DOCUMENT_BYTES = 200e6;
const MAX_ENTRY_COUNT = 100_000;

/** `name` is the path inside the archive, and `sizeBytes` the uncompressed size. */
export type ArchiveEntry = { name: string; sizeBytes: number; isEncrypted: boolean };
type SizedFile = Pick<ArchiveEntry, 'name' | 'sizeBytes'>;

export function getBaseName(path: string): string {
  return path.slice(path.lastIndexOf('/') + 1);
}

export function sumFileSizes(files: SizedFile[]): number {
  return files.reduce((total, { sizeBytes }) => total + sizeBytes, 0);
}

function isDocument({ name }: SizedFile): boolean {
  return getBaseName(name) === DOCUMENT_FILE_NAME;
}

function isUnsafePath({ name }: SizedFile): boolean {
  return name.startsWith('/') || name.split(/[/\\]/).includes('..');
}

/** Export and import share these limits, so that no export is too large to import. */
export function assertWithinLimits(files: SizedFile[], freeBytes: number): void {
  if (files.length > MAX_ENTRY_COUNT) {
    throw new BackupError({
      reason: 'too_many_entries',
      entryCount: files.length,
      maxEntryCount: MAX_ENTRY_COUNT,
    });
  }
  const sizeBytes = sumFileSizes(files);
  if (sizeBytes > MAX_ARCHIVE_BYTES) {
    throw new BackupError({ reason: 'archive_too_large', sizeBytes, maxBytes: MAX_ARCHIVE_BYTES });
  }
  const documentBytes = sumFileSizes(files.filter(isDocument));
  if (documentBytes > MAX_DOCUMENT_BYTES) {
    throw new BackupError({
      reason: 'document_too_large',
      sizeBytes: documentBytes,
      maxBytes: MAX_DOCUMENT_BYTES,
    });
  }
  if (sizeBytes > freeBytes) {
    throw new BackupError({ reason: 'insufficient_space', requiredBytes: sizeBytes, freeBytes });
  }
}

/** Returns the prefix of the backup's entries: `''`, or `'directory/'` after a desktop re-zipped it. */
export function getBackupPrefix(entries: ArchiveEntry[]): string {
  if (entries.some(({ isEncrypted }) => isEncrypted))
    throw new BackupError({ reason: 'encrypted' });
  if (entries.some(isUnsafePath)) throw new BackupError({ reason: 'unsafe_path' });

  const [document, secondDocument] = entries.filter(isDocument);
  if (!document) throw new BackupError({ reason: 'not_a_backup' });
  if (secondDocument) throw new BackupError({ reason: 'several_backups' });
  return document.name.slice(0, -DOCUMENT_FILE_NAME.length);
}
