import { findSteel } from '../steels/steel-library';
import { getFinalReading, type HardnessReading } from './hardness-reading';
import { predictHeatTreatment, type QuenchRecord } from './verdict';

/** Heats of one grade differ by about this much. */
export const HARDNESS_TOLERANCE_HRC = 2;

export type Disagreement = { reading: HardnessReading; isMeasuredHard: boolean };

/** Returns the reading that contradicts the estimate, or null. */
export function findDisagreement(
  record: QuenchRecord & { readings: HardnessReading[] },
): Disagreement | null {
  const hardening = findSteel(record.steel.id)?.hardening;
  const { verdict, reason } = predictHeatTreatment(record);
  // A thick section is expected to read hard at the edge and soft elsewhere.
  if (!hardening || verdict === 'unknown' || reason === 'thick_section') return null;

  // A spring temper softens the steel on purpose, so later readings say nothing of the quench.
  const hasSofteningTemper = record.steps.some(
    (step) => step.type === 'temper' && (step.temperatureC ?? 0) > hardening.temperingRangeC.max,
  );
  const reading = getFinalReading(
    record.readings.filter(({ condition, method }) => {
      if (condition === 'as_quenched') return true;
      // A file bites into many correctly tempered tools.
      return method === 'rockwell' && !hasSofteningTemper;
    }),
  );
  if (reading === null) return null;

  if (reading.method === 'file') {
    // Partly hardened steel may either skate or bite.
    const isContradiction = verdict === (reading.result === 'skates' ? 'missed_nose' : 'hardened');
    return isContradiction ? { reading, isMeasuredHard: reading.result === 'skates' } : null;
  }
  const minHardnessHrc = hardening.workingHardnessHrc.min;
  if (verdict === 'hardened') {
    return reading.hardnessHrc < minHardnessHrc - HARDNESS_TOLERANCE_HRC
      ? { reading, isMeasuredHard: false }
      : null;
  }
  return reading.hardnessHrc >= minHardnessHrc ? { reading, isMeasuredHard: true } : null;
}
