import { type Calculation, hasValidSizes } from './input-rules';

const MAX_BAR_COUNT = 300;
/** Keeps a gap that equals the maximum, in inches, from adding a bar. */
const FLOAT_TOLERANCE = 1e-9;

export type BarSpacingInput = { openingMm: number; barWidthMm: number; maxGapMm: number };
export type BarSpacing = {
  barCount: number;
  gapMm: number;
  pitchMm: number;
  /** From the inner face of the first post. */
  centresMm: number[];
};

/** Finds the fewest bars that divide the opening into equal gaps of at most `maxGapMm`. */
export function calculateBarSpacing(
  input: BarSpacingInput,
): Calculation<BarSpacingInput, BarSpacing> {
  const { openingMm, barWidthMm, maxGapMm } = input;
  if (!hasValidSizes(openingMm, barWidthMm, maxGapMm)) return { result: null };

  const exactBarCount = (openingMm - maxGapMm) / (barWidthMm + maxGapMm);
  const barCount = Math.max(0, Math.ceil(exactBarCount - FLOAT_TOLERANCE));
  const gapMm = (openingMm - barCount * barWidthMm) / (barCount + 1);
  if (barCount > MAX_BAR_COUNT) {
    return {
      result: null,
      errors: { maxGapMm: `That needs over ${MAX_BAR_COUNT} bars. Check the unit.` },
    };
  }
  if (gapMm <= 0) return { result: null, errors: { barWidthMm: 'Bars this wide leave no gap.' } };

  const pitchMm = gapMm + barWidthMm;
  const centresMm = Array.from(
    { length: barCount },
    (_, index) => gapMm + barWidthMm / 2 + index * pitchMm,
  );
  return { result: { barCount, gapMm, pitchMm, centresMm } };
}
