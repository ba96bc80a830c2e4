import type { Steel } from '../../../domain/steels/steel';
import { getSteel } from '../../../domain/steels/steel-library';
import type { Bar } from '../../../domain/tools/steel-mass';
import { MM_PER_INCH } from '../../../domain/units/units';

export const DEFAULT_STEEL: Steel = getSteel('1084');

/** Returns millimetres, without the float error that would make two equal sizes differ. */
export function convertInches(inches: number): number {
  return Number((inches * MM_PER_INCH).toFixed(6));
}

export function createFlatBar(lengthMm: number, widthMm: number, thicknessMm: number): Bar {
  return { shape: 'flat', lengthMm, widthMm, thicknessMm };
}

export function createFlatInchBar(
  lengthInches: number,
  widthInches: number,
  thicknessInches: number,
): Bar {
  return createFlatBar(
    convertInches(lengthInches),
    convertInches(widthInches),
    convertInches(thicknessInches),
  );
}
