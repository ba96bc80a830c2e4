import { getResultLengthParts, roundToTapeMm } from '../../../domain/tools/format-sizes';
import { formatLength } from '../../../domain/units/format-quantity';
import type { UnitOptions } from '../../../domain/units/units';
import type { Figure } from './result-card';

const LABEL = 'Length to cut';

/** A tape shows no decimal inches, so the label adds the nearest sixteenth. */
export function getCutLengthAnswer(lengthMm: number | undefined, options: UnitOptions): Figure {
  if (lengthMm === undefined) return { label: LABEL };
  const tapeLengthMm = roundToTapeMm(lengthMm, options.unitSystem);
  const hasTapeReading = options.unitSystem === 'imperial' && tapeLengthMm > 0;
  return {
    label: hasTapeReading ? `${LABEL}, about ${formatLength(tapeLengthMm, options)}` : LABEL,
    ...getResultLengthParts(lengthMm, options),
  };
}
