import { getTableName } from 'drizzle-orm';
import { z } from 'zod';
import { BackupError } from '../../domain/backup/backup-error';
import { selectBackupState } from '../database/backup-state';
import type { Transaction } from '../database/database';
import { photos } from '../database/schema/photos';
import { readPreference } from '../preferences';
import type { Services } from '../services';
import { BACKUP_PREFERENCES, BACKUP_TABLES } from './backup-contents';
import { createRowSchema } from './row-schema';
import { assertTableIntegrity } from './table-integrity';
import { getRows, selectAllRows, type TableRows } from './table-rows';

const FORMAT_NAME = 'pritchel-backup';
/** docs/backup-format.md says how to raise it. */
const SCHEMA_VERSION = 1;

/** A null or absent preference is one that was never set. */
export type Journal = { preferences: Record<string, unknown>; tables: TableRows };

/** The content of backup.json. */
export type BackupDocument = Journal & {
  format: typeof FORMAT_NAME;
  schemaVersion: number;
  appVersion: string;
  createdAt: string;
};

const formatSchema = z.object({ format: z.literal(FORMAT_NAME) });
const headerSchema = formatSchema.extend({ schemaVersion: z.int().positive() });

export async function createBackupDocument(
  transaction: Transaction,
  services: Services,
): Promise<BackupDocument> {
  // While preferences are queued, the store may still hold those of the previous journal.
  const { pendingPreferences } = await selectBackupState(transaction);
  return {
    format: FORMAT_NAME,
    schemaVersion: SCHEMA_VERSION,
    appVersion: services.appVersion,
    createdAt: new Date(services.getCurrentTime()).toISOString(),
    preferences: pendingPreferences ?? (await readBackupPreferences(services)),
    tables: await selectAllRows(transaction),
  };
}

async function readBackupPreferences(services: Services): Promise<Journal['preferences']> {
  const preferences: Journal['preferences'] = {};
  for (const preference of BACKUP_PREFERENCES) {
    preferences[preference.key] = await readPreference(services.preferences, preference);
  }
  return preferences;
}

export function getPhotoFileNames({ tables }: Journal): string[] {
  return [...new Set(getRows(tables, photos).map(({ fileName }) => fileName))];
}

export function assertSupportedVersion(json: unknown): void {
  if (!formatSchema.safeParse(json).success) throw new BackupError({ reason: 'not_a_backup' });
  const { schemaVersion } = parseValue(headerSchema, json);
  if (schemaVersion > SCHEMA_VERSION) {
    throw new BackupError({
      reason: 'newer_version',
      schemaVersion,
      maxSchemaVersion: SCHEMA_VERSION,
    });
  }
}

export function parseBackupDocument(json: unknown): BackupDocument {
  const document = parseValue(createDocumentSchema(), json);
  assertTableIntegrity(document.tables);
  return document;
}

function createDocumentSchema(): z.ZodType<BackupDocument> {
  return headerSchema.extend({
    appVersion: z.string(),
    createdAt: z.iso.datetime({ offset: true }),
    preferences: z.strictObject(
      Object.fromEntries(BACKUP_PREFERENCES.map(({ key, schema }) => [key, schema.nullish()])),
    ),
    tables: z.strictObject(
      Object.fromEntries(
        BACKUP_TABLES.map((entry) => [getTableName(entry.table), z.array(createRowSchema(entry))]),
      ),
    ),
  });
}

function parseValue<Value>(schema: z.ZodType<Value>, json: unknown): Value {
  const result = schema.safeParse(json);
  if (result.success) return result.data;
  const location = result.error.issues[0]?.path.join('.') ?? '';
  throw new BackupError({ reason: 'invalid_value', location }, { cause: result.error });
}
