import { getTableName, sql } from 'drizzle-orm';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';
import { EMPTY_RECORD_COUNTS, type RecordCounts } from '../../domain/backup/record-counts';
import type { Transaction } from '../database/database';
import type { Services } from '../services';
import { BACKUP_TABLES } from './backup-contents';

export type Row = Record<string, unknown>;
/** By SQL table name. */
export type TableRows = Record<string, Row[]>;

/** Keeps a table of up to 160 columns under SQLite's 32,766 parameters per statement. */
const INSERT_CHUNK_ROW_COUNT = 200;

/** `tables` must come from the database, or have passed createRowSchema. */
export function getRows<Table extends SQLiteTable>(
  tables: TableRows,
  table: Table,
): Table['$inferSelect'][] {
  return tables[getTableName(table)] ?? [];
}

export async function selectAllRows(transaction: Transaction): Promise<TableRows> {
  const tables: TableRows = {};
  for (const { table } of BACKUP_TABLES) {
    tables[getTableName(table)] = await transaction
      .select()
      .from(table)
      .orderBy(sql`rowid`);
  }
  return tables;
}

export async function replaceAllRows(transaction: Transaction, tables: TableRows): Promise<void> {
  for (const { table } of [...BACKUP_TABLES].reverse()) await transaction.delete(table);
  for (const { table } of BACKUP_TABLES) {
    const rows = getRows(tables, table);
    for (let offset = 0; offset < rows.length; offset += INSERT_CHUNK_ROW_COUNT) {
      await transaction.insert(table).values(rows.slice(offset, offset + INSERT_CHUNK_ROW_COUNT));
    }
  }
}

export function countRecords(tables: TableRows): RecordCounts {
  return sumByCategory((table) => getRows(tables, table).length);
}

export function countStoredRecords({ database }: Services): Promise<RecordCounts> {
  return database.runTransaction(async (transaction) => {
    const rowCounts = new Map<SQLiteTable, number>();
    for (const { table } of BACKUP_TABLES) rowCounts.set(table, await transaction.$count(table));
    return sumByCategory((table) => rowCounts.get(table) ?? 0);
  });
}

function sumByCategory(getRowCount: (table: SQLiteTable) => number): RecordCounts {
  const counts = { ...EMPTY_RECORD_COUNTS };
  for (const { table, category } of BACKUP_TABLES) {
    if (category) counts[category] += getRowCount(table);
  }
  return counts;
}
