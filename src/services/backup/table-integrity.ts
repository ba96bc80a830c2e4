import { type Column, getTableName } from 'drizzle-orm';
import { getTableConfig, type SQLiteTable } from 'drizzle-orm/sqlite-core';
import { BackupError } from '../../domain/backup/backup-error';
import { BACKUP_TABLES } from './backup-contents';
import { getRows, type Row, type TableRows } from './table-rows';

/** Checks keys and references ahead of SQLite, so that a refusal names its row. */
export function assertTableIntegrity(tables: TableRows): void {
  for (const { table } of BACKUP_TABLES) {
    assertUniqueKeys(tables, table);
    assertReferencesExist(tables, table);
  }
}

function assertUniqueKeys(tables: TableRows, table: SQLiteTable): void {
  const config = getTableConfig(table);
  const columnGroups = [
    ...config.columns
      .filter((column) => column.primary || column.isUnique)
      .map((column) => [column]),
    ...[...config.primaryKeys, ...config.uniqueConstraints].map(({ columns }) => columns),
  ];
  for (const columns of columnGroups) {
    const seenKeys = new Set<string | null>();
    getRows(tables, table).forEach((row, rowIndex) => {
      const key = getKey(row, columns);
      if (key !== null && seenKeys.has(key)) {
        throw new BackupError({
          reason: 'duplicate_key',
          location: formatLocation(table, rowIndex, columns),
        });
      }
      seenKeys.add(key);
    });
  }
}

function assertReferencesExist(tables: TableRows, table: SQLiteTable): void {
  for (const foreignKey of getTableConfig(table).foreignKeys) {
    const { columns, foreignTable, foreignColumns } = foreignKey.reference();
    const parentKeys = new Set(
      getRows(tables, foreignTable).map((row) => getKey(row, foreignColumns)),
    );
    getRows(tables, table).forEach((row, rowIndex) => {
      const key = getKey(row, columns);
      if (key !== null && !parentKeys.has(key)) {
        throw new BackupError({
          reason: 'broken_reference',
          location: formatLocation(table, rowIndex, columns),
        });
      }
    });
  }
}

/** Returns null when a value is null: SQL exempts such a row from unique and foreign keys. */
function getKey(row: Row, columns: Column[]): string | null {
  const values = columns.map(({ name }) => row[name]);
  return values.includes(null) ? null : JSON.stringify(values);
}

function formatLocation(table: SQLiteTable, rowIndex: number, columns: Column[]): string {
  return `tables.${getTableName(table)}.${rowIndex}.${columns.map(({ name }) => name).join('+')}`;
}
