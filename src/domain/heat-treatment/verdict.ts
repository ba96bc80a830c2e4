import type { Steel } from '../steels/steel';
import { findSteel } from '../steels/steel-library';
import type { HeatTreatmentInput } from './heat-treatment';
import {
  calculateTimeConstantSeconds,
  type QuenchMedium,
  REFERENCE_THICKNESS_MM,
} from './quench-medium';

export type Verdict = 'hardened' | 'partial' | 'missed_nose' | 'unknown';
export type VerdictReason =
  | 'unknown_steel'
  | 'low_carbon'
  | 'missing_input'
  | 'underheated'
  | 'slow_cooling'
  | 'thick_section'
  | 'overheated'
  | 'cleared_nose';
export type QuenchPrediction = { verdict: Verdict; reason: VerdictReason };

export type QuenchInput = {
  steel: Steel | null;
  medium: QuenchMedium;
  thicknessMm: number;
  austenitizingTemperatureC: number | null;
  quenchStartTemperatureC: number | null;
};

export type QuenchRecord = Pick<HeatTreatmentInput, 'steel' | 'steps' | 'thicknessMm'>;

export const EUTECTOID_TEMPERATURE_C = 727;
export const AUSTENITIZING_TOLERANCE_C = 30;
const MAX_UNDERHEAT_C = 100;
const MAX_OVERHEAT_C = 60;
const SHALLOW_HARDENING_LIMIT_SECONDS = 10;

/** Applies the verdict table of docs/models.md; the first matching row wins. */
export function predictQuench(input: QuenchInput): QuenchPrediction {
  const { steel, medium, thicknessMm, austenitizingTemperatureC } = input;
  if (!steel?.hardening || austenitizingTemperatureC === null) return predictFromSteel(steel);

  const criticalSeconds = steel.hardening.criticalTimeConstantSeconds;
  const startTemperatureC = input.quenchStartTemperatureC ?? austenitizingTemperatureC;
  const deviationC = austenitizingTemperatureC - steel.hardening.austenitizingTemperatureC;
  const coolingRatio = calculateTimeConstantSeconds(medium, thicknessMm) / criticalSeconds;
  const maxPartialCoolingRatio = criticalSeconds < SHALLOW_HARDENING_LIMIT_SECONDS ? 4 : 8;
  const isSkinAlwaysHardened = medium === 'water' || medium === 'brine';
  const isThinSectionHardened =
    calculateTimeConstantSeconds(medium, REFERENCE_THICKNESS_MM) <= criticalSeconds;

  if (startTemperatureC < EUTECTOID_TEMPERATURE_C || deviationC < -MAX_UNDERHEAT_C) {
    return { verdict: 'missed_nose', reason: 'underheated' };
  }
  if (coolingRatio > maxPartialCoolingRatio && !isSkinAlwaysHardened) {
    return { verdict: 'missed_nose', reason: 'slow_cooling' };
  }
  if (deviationC < -AUSTENITIZING_TOLERANCE_C) return { verdict: 'partial', reason: 'underheated' };
  if (coolingRatio > 1) {
    return { verdict: 'partial', reason: isThinSectionHardened ? 'thick_section' : 'slow_cooling' };
  }
  return {
    verdict: 'hardened',
    reason: deviationC > MAX_OVERHEAT_C ? 'overheated' : 'cleared_nose',
  };
}

/** The rows that apply when no cooling curve can be computed. */
function predictFromSteel(steel: Steel | null): QuenchPrediction {
  if (steel === null) return { verdict: 'unknown', reason: 'unknown_steel' };
  if (steel.hardening === null) return { verdict: 'missed_nose', reason: 'low_carbon' };
  return { verdict: 'unknown', reason: 'missing_input' };
}

/** Returns the last quench, or null when none follows the last normalize, anneal or austenitize step. */
export function getFinalQuench({ steel, steps, thicknessMm }: QuenchRecord): QuenchInput | null {
  const quench = steps.findLast(({ type }) =>
    ['normalize', 'anneal', 'austenitize', 'quench'].includes(type),
  );
  if (quench?.type !== 'quench') return null;

  const heating = steps.findLast(({ type }) =>
    ['normalize', 'anneal', 'austenitize'].includes(type),
  );
  const isMeasured = heating?.type === 'austenitize' && heating.judgedBy === null;
  return {
    steel: findSteel(steel.id),
    medium: quench.medium,
    thicknessMm,
    austenitizingTemperatureC: isMeasured ? heating.temperatureC : null,
    quenchStartTemperatureC: quench.startTemperatureC,
  };
}

export function predictHeatTreatment(record: QuenchRecord): QuenchPrediction {
  const quench = getFinalQuench(record);
  return quench ? predictQuench(quench) : predictFromSteel(findSteel(record.steel.id));
}
