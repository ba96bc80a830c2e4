import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import type { RecordCounts } from '../../../domain/backup/record-counts';

// These tables describe this phone and not the journal, so a backup leaves them out.

/** Holds at most one row. */
export const backupState = sqliteTable('backup_state', {
  id: integer().primaryKey(),
  lastExportedAt: integer(),
  /** Incremented by the triggers of change-tracking.ts. */
  unexportedChangeCount: integer().notNull().default(0),
  reminderResetAt: integer(),
  /** Committed with replaced rows, and cleared once the preference store holds them too. */
  pendingPreferences: text({ mode: 'json' }).$type<Record<string, unknown>>(),
});

/** Holds at most one row: the journal that the last import replaced. */
export const importUndo = sqliteTable('import_undo', {
  importedAt: integer().notNull(),
  lastExportedAt: integer(),
  recordCounts: text({ mode: 'json' }).$type<RecordCounts>().notNull(),
  photoFileNames: text({ mode: 'json' }).$type<string[]>().notNull(),
  /** In the format of backup.json, which later versions read whatever their schema. */
  documentJson: text().notNull(),
});
