import { DIMENSION_KEYS, DIMENSION_LABELS, type Dimensions } from '../dimensions';
import type { ProjectSummary } from '../projects/project';
import type { FormatOptions } from '../units/format-quantity';
import { convertFromCelsius, LENGTH_UNITS, MM_PER_INCH, TEMPERATURE_UNITS } from '../units/units';
import type { CsvColumn } from './csv';

export type ProjectReference = { project: Pick<ProjectSummary, 'serialNumber' | 'name'> };

/** Every file starts with these, so that a spreadsheet can join the files on the serial number. */
export const PROJECT_REFERENCE_COLUMNS: CsvColumn<ProjectReference>[] = [
  { header: 'Piece no.', getValue: ({ project }) => project.serialNumber },
  { header: 'Piece', getValue: ({ project }) => project.name },
];

type CsvUnit = { symbol: string; convertValue: (storedValue: number) => number };

export function getCsvUnits({
  unitSystem,
  currencySymbol,
}: FormatOptions): Record<'length' | 'temperature' | 'money', CsvUnit> {
  return {
    length: {
      symbol: LENGTH_UNITS[unitSystem],
      convertValue: (lengthMm) => (unitSystem === 'metric' ? lengthMm : lengthMm / MM_PER_INCH),
    },
    temperature: {
      symbol: TEMPERATURE_UNITS[unitSystem],
      convertValue: (temperatureC) => convertFromCelsius(temperatureC, unitSystem),
    },
    money: { symbol: currencySymbol, convertValue: (amountCents) => amountCents / 100 },
  };
}

/** Puts the unit in the header, so that the cells are plain numbers. */
export function createUnitColumn<Row>(
  label: string,
  unit: CsvUnit,
  getStoredValue: (row: Row) => number | null | undefined,
): CsvColumn<Row> {
  return {
    header: `${label} (${unit.symbol})`,
    getValue(row) {
      const storedValue = getStoredValue(row);
      return typeof storedValue === 'number' ? unit.convertValue(storedValue) : null;
    },
  };
}

export function createDimensionColumns<Row>(
  labelPrefix: string,
  unit: CsvUnit,
  getDimensions: (row: Row) => Dimensions,
): CsvColumn<Row>[] {
  return DIMENSION_KEYS.map((key) => {
    const label = `${labelPrefix} ${DIMENSION_LABELS[key].toLowerCase()}`;
    return createUnitColumn(label, unit, (row) => getDimensions(row)[key]);
  });
}
