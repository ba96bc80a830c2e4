import type { Hardening } from '../steels/steel';
import { getSteelName } from '../steels/steel-choice';
import {
  formatLength,
  formatReferenceTemperature,
  formatTemperature,
} from '../units/format-quantity';
import type { UnitOptions } from '../units/units';
import { calculateTimeConstantSeconds, getQuenchPhrase, QUENCH_MEDIA } from './quench-medium';
import {
  EUTECTOID_TEMPERATURE_C,
  getFinalQuench,
  predictHeatTreatment,
  type QuenchInput,
  type QuenchPrediction,
  type QuenchRecord,
} from './verdict';

export type VerdictTone = 'success' | 'warning' | 'danger' | 'textSecondary';

export function getVerdictTitle({ verdict, reason }: QuenchPrediction): string {
  switch (reason) {
    case 'unknown_steel':
      return 'No estimate for this steel';
    case 'missing_input':
      return 'No estimate';
    case 'low_carbon':
      return 'Too little carbon to harden';
    case 'underheated':
      return verdict === 'partial' ? 'Partly hardened' : 'Too cold to harden';
    case 'slow_cooling':
      return verdict === 'partial' ? 'Partly hardened' : 'Too slow to harden';
    case 'thick_section':
      return 'Hard edges, softer core';
    case 'overheated':
      return 'Hard, but overheated';
    case 'cleared_nose':
      return 'Hardened';
  }
}

export function getVerdictTone({ verdict, reason }: QuenchPrediction): VerdictTone {
  if (verdict === 'unknown') return 'textSecondary';
  if (verdict === 'missed_nose') return 'danger';
  return reason === 'cleared_nose' ? 'success' : 'warning';
}

/** Says why the record got its verdict and what to do next. */
export function explainVerdict(record: QuenchRecord, options: UnitOptions): string {
  const { reason } = predictHeatTreatment(record);
  const grade = getSteelName(record.steel);
  if (reason === 'unknown_steel') {
    return 'Only library steels get an estimate. Test an offcut: harden it the same way, try a file on it, then snap it in the vice, wearing eye protection, and look for fine grey grain.';
  }
  if (reason === 'low_carbon') {
    return `${grade} has under 0.3 % carbon, so no quench makes it blade-hard. For an edge, use a steel such as 1084.`;
  }

  const quench = getFinalQuench(record);
  const hardening = quench?.steel?.hardening;
  if (!quench || !hardening) return 'No quench follows the last heat. Add one to get an estimate.';

  const subject = `By our estimate, ${formatLength(record.thicknessMm, options)} of ${grade} quenched ${getQuenchPhrase(quench.medium)}`;
  const usualHeat = formatReferenceTemperature(hardening.austenitizingTemperatureC, options);
  switch (reason) {
    case 'missing_input':
      return 'An estimate needs a measured austenitizing temperature. Check the piece with a file instead.';
    case 'underheated':
      return `${explainUnderheat(quench, options)} Reheat to ${usualHeat} and quench at once.`;
    case 'overheated':
      return `By our estimate it hardened, but far above ${usualHeat} the grain grows and the edge may chip. ${quench.steel?.normalizingTemperatureC ? 'Normalize' : 'Anneal'} it, then harden again.`;
    case 'slow_cooling':
      return `${subject} runs into the nose. ${suggestQuench(hardening, record.thicknessMm)}`;
    case 'thick_section':
      return `${subject} hardens where it is thin, but not right through. That suits an axe or a hammer. Check the edge with a file.`;
    case 'cleared_nose':
      return `${subject} cools in time to clear the nose. Check it with a file or a hardness tester.`;
  }
}

function explainUnderheat({ quenchStartTemperatureC }: QuenchInput, options: UnitOptions): string {
  if (quenchStartTemperatureC === null || quenchStartTemperatureC >= EUTECTOID_TEMPERATURE_C) {
    return 'By our estimate, the steel did not get hot enough to harden fully.';
  }
  return `By our estimate, steel at ${formatTemperature(quenchStartTemperatureC, options)} is too cold to quench. (“Quenched from” is the steel’s temperature, not the oil’s.)`;
}

/** Suggests the mildest accepted medium that hardens the section. */
function suggestQuench(hardening: Hardening, thicknessMm: number): string {
  const medium = QUENCH_MEDIA.findLast(
    (candidate) =>
      hardening.acceptedMedia.includes(candidate) &&
      calculateTimeConstantSeconds(candidate, thicknessMm) <= hardening.criticalTimeConstantSeconds,
  );
  if (medium) return `Reheat and quench ${getQuenchPhrase(medium)}.`;
  return `No safe quench hardens this section right through. Reheat and quench ${getQuenchPhrase(hardening.defaultMedium)} to harden the thin parts, or use a deeper-hardening steel.`;
}
