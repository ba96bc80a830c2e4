import Papa from 'papaparse';
import { formatNumber, type FormatOptions } from '../units/format-quantity';

/** Null is an empty cell. */
export type CsvColumn<Row> = { header: string; getValue: (row: Row) => string | number | null };

/** Without it, Excel reads the file in the system's legacy encoding. */
const BYTE_ORDER_MARK = '\uFEFF';
const MAX_DECIMAL_COUNT = 4;

/**
 * Matches what a spreadsheet would not keep as text: a formula (but not a negative number), digits
 * with a leading zero, and `3/16` or `1-2`, which it reads as dates. Papa Parse's own pattern
 * misses a formula that is followed by a line break.
 */
const UNSAFE_CELL = /^(?!-\d+([.,]\d+)?$)\s*[=+\-@]|^0\d+$|^\d+[/-]\d+$/;

/** Spreadsheets in decimal-comma regions split columns at semicolons. */
export function formatCsv<Row>(
  columns: CsvColumn<Row>[],
  rows: Row[],
  { decimalSeparator }: FormatOptions,
): string {
  const headers = columns.map(({ header }) => header);
  const records = rows.map((row) =>
    columns.map(({ getValue }) => {
      const value = getValue(row);
      return typeof value === 'number'
        ? formatNumber(value, MAX_DECIMAL_COUNT, decimalSeparator)
        : value;
    }),
  );
  const delimiter = decimalSeparator === ',' ? ';' : ',';
  const text = Papa.unparse([headers, ...records], { delimiter, escapeFormulae: UNSAFE_CELL });
  return `${BYTE_ORDER_MARK}${text}\r\n`;
}
