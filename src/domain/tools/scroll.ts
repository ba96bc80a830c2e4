import { isValidNumber, type NumberRule } from '../units/number-rule';
import { UNITLESS } from '../units/quantities';
import { type Calculation, hasValidSizes, SIZE_OR_ZERO_RULE } from './input-rules';
import { calculatePolylineLength, getBounds, type Point } from './polyline';

export const SPIRAL_LABELS = { logarithmic: 'Opening gap', archimedean: 'Even gap' };
export const TURN_COUNT_RULE: NumberRule = { quantity: UNITLESS, min: 1, max: 6 };

/** The polyline is then 0.01 % shorter than the curve. */
const SAMPLES_PER_TURN = 120;
const BISECTION_STEP_COUNT = 24;

export type ScrollInput = {
  spiral: keyof typeof SPIRAL_LABELS;
  /** Over the outside, with the tail flat on the bench. */
  heightMm: number;
  /** The inside diameter of the innermost curl. */
  eyeDiameterMm: number;
  turnCount: number;
  barThicknessMm: number;
  tailLengthMm: number;
};
/** `centreLine` is in millimetres, from the eye to the end of the tail, with y pointing down. */
export type Scroll = { cutLengthMm: number; curledLengthMm: number; centreLine: Point[] };

export function calculateScroll(input: ScrollInput): Calculation<ScrollInput, Scroll> {
  const { heightMm, eyeDiameterMm, turnCount, barThicknessMm, tailLengthMm } = input;
  const isValid =
    hasValidSizes(heightMm, eyeDiameterMm, barThicknessMm) &&
    isValidNumber(turnCount, TURN_COUNT_RULE) &&
    isValidNumber(tailLengthMm, SIZE_OR_ZERO_RULE);
  if (!isValid) return { result: null };
  if (eyeDiameterMm + 2 * barThicknessMm >= heightMm) {
    return {
      result: null,
      errors: { heightMm: 'Must be more than the eye and the bar around it.' },
    };
  }

  const innerRatio = solveInnerRatio(input);
  const outerRadiusMm = getOuterRadiusMm(input, innerRatio);
  const firstPitchMm =
    outerRadiusMm * (getUnitRadius(input, innerRatio, 1 / turnCount) - innerRatio);
  if (firstPitchMm < barThicknessMm) {
    return {
      result: null,
      errors: {
        turnCount: 'The turns would overlap. Use fewer, a smaller eye or a taller scroll.',
      },
    };
  }

  const curl = sampleUnitSpiral(input, innerRatio, turnCount).map(({ x, y }) => ({
    x: x * outerRadiusMm,
    y: y * outerRadiusMm,
  }));
  const curledLengthMm = calculatePolylineLength(curl);
  return {
    result: {
      cutLengthMm: curledLengthMm + tailLengthMm,
      curledLengthMm,
      centreLine: [...curl, { x: tailLengthMm, y: 0 }],
    },
  };
}

/** The radius of a spiral that grows from `innerRatio` to 1 as `progress` runs from 0 to 1. */
function getUnitRadius({ spiral }: ScrollInput, innerRatio: number, progress: number): number {
  return spiral === 'logarithmic'
    ? innerRatio ** (1 - progress)
    : innerRatio + (1 - innerRatio) * progress;
}

/** Samples the outermost `sampledTurnCount` turns, with the outer end at the origin, heading along +x. */
function sampleUnitSpiral(
  input: ScrollInput,
  innerRatio: number,
  sampledTurnCount: number,
): Point[] {
  const sweepRadians = 2 * Math.PI * input.turnCount;
  const outerGrowth = input.spiral === 'logarithmic' ? -Math.log(innerRatio) : 1 - innerRatio;
  const pitchRadians = Math.atan(outerGrowth / sweepRadians);
  const segmentCount = Math.ceil(sampledTurnCount * SAMPLES_PER_TURN);
  const sampledFraction = sampledTurnCount / input.turnCount;
  return Array.from({ length: segmentCount + 1 }, (_, index) => {
    const progress = 1 - sampledFraction * (1 - index / segmentCount);
    const radius = getUnitRadius(input, innerRatio, progress);
    const angleRadians = pitchRadians - sweepRadians * (1 - progress);
    return {
      x: radius * Math.sin(angleRadians) - Math.sin(pitchRadians),
      y: radius * Math.cos(angleRadians) - Math.cos(pitchRadians),
    };
  });
}

/** The outer radius at which the spiral is `heightMm` tall. */
function getOuterRadiusMm(input: ScrollInput, innerRatio: number): number {
  // The outermost turn encloses the others, so it alone sets the height.
  const unitHeight = getBounds(sampleUnitSpiral(input, innerRatio, 1)).height;
  return (input.heightMm - input.barThicknessMm) / unitHeight;
}

/** Finds by bisection the inner radius, over the outer one, that gives the eye its diameter. */
function solveInnerRatio(input: ScrollInput): number {
  const innerRadiusMm = (input.eyeDiameterMm + input.barThicknessMm) / 2;
  let lowerRatio = 0;
  let upperRatio = 1;
  for (let step = 0; step < BISECTION_STEP_COUNT; step += 1) {
    const ratio = (lowerRatio + upperRatio) / 2;
    if (ratio * getOuterRadiusMm(input, ratio) < innerRadiusMm) lowerRatio = ratio;
    else upperRatio = ratio;
  }
  return upperRatio;
}
