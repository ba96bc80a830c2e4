import { getTableConfig } from 'drizzle-orm/sqlite-core';
import * as fc from 'fast-check';
import { createHoldStep } from '../../src/domain/heat-treatment/step';
import { STEEL_BEHAVIOURS } from '../../src/domain/projects/forging-session';
import { BACKUP_TABLES } from '../../src/services/backup/backup-contents';
import { createQuenchStep } from './journal-fixtures';

const WORDS = [
  'Müller',
  'Cafe\u0301',
  '包丁',
  'нож',
  'سكين',
  '🔥',
  '👩🏽‍🏭',
  '3/16"',
  "O'Neil'); --",
  '\\',
  '\r\n',
  '\u2028',
  '=1+1',
];

const shortText = fc.string({
  unit: fc.oneof(fc.constantFrom(...WORDS), fc.string({ unit: 'grapheme', maxLength: 3 })),
});
const text = fc.oneof(
  { weight: 9, arbitrary: shortText },
  shortText.map((part) => part.repeat(2000)),
);
const date = fc
  .date({ min: new Date('1990-01-01'), max: new Date('2100-01-01'), noInvalidDate: true })
  .map((instant) => instant.toISOString().slice(0, 10));
const measurement = fc.double({ min: 0.001, max: 70, noNaN: true });
const dimensions = fc.record({
  lengthMm: fc.option(measurement),
  widthMm: measurement,
  thicknessMm: measurement,
});
const step = fc.oneof(
  measurement.map((temperatureC) => createHoldStep('temper', { temperatureC })),
  fc.constant(createQuenchStep('canola')),
);
const runStep = step.map((step) => ({
  step,
  startedAt: null,
  endedAt: null,
  isSkipped: false,
  actualHoldMinutes: null,
}));

const ARBITRARIES_BY_COLUMN = {
  date,
  deadline: date,
  completedDate: date,
  expiryDate: date,
  dimensions,
  target: dimensions,
  stock: dimensions,
  behaviours: fc.subarray([...STEEL_BEHAVIOURS]),
  heatOffsetsMs: fc.array(fc.nat()),
  steps: fc.array(step),
  'runs.steps': fc.array(runStep, { minLength: 1 }),
  readings: fc.array(
    measurement.map((hardnessHrc) => ({ method: 'rockwell', condition: 'tempered', hardnessHrc })),
  ),
  steel: shortText.map((name) => ({ id: null, text: name.trim() })),
  bestScore: fc.nat(5),
};
const ARBITRARIES_BY_TYPE = {
  SQLiteText: text,
  SQLiteInteger: fc.nat(),
  SQLiteReal: measurement,
  SQLiteBoolean: fc.boolean(),
};

/** Keys come from `rowNumber`, so each row refers to the row of the same number in its parent table. */
function getColumnArbitrary({ name: tableName, foreignKeys }, column, rowNumber) {
  const isReference = foreignKeys.some((key) => key.reference().columns.includes(column));
  if (column.primary || column.isUnique || isReference) {
    return fc.constant(column.dataType === 'number' ? rowNumber : `id-${rowNumber}`);
  }
  if (column.name === 'fileName') return fc.constant(`photo-${rowNumber}.jpg`);
  const arbitrary = column.enumValues
    ? fc.constantFrom(...column.enumValues)
    : (ARBITRARIES_BY_COLUMN[`${tableName}.${column.name}`] ??
      ARBITRARIES_BY_COLUMN[column.name] ??
      ARBITRARIES_BY_TYPE[column.columnType]);
  return column.notNull ? arbitrary : fc.option(arbitrary);
}

function getRowsArbitrary(table, rowCount) {
  const config = getTableConfig(table);
  const getRowArbitrary = (_, index) =>
    fc.record(
      Object.fromEntries(
        config.columns.map((column) => [
          column.name,
          getColumnArbitrary(config, column, index + 1),
        ]),
      ),
    );
  // The JSON round trip gives each object a prototype, which drizzle needs.
  return fc
    .tuple(...Array.from({ length: rowCount }, getRowArbitrary))
    .map((rows) => JSON.parse(JSON.stringify(rows)));
}

/** Generates a list of rows for each entry of BACKUP_TABLES. */
export const journalArbitrary = fc
  .integer({ min: 1, max: 4 })
  .chain((rowCount) =>
    fc.tuple(...BACKUP_TABLES.map(({ table }) => getRowsArbitrary(table, rowCount))),
  );

export function seedGeneratedJournal(device, rowLists) {
  return device.services.database.runTransaction(async (transaction) => {
    for (const [index, { table }] of BACKUP_TABLES.entries())
      await transaction.insert(table).values(rowLists[index]);
    for (const { fileName } of rowLists.flat().filter((row) => 'fileName' in row)) {
      await device.services.fileStorage.importFile(
        `file:///${fileName}`,
        `document/photos/${fileName}`,
      );
    }
  });
}
