import { isInRange, type Range, roundReferenceTemperature, type UnitSystem } from '../units/units';
import type { Hardening, Steel, TemperingPoint } from './steel';

/** Heats of one grade differ by about this much either way. */
export const HARDNESS_BAND_HRC = 2;

/** Hardness is shown in whole HRC, so a target of 59 must find a segment that ends at 59.2. */
const TARGET_TOLERANCE_HRC = 0.5;

export type TemperZone = 'usual' | 'above_range' | 'below_range' | 'embrittlement';
export type TemperOption = TemperingPoint & { zone: TemperZone };

/** Interpolates linearly. Returns null outside the data and across a gap between two segments. */
export function estimateTemperedHardness(steel: Steel, temperatureC: number): number | null {
  const segment = steel.hardening?.temperingSegments.find((points) =>
    isInRange(temperatureC, includeRoundedLimits(getExtent(points, 'temperatureC'))),
  );
  const lower = segment?.findLast((point) => point.temperatureC <= temperatureC);
  const upper = segment?.find((point) => point.temperatureC > temperatureC);
  if (!lower || !upper) return (lower ?? upper)?.hardnessHrc ?? null;

  const fraction = (temperatureC - lower.temperatureC) / (upper.temperatureC - lower.temperatureC);
  return lower.hardnessHrc + fraction * (upper.hardnessHrc - lower.hardnessHrc);
}

/** Returns the outcome of tempering at `temperatureC`, or null outside the data. */
export function evaluateTemper(
  steel: Steel,
  temperatureC: number,
  unitSystem: UnitSystem,
): TemperOption | null {
  const hardnessHrc = estimateTemperedHardness(steel, temperatureC);
  if (!steel.hardening || hardnessHrc === null) return null;
  return {
    temperatureC,
    hardnessHrc,
    zone: getTemperZone(steel.hardening, temperatureC, unitSystem),
  };
}

/** Returns the outcome of the library schedule, or null when the steel does not harden. */
export function evaluateLibraryTemper(steel: Steel, unitSystem: UnitSystem): TemperOption | null {
  if (!steel.hardening) return null;
  const temperatureC = roundReferenceTemperature(steel.hardening.temperTemperatureC, unitSystem);
  return evaluateTemper(steel, temperatureC, unitSystem);
}

/** Lists every temper that gives `hardnessHrc`, coolest first, rounded as `unitSystem` shows it. */
export function listTemperOptions(
  hardening: Hardening,
  hardnessHrc: number,
  unitSystem: UnitSystem,
): TemperOption[] {
  const temperaturesC = hardening.temperingSegments
    .flatMap((segment) => solveSegment(segment, hardnessHrc))
    .map((temperatureC) => roundReferenceTemperature(Math.round(temperatureC), unitSystem));
  return [...new Set(temperaturesC)].map((temperatureC) => ({
    temperatureC,
    hardnessHrc,
    zone: getTemperZone(hardening, temperatureC, unitSystem),
  }));
}

export function isAdvised({ zone }: TemperOption): boolean {
  return zone === 'usual' || zone === 'above_range';
}

/** `points` must not be empty. */
export function getExtent(points: TemperingPoint[], axis: keyof TemperingPoint): Range {
  const values = points.map((point) => point[axis]);
  return { min: Math.min(...values), max: Math.max(...values) };
}

/** Compares with the limits as `unitSystem` shows them, so that the advice matches the screen. */
export function getTemperZone(
  hardening: Hardening,
  temperatureC: number,
  unitSystem: UnitSystem,
): TemperZone {
  const { embrittlementRangeC, temperingRangeC } = hardening;
  if (embrittlementRangeC && isInRange(temperatureC, roundRange(embrittlementRangeC, unitSystem))) {
    return 'embrittlement';
  }
  const usualRangeC = roundRange(temperingRangeC, unitSystem);
  if (temperatureC < usualRangeC.min) return 'below_range';
  return temperatureC > usualRangeC.max ? 'above_range' : 'usual';
}

/** Returns the temperatures at which `segment` has `targetHrc`. A plateau gives each of its points. */
function solveSegment(segment: TemperingPoint[], targetHrc: number): number[] {
  const crossingsC = segment.flatMap((point, index) => {
    if (point.hardnessHrc === targetHrc) return [point.temperatureC];
    const next = segment[index + 1];
    if (!next || next.hardnessHrc === point.hardnessHrc) return [];
    const fraction = (targetHrc - point.hardnessHrc) / (next.hardnessHrc - point.hardnessHrc);
    if (fraction <= 0 || fraction >= 1) return [];
    return [point.temperatureC + fraction * (next.temperatureC - point.temperatureC)];
  });
  if (crossingsC.length > 0) return crossingsC;
  return segment
    .filter(({ hardnessHrc }) => Math.abs(hardnessHrc - targetHrc) <= TARGET_TOLERANCE_HRC)
    .map(({ temperatureC }) => temperatureC);
}

/** Widens `rangeC` to its limits as imperial users see them: 204 °C shows as 400 °F, or 204.4 °C. */
function includeRoundedLimits(rangeC: Range): Range {
  const roundedC = roundRange(rangeC, 'imperial');
  return { min: Math.min(rangeC.min, roundedC.min), max: Math.max(rangeC.max, roundedC.max) };
}

function roundRange({ min, max }: Range, unitSystem: UnitSystem): Range {
  return {
    min: roundReferenceTemperature(min, unitSystem),
    max: roundReferenceTemperature(max, unitSystem),
  };
}
