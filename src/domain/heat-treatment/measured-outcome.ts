import { type HardenableSteel, isHardenable } from '../steels/steel';
import { findSteel } from '../steels/steel-library';
import { estimateTemperedHardness, HARDNESS_BAND_HRC } from '../steels/tempering';
import { getFinalReading, type HardnessReading } from './hardness-reading';
import type { HoldStep } from './step';
import { predictHeatTreatment, type QuenchRecord } from './verdict';
import { getVerdictTitle, getVerdictTone, type VerdictTone } from './verdict-text';

type TestedRecord = QuenchRecord & { readings: HardnessReading[] };
export type Disagreement = { reading: HardnessReading; isMeasuredHard: boolean };
export type Outcome = { title: string; tone: VerdictTone; isSoft: boolean };

/** Returns what the readings show where they contradict the estimate, else the estimate. */
export function getOutcome(record: TestedRecord): Outcome {
  const disagreement = findDisagreement(record);
  if (disagreement?.isMeasuredHard) return { title: 'Tested hard', tone: 'success', isSoft: false };
  if (disagreement) return { title: 'Tested soft', tone: 'danger', isSoft: true };

  const prediction = predictHeatTreatment(record);
  const { verdict, reason } = prediction;
  return {
    title: getVerdictTitle(prediction),
    tone: getVerdictTone(prediction),
    isSoft: verdict === 'missed_nose' || (verdict === 'partial' && reason !== 'thick_section'),
  };
}

/** Returns the reading that contradicts the estimate, or null. */
export function findDisagreement(record: TestedRecord): Disagreement | null {
  const steel = findSteel(record.steel.id);
  const { verdict, reason } = predictHeatTreatment(record);
  if (!steel || !isHardenable(steel) || verdict === 'unknown') return null;
  // A thick section is expected to read hard at the edge and soft elsewhere.
  if (reason === 'thick_section') return null;

  // A file bites into many correctly tempered tools.
  const reading = getFinalReading(
    record.readings.filter(
      ({ condition, method }) => condition === 'as_quenched' || method === 'rockwell',
    ),
  );
  if (reading === null) return null;

  if (reading.method === 'file') {
    // Partly hardened steel may either skate or bite.
    const isContradiction = verdict === (reading.result === 'skates' ? 'missed_nose' : 'hardened');
    return isContradiction ? { reading, isMeasuredHard: reading.result === 'skates' } : null;
  }
  const minWorkingHrc = steel.hardening.workingHardnessHrc.min;
  if (verdict !== 'hardened') {
    return reading.hardnessHrc >= minWorkingHrc ? { reading, isMeasuredHard: true } : null;
  }
  const temperedHardnessesHrc = record.steps.flatMap((step) =>
    step.type === 'temper' && reading.condition === 'tempered' ? getExpectedHrc(steel, step) : [],
  );
  const expectedHrc = Math.min(minWorkingHrc, ...temperedHardnessesHrc);
  const isSoft = reading.hardnessHrc < expectedHrc - HARDNESS_BAND_HRC;
  return isSoft ? { reading, isMeasuredHard: false } : null;
}

/** Returns 0 for a temper that could explain any softness: judged by colour, or hot and untested. */
function getExpectedHrc(steel: HardenableSteel, { temperatureC, judgedBy }: HoldStep): number {
  const { temperingRangeC, workingHardnessHrc } = steel.hardening;
  if (temperatureC === null) return judgedBy === null ? workingHardnessHrc.min : 0;
  const untestedHrc = temperatureC > temperingRangeC.max ? 0 : workingHardnessHrc.min;
  return estimateTemperedHardness(steel, temperatureC) ?? untestedHrc;
}
