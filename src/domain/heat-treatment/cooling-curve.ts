import type { Hardening } from '../steels/steel';
import { EUTECTOID_TEMPERATURE_C } from './verdict';

export type CurvePoint = { timeSeconds: number; temperatureC: number };

const BATH_TEMPERATURE_C = 25;
const COOLING_SAMPLE_COUNT = 80;
const NOSE_BRANCH_SAMPLE_COUNT = 40;
/** High-alloy steels start to transform this far above their nose, beyond the eutectoid. */
const MIN_NOSE_HEIGHT_C = 110;
/** Natural logarithm of how far the lower branch lags the critical curve at martensite start. */
const LOWER_BRANCH_LOG_DELAY = 3.5;
const UPPER_BRANCH_LOG_DELAY = 5;

/** Samples T(t) = Tq + (Ta − Tq)·e^(−t/τ) evenly in log time. */
export function sampleCoolingCurve(
  startTemperatureC: number,
  timeConstantSeconds: number,
  minSeconds: number,
  maxSeconds: number,
): CurvePoint[] {
  return Array.from({ length: COOLING_SAMPLE_COUNT + 1 }, (_, index) => {
    const timeSeconds = minSeconds * (maxSeconds / minSeconds) ** (index / COOLING_SAMPLE_COUNT);
    const excessC =
      (startTemperatureC - BATH_TEMPERATURE_C) * Math.exp(-timeSeconds / timeConstantSeconds);
    return { timeSeconds, temperatureC: BATH_TEMPERATURE_C + excessC };
  });
}

export function calculateCoolingSeconds(
  startTemperatureC: number,
  timeConstantSeconds: number,
  temperatureC: number,
): number {
  return (
    timeConstantSeconds *
    Math.log((startTemperatureC - BATH_TEMPERATURE_C) / (temperatureC - BATH_TEMPERATURE_C))
  );
}

/** Returns the five powers of ten, in seconds, that frame both the curve and the nose. */
export function getTimeDecades(hardening: Hardening, timeConstantSeconds: number): number[] {
  const slowestSeconds = Math.max(timeConstantSeconds, hardening.criticalTimeConstantSeconds);
  const maxExponent = Math.max(3, Math.ceil(Math.log10(slowestSeconds * 6)));
  return [4, 3, 2, 1, 0].map((offset) => 10 ** (maxExponent - offset));
}

export type Nose = { outline: CurvePoint[]; tip: CurvePoint };

/**
 * Returns a C, top to bottom, that touches the critical cooling curve at `noseTemperatureC` and
 * lies to its right elsewhere. A curve therefore enters it exactly when `coolingRatio > 1`.
 */
export function getNose(hardening: Hardening, quenchStartTemperatureC: number): Nose {
  const { noseTemperatureC, martensiteStartTemperatureC, criticalTimeConstantSeconds } = hardening;
  const startC =
    quenchStartTemperatureC < EUTECTOID_TEMPERATURE_C
      ? hardening.austenitizingTemperatureC
      : quenchStartTemperatureC;
  const getCriticalSeconds = (temperatureC: number): number =>
    calculateCoolingSeconds(startC, criticalTimeConstantSeconds, temperatureC);
  const tip = { timeSeconds: getCriticalSeconds(noseTemperatureC), temperatureC: noseTemperatureC };
  const topC = Math.max(EUTECTOID_TEMPERATURE_C, noseTemperatureC + MIN_NOSE_HEIGHT_C);
  const fractions = Array.from(
    { length: NOSE_BRANCH_SAMPLE_COUNT },
    (_, index) => (index + 1) / NOSE_BRANCH_SAMPLE_COUNT,
  );

  const upperBranch = fractions.map((fraction) => ({
    temperatureC: noseTemperatureC + fraction * (topC - noseTemperatureC),
    // The eighth power flattens the branch towards its horizontal asymptote.
    timeSeconds:
      tip.timeSeconds * Math.exp(UPPER_BRANCH_LOG_DELAY * (fraction ** 2 / 2 + 2 * fraction ** 8)),
  }));
  const lowerBranch = fractions.map((fraction) => {
    const temperatureC =
      noseTemperatureC - fraction * (noseTemperatureC - martensiteStartTemperatureC);
    return {
      temperatureC,
      timeSeconds:
        getCriticalSeconds(temperatureC) * Math.exp(LOWER_BRANCH_LOG_DELAY * fraction ** 2),
    };
  });
  return { outline: [...upperBranch.reverse(), tip, ...lowerBranch], tip };
}
