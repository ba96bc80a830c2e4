import type { Steel } from '../../../domain/steels/steel';
import { findSteel } from '../../../domain/steels/steel-library';
import type { Bar } from '../../../domain/tools/steel-mass';
import { MM_PER_INCH } from '../../../domain/units/units';

export const DEFAULT_STEEL: Steel = getLibrarySteel('1084');

export function getLibrarySteel(steelId: string): Steel {
  const steel = findSteel(steelId);
  if (steel === null) throw new Error(`Unknown steelId=${steelId}`);
  return steel;
}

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
