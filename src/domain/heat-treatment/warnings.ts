import type { Steel } from '../steels/steel';
import { getTemperZone } from '../steels/tempering';
import { formatReferenceRange } from '../units/format-quantity';
import { isValidNumber } from '../units/number-rule';
import { convertFromCelsius, isInRange, TEMPERATURE_UNITS, type UnitOptions } from '../units/units';
import { HARDNESS_RULE } from './hardness-reading';
import type { ReadingDraft } from './heat-treatment';
import { getQuenchPhrase, isMoreSevereThanAll, QUENCH_MEDIUM_LABELS } from './quench-medium';
import { TEMPERATURE_RULE } from './step';
import { isPerformed, removeHiddenInput, type StepDraft } from './step-drafts';
import { AUSTENITIZING_TOLERANCE_C } from './verdict';

type WarningCode =
  | 'austenitizing_temperature'
  | 'crack_risk'
  | 'embrittlement'
  | 'air_hardening'
  | 'untempered'
  | 'warm_cold_treatment'
  | 'hardness';
type Warning = { code: WarningCode; message: string };

/** A warning belongs to one step or to one reading. It never blocks a save. */
export type HeatTreatmentWarning = Warning & { stepIndex?: number; readingIndex?: number };

type WarningInput = { steel: Steel | null; steps: StepDraft[]; readings: ReadingDraft[] };

export function listWarnings(
  { steel, steps, readings }: WarningInput,
  options: UnitOptions,
): HeatTreatmentWarning[] {
  const lastAustenitizeIndex = steps.findLastIndex((step) => step.type === 'austenitize');
  const untemperedIndex = findUntemperedQuenchIndex(steel, steps);

  const stepWarnings = steps.flatMap((draft, stepIndex) => {
    const step = removeHiddenInput(draft);
    if (step === null) return [];
    const warnings = [
      stepIndex === lastAustenitizeIndex ? checkAustenitizing(step, steel, options) : null,
      checkNormalizing(step, steel),
      checkQuenchSeverity(step, steel),
      checkColdTreatment(step),
      checkEmbrittlement(step, steel, options),
      stepIndex === untemperedIndex ? UNTEMPERED_WARNING : null,
    ];
    return warnings.flatMap((warning) => (warning ? [{ ...warning, stepIndex }] : []));
  });
  const readingWarnings = readings.flatMap((reading, readingIndex) => {
    const warning = checkHardness(reading, steel);
    return warning ? [{ ...warning, readingIndex }] : [];
  });
  return [...stepWarnings, ...readingWarnings];
}

const UNTEMPERED_WARNING: Warning = {
  code: 'untempered',
  message:
    'Not tempered yet. Quenched steel can crack as it sits, so temper it as soon as it is cold.',
};

/** Returns -1 when a temper, normalize or anneal step relieves the last quench. */
export function findUntemperedQuenchIndex(steel: Steel | null, steps: StepDraft[]): number {
  if (steel?.hardening === null) return -1;
  const index = steps.findLastIndex(
    (step) => isPerformed(step) && ['quench', 'temper', 'normalize', 'anneal'].includes(step.type),
  );
  const step = steps[index];
  return step?.type === 'quench' && step.medium !== null ? index : -1;
}

function checkAustenitizing(
  step: StepDraft,
  steel: Steel | null,
  { unitSystem }: UnitOptions,
): Warning | null {
  if (step.type !== 'austenitize' || !steel?.hardening) return null;
  const usualC = steel.hardening.austenitizingTemperatureC;
  const rangeC = {
    min: usualC - AUSTENITIZING_TOLERANCE_C,
    max: usualC + AUSTENITIZING_TOLERANCE_C,
  };
  if (!isValidNumber(step.temperatureC, TEMPERATURE_RULE) || isInRange(step.temperatureC, rangeC))
    return null;

  // Rounded inwards, so that a stated limit never raises the warning itself.
  const min = Math.ceil(convertFromCelsius(rangeC.min, unitSystem));
  const max = Math.floor(convertFromCelsius(rangeC.max, unitSystem));
  const rangeText = `${min}–${max} ${TEMPERATURE_UNITS[unitSystem]}`;
  const comparison = step.temperatureC > usualC ? 'Hotter' : 'Colder';
  return {
    code: 'austenitizing_temperature',
    message: `${comparison} than the ${rangeText} usual for ${steel.grade}.`,
  };
}

function checkNormalizing(step: StepDraft, steel: Steel | null): Warning | null {
  if (step.type !== 'normalize' || !steel?.hardening?.acceptedMedia.includes('air')) return null;
  return {
    code: 'air_hardening',
    message: `${steel.grade} hardens in air, so normalizing leaves it hard and may crack it. Anneal it instead.`,
  };
}

function checkQuenchSeverity(step: StepDraft, steel: Steel | null): Warning | null {
  if (step.type !== 'quench' || step.medium === null || !steel?.hardening) return null;
  if (!isMoreSevereThanAll(step.medium, steel.hardening.acceptedMedia)) return null;
  return {
    code: 'crack_risk',
    message: `${QUENCH_MEDIUM_LABELS[step.medium]} may crack ${steel.grade}, which is usually quenched ${getQuenchPhrase(steel.hardening.defaultMedium)}.`,
  };
}

function checkColdTreatment(step: StepDraft): Warning | null {
  if (
    step.type !== 'cold_treatment' ||
    !isValidNumber(step.temperatureC, TEMPERATURE_RULE) ||
    step.temperatureC <= 0
  )
    return null;
  return {
    code: 'warm_cold_treatment',
    message: 'This cold treatment is above freezing. Is a minus sign missing?',
  };
}

function checkEmbrittlement(
  step: StepDraft,
  steel: Steel | null,
  options: UnitOptions,
): Warning | null {
  if (step.type !== 'temper' || step.temperatureC === null || !steel?.hardening) return null;
  const rangeC = steel.hardening.embrittlementRangeC;
  const zone = getTemperZone(steel.hardening, step.temperatureC, options.unitSystem);
  if (rangeC === null || zone !== 'embrittlement') return null;
  return {
    code: 'embrittlement',
    message: `${steel.grade} loses toughness when tempered at about ${formatReferenceRange(rangeC, options)}.`,
  };
}

function checkHardness(reading: ReadingDraft, steel: Steel | null): Warning | null {
  if (reading.method !== 'rockwell' || reading.condition !== 'tempered' || !steel?.hardening)
    return null;
  const range = steel.hardening.workingHardnessHrc;
  if (!isValidNumber(reading.hardnessHrc, HARDNESS_RULE) || isInRange(reading.hardnessHrc, range))
    return null;
  const comparison = reading.hardnessHrc > range.max ? 'Harder' : 'Softer';
  return {
    code: 'hardness',
    message: `${comparison} than the ${range.min}–${range.max} HRC usual for ${steel.grade}.`,
  };
}
