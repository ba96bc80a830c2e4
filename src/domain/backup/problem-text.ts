import { formatByteCount } from '../units/format-byte-count';
import type { UnitOptions } from '../units/units';
import type { BackupProblem } from './backup-error';

export const ARCHIVER_MISSING_MESSAGE =
  'Expo Go cannot read or write zip files. Backups need a development or store build of Pritchel.';
const USE_ORIGINAL = 'Use the zip file as Pritchel exported it, or another backup.';

export function describeBackupProblem(problem: BackupProblem, options: UnitOptions): string {
  const formatSize = (byteCount: number): string => formatByteCount(byteCount, options);
  switch (problem.reason) {
    case 'archiver_missing':
      return ARCHIVER_MISSING_MESSAGE;
    case 'not_an_archive':
      return 'This is not a zip file, or it was cut off while it was copied. Download it again. If your backup was unzipped, zip its whole folder and choose that.';
    case 'encrypted':
      return 'This zip file has a password. Unzip it, zip it again without one, and choose that.';
    case 'not_a_backup':
      return 'This zip file is not a Pritchel backup. If the backup is a zip file inside it, unzip this one first.';
    case 'several_backups':
      return 'This zip file holds more than one backup. Zip only the folder of the one that you want.';
    case 'unsafe_path':
      return `This zip file names a file outside its own folder. ${USE_ORIGINAL}`;
    case 'extraction_failed':
      return 'The backup could not be unpacked. It is damaged, or your phone ran out of space. Free some space, or try another copy.';
    case 'too_many_entries':
      return `This backup has ${problem.entryCount} files, and the limit is ${problem.maxEntryCount}.`;
    case 'archive_too_large':
      return `This backup takes ${formatSize(problem.sizeBytes)}, which is over the limit of ${formatSize(problem.maxBytes)}.`;
    case 'document_too_large':
      return `The records of this backup take ${formatSize(problem.sizeBytes)}, which is over the limit of ${formatSize(problem.maxBytes)}.`;
    case 'insufficient_space':
      return `This needs ${formatSize(problem.requiredBytes)} of free space, and your phone has ${formatSize(problem.freeBytes)}. Free some space, then try again.`;
    case 'newer_version':
      return 'A newer version of Pritchel made this backup. Update the app, then try again.';
    case 'file_missing':
      return `The file ${problem.fileName} is missing from this backup. ${USE_ORIGINAL}`;
    case 'file_unreadable':
      return `The file ${problem.fileName} cannot be read. It is damaged, or another program saved it. ${USE_ORIGINAL}`;
    case 'checksum_mismatch':
      return `The file ${problem.fileName} was edited or damaged after the export. ${USE_ORIGINAL}`;
    case 'invalid_value':
      return `This backup has a missing or impossible value at ${problem.location}. ${USE_ORIGINAL}`;
    case 'duplicate_key':
      return `This backup holds the same record twice, at ${problem.location}. ${USE_ORIGINAL}`;
    case 'broken_reference':
      return `This backup refers to a record that it does not hold, at ${problem.location}. ${USE_ORIGINAL}`;
  }
}
