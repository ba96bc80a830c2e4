import { isValidNumber } from '../units/number-rule';
import { type Calculation, hasValidSizes, SIZE_OR_ZERO_RULE } from './input-rules';

export const GRIND_LABELS = {
  flat: 'Flat',
  full_flat: 'Full flat',
  hollow: 'Hollow',
  convex: 'Convex',
};
export type Grind = keyof typeof GRIND_LABELS;

export type BevelInput = {
  grind: Grind;
  spineThicknessMm: number;
  bladeWidthMm: number;
  /** Ignored by a full flat grind. */
  bevelWidthMm: number;
  edgeThicknessMm: number;
  /** Used only by a hollow grind. */
  wheelDiameterMm: number;
};
export type Bevel = { anglePerSideDegrees: number; minThicknessMm: number };

// The worklets below also run on the UI thread. A worklet is not hoisted: define it before its callers.

/** The straight line from the edge to the shoulder, on one side of the blade. */
export function getBevelChord(input: BevelInput): {
  widthMm: number;
  depthMm: number;
  lengthMm: number;
} {
  'worklet';
  const widthMm = input.grind === 'full_flat' ? input.bladeWidthMm : input.bevelWidthMm;
  const depthMm = (input.spineThicknessMm - input.edgeThicknessMm) / 2;
  return { widthMm, depthMm, lengthMm: Math.hypot(widthMm, depthMm) };
}

/** Returns degrees per side. Hollow and convex grinds give the angle of their chord. */
function calculateBevelAngle(input: BevelInput): number {
  const { widthMm, depthMm } = getBevelChord(input);
  return (Math.atan2(depthMm, widthMm) * 180) / Math.PI;
}

/** How far the middle of the bevel stands out from its chord. Negative for a hollow. */
export function calculateSagittaMm(input: BevelInput): number {
  'worklet';
  const { widthMm, depthMm, lengthMm } = getBevelChord(input);
  // A convex bevel is taken as the parabola that meets the flat without a shoulder.
  if (input.grind === 'convex') return (depthMm * widthMm) / (4 * lengthMm);
  if (input.grind !== 'hollow') return 0;
  const radiusMm = Math.max(input.wheelDiameterMm, lengthMm) / 2;
  return Math.sqrt(radiusMm ** 2 - (lengthMm / 2) ** 2) - radiusMm;
}

export function calculateBevel(input: BevelInput): Calculation<BevelInput, Bevel> {
  if (!hasValidNumbers(input)) return { result: null };
  if (input.edgeThicknessMm >= input.spineThicknessMm) {
    return { result: null, errors: { edgeThicknessMm: 'Must be thinner than the spine.' } };
  }
  const chord = getBevelChord(input);
  if (chord.widthMm > input.bladeWidthMm) {
    return { result: null, errors: { bevelWidthMm: 'Cannot be wider than the blade.' } };
  }
  const anglePerSideDegrees = calculateBevelAngle(input);
  if (input.grind !== 'hollow')
    return { result: { anglePerSideDegrees, minThicknessMm: input.edgeThicknessMm } };

  if (input.wheelDiameterMm < chord.lengthMm) {
    return { result: null, errors: { wheelDiameterMm: 'Must be larger than the bevel is wide.' } };
  }
  const minThicknessMm = calculateHollowMinThicknessMm(input);
  if (minThicknessMm < 0) {
    return {
      result: null,
      errors: {
        wheelDiameterMm: 'Too small: it would grind right through.',
      },
    };
  }
  return { result: { anglePerSideDegrees, minThicknessMm } };
}

function hasValidNumbers(input: BevelInput): boolean {
  return (
    hasValidSizes(input.spineThicknessMm, input.bladeWidthMm, getBevelChord(input).widthMm) &&
    isValidNumber(input.edgeThicknessMm, SIZE_OR_ZERO_RULE) &&
    (input.grind !== 'hollow' || hasValidSizes(input.wheelDiameterMm))
  );
}

/** A hollow whose arc leans inward at the edge is thinnest behind the edge. */
function calculateHollowMinThicknessMm(input: BevelInput): number {
  const { widthMm, depthMm, lengthMm } = getBevelChord(input);
  const halfArcRadians = Math.asin(lengthMm / input.wheelDiameterMm);
  const undercutRadians = Math.max(0, halfArcRadians - Math.atan2(depthMm, widthMm));
  return input.edgeThicknessMm - input.wheelDiameterMm * (1 - Math.cos(undercutRadians));
}
