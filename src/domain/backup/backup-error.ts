export type BackupProblem =
  | {
      reason:
        | 'archiver_missing'
        | 'not_an_archive'
        | 'encrypted'
        | 'not_a_backup'
        | 'several_backups'
        | 'unsafe_path'
        | 'extraction_failed';
    }
  | { reason: 'too_many_entries'; entryCount: number; maxEntryCount: number }
  | { reason: 'archive_too_large' | 'document_too_large'; sizeBytes: number; maxBytes: number }
  | { reason: 'insufficient_space'; requiredBytes: number; freeBytes: number }
  | { reason: 'newer_version'; schemaVersion: number; maxSchemaVersion: number }
  | { reason: 'file_missing' | 'file_unreadable' | 'checksum_mismatch'; fileName: string }
  | { reason: 'invalid_value' | 'duplicate_key' | 'broken_reference'; location: string };

/** An export or an import that is refused for a known cause, before it has changed anything. */
export class BackupError extends Error {
  readonly problem: BackupProblem;

  constructor(problem: BackupProblem, options?: ErrorOptions) {
    const fields = Object.entries(problem).map(([name, value]) => `${name}=${value}`);
    super(`Backup refused: ${fields.join('; ')}`, options);
    this.problem = problem;
  }
}
