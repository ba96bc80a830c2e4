import { calculateCoolingSeconds } from '../heat-treatment/cooling-curve';
import {
  calculateTimeConstantSeconds,
  isMoreSevereThanAll,
  QUENCH_MEDIA,
  type QuenchMedium,
} from '../heat-treatment/quench-medium';
import { predictQuench, type QuenchPrediction } from '../heat-treatment/verdict';
import { getVerdictTone, type VerdictTone } from '../heat-treatment/verdict-text';
import type { Steel } from '../steels/steel';
import type { Range } from '../units/units';
import { type Calculation, hasValidSizes } from './input-rules';

/** By rising risk. */
export const CRACK_RISKS = ['very_low', 'low', 'moderate', 'high', 'very_high'] as const;
export type CrackRisk = (typeof CRACK_RISKS)[number];

export const CRACK_RISK_LABELS: Record<CrackRisk, string> = {
  very_low: 'Very low',
  low: 'Low',
  moderate: 'Moderate',
  high: 'High',
  very_high: 'Very high',
};

const MEDIUM_CRACK_RISKS: Record<QuenchMedium, CrackRisk> = {
  brine: 'very_high',
  water: 'high',
  fast_oil: 'moderate',
  medium_oil: 'low',
  canola: 'low',
  plate: 'very_low',
  air: 'very_low',
};

/** Quenches are compared by the time that they take to cool through this range. */
export const COOLING_RANGE_C: Range = { min: 500, max: 800 };

export type QuenchComparisonInput = { steel: Steel; thicknessMm: number };
export type MediumOutcome = {
  medium: QuenchMedium;
  coolingSeconds: number;
  prediction: QuenchPrediction;
  crackRisk: CrackRisk;
  /** More severe than every medium that the steel accepts. */
  isTooSevere: boolean;
};
export type QuenchComparison = {
  /** The most severe first. */
  outcomes: MediumOutcome[];
  /** The slowest cooling that hardens right through. Null for a steel that does not harden. */
  criticalCoolingSeconds: number | null;
};

export function compareQuenchMedia(
  input: QuenchComparisonInput,
): Calculation<QuenchComparisonInput, QuenchComparison> {
  if (!hasValidSizes(input.thicknessMm)) return { result: null };
  const { hardening } = input.steel;
  return {
    result: {
      outcomes: QUENCH_MEDIA.map((medium) => predictOutcome(input, medium)),
      criticalCoolingSeconds: hardening && getCoolingSeconds(hardening.criticalTimeConstantSeconds),
    },
  };
}

function predictOutcome(
  { steel, thicknessMm }: QuenchComparisonInput,
  medium: QuenchMedium,
): MediumOutcome {
  const isTooSevere =
    steel.hardening !== null && isMoreSevereThanAll(medium, steel.hardening.acceptedMedia);
  return {
    medium,
    coolingSeconds: getCoolingSeconds(calculateTimeConstantSeconds(medium, thicknessMm)),
    prediction: predictQuench({
      steel,
      medium,
      thicknessMm,
      austenitizingTemperatureC: steel.hardening?.austenitizingTemperatureC ?? null,
      quenchStartTemperatureC: null,
    }),
    crackRisk: getCrackRisk(medium, isTooSevere),
    isTooSevere,
  };
}

/** A quench that hardens the steel but may crack it is not shown as a success. */
export function getOutcomeTone({ prediction, isTooSevere }: MediumOutcome): VerdictTone {
  const tone = getVerdictTone(prediction);
  return isTooSevere && tone === 'success' ? 'warning' : tone;
}

/** A medium that is too severe for the steel is at least a high risk. */
function getCrackRisk(medium: QuenchMedium, isTooSevere: boolean): CrackRisk {
  const mediumRisk = MEDIUM_CRACK_RISKS[medium];
  return isTooSevere && mediumRisk !== 'very_high' ? 'high' : mediumRisk;
}

function getCoolingSeconds(timeConstantSeconds: number): number {
  return calculateCoolingSeconds(COOLING_RANGE_C.max, timeConstantSeconds, COOLING_RANGE_C.min);
}
