import Papa from 'papaparse';
import { formatNumber, type FormatOptions } from '../units/format-quantity';
import type { DecimalSeparator } from '../units/units';

/** Null is an empty cell. */
type CsvValue = string | number | null;
export type CsvColumn<Row> = { header: string; getValue: (row: Row) => CsvValue };

/** Without it, Excel reads the file in the system's legacy encoding. */
const BYTE_ORDER_MARK = '\uFEFF';
const MAX_DECIMAL_COUNT = 4;

/** A spreadsheet runs a formula, drops a leading zero, and reads `3/16` or `1.2519` as a date. */
const UNSAFE_TEXT = /^\s*[=+\-@]|^0\d+$|^\d+[.,/-]\d+$/;

/** Spreadsheets in decimal-comma regions split columns at semicolons. */
export function formatCsv<Row>(
  columns: CsvColumn<Row>[],
  rows: Row[],
  { decimalSeparator }: FormatOptions,
): string {
  const headers = columns.map(({ header }) => header);
  const records = rows.map((row) =>
    columns.map(({ getValue }) => formatCell(getValue(row), decimalSeparator)),
  );
  const delimiter = decimalSeparator === ',' ? ';' : ',';
  const text = Papa.unparse([headers, ...records], { delimiter });
  return `${BYTE_ORDER_MARK}${text}\r\n`;
}

/** Papa Parse's `escapeFormulae` would also escape the number `-5,85`, so text is escaped here. */
function formatCell(value: CsvValue, decimalSeparator: DecimalSeparator): string {
  if (value === null) return '';
  if (typeof value === 'number') return formatNumber(value, MAX_DECIMAL_COUNT, decimalSeparator);
  return UNSAFE_TEXT.test(value) ? `'${value}` : value;
}
