import { BAR_SHAPE_LABELS, type BarSection } from '../bar-stock';
import { formatLength, formatLengthValue } from '../units/format-quantity';
import { LENGTH_UNITS, MM_PER_INCH, type UnitOptions, type UnitSystem } from '../units/units';

const DECIMAL_COUNTS: Record<UnitSystem, number> = { metric: 1, imperial: 2 };
const TAPE_DIVISIONS_MM: Record<UnitSystem, number> = { metric: 1, imperial: MM_PER_INCH / 16 };

/** Formats a calculated length to a tenth of a millimetre or a hundredth of an inch. */
export function getResultLengthParts(
  lengthMm: number,
  options: UnitOptions,
): { value: string; unit: string } {
  return {
    value: formatLengthValue(lengthMm, options, DECIMAL_COUNTS[options.unitSystem]),
    unit: LENGTH_UNITS[options.unitSystem],
  };
}

/** Rounds to the nearest line of a tape measure: a millimetre or a sixteenth of an inch. */
export function roundToTapeMm(lengthMm: number, unitSystem: UnitSystem): number {
  const divisionMm = TAPE_DIVISIONS_MM[unitSystem];
  return Math.round(lengthMm / divisionMm) * divisionMm;
}

/** Returns `40 × 6 mm flat` or `1/2 in round`. */
export function formatSection(
  { shape, widthMm, thicknessMm }: BarSection,
  options: UnitOptions,
): string {
  const sizeText =
    shape === 'flat'
      ? `${formatLengthValue(widthMm, options)} × ${formatLength(thicknessMm, options)}`
      : formatLength(widthMm, options);
  return `${sizeText} ${BAR_SHAPE_LABELS[shape].toLowerCase()}`;
}
