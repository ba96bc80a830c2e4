import { type Column, getTableColumns, getTableName } from 'drizzle-orm';
import { z } from 'zod';
import { localDateSchema } from '../../domain/local-date';
import type { BackupTable } from './backup-contents';
import type { Row } from './table-rows';

// SQLite has no date types, so a column's name says that it holds one.
const DATE_COLUMN_NAME = /^(date|deadline)$|Date$/;
const INSTANT_COLUMN_NAME = /At$/;
const MAX_INSTANT = Date.UTC(9999, 0);

/** Requires every column and refuses unknown ones, so that an import never drops a value. */
export function createRowSchema({ table, columnSchemas = {} }: BackupTable): z.ZodType<Row> {
  const entries = Object.values(getTableColumns(table)).map((column) => {
    const schema = columnSchemas[column.name] ?? deriveColumnSchema(column);
    return [column.name, column.notNull ? schema : schema.nullable()];
  });
  return z.strictObject(Object.fromEntries(entries));
}

function deriveColumnSchema(column: Column): z.ZodType {
  switch (column.columnType) {
    case 'SQLiteText':
      if (column.enumValues) return z.enum(column.enumValues);
      if (DATE_COLUMN_NAME.test(column.name)) return localDateSchema;
      // An id becomes a segment of a route.
      return column.primary ? z.string().regex(/^[\w-]+$/) : z.string();
    case 'SQLiteInteger':
      return INSTANT_COLUMN_NAME.test(column.name)
        ? z.number().min(-MAX_INSTANT).max(MAX_INSTANT)
        : z.int();
    case 'SQLiteReal':
      return z.number().min(Number.MIN_SAFE_INTEGER).max(Number.MAX_SAFE_INTEGER);
    case 'SQLiteBoolean':
      return z.boolean();
    default:
      throw new Error(
        `BACKUP_TABLES has no schema for table=${getTableName(column.table)}; column=${column.name}`,
      );
  }
}
