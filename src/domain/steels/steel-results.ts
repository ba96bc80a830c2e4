import type { HardnessReading } from '../heat-treatment/hardness-reading';
import type { HeatTreatment } from '../heat-treatment/heat-treatment';
import type { HeatTreatmentStep, StepType } from '../heat-treatment/step';
import type { LocalDate } from '../local-date';
import type { TemperingPoint } from './steel';
import { normalizeGrade } from './steel-library';

/** These steps erase the effect of every earlier temper. */
const RESETTING_STEP_TYPES: StepType[] = ['normalize', 'anneal', 'austenitize', 'quench'];

export type SteelResult = Pick<
  HeatTreatment,
  'id' | 'date' | 'thicknessMm' | 'steps' | 'readings'
> & { projectName: string; serialNumber: number };

export type SteelSpelling = { text: string; recordCount: number; lastDate: LocalDate };

/** A free-text steel, under its most used spelling. */
export type OwnSteel = {
  name: string;
  spellings: string[];
  recordCount: number;
  lastDate: LocalDate;
};

/** Merges spellings that differ in case, accents, spaces or punctuation. Sorted by name. */
export function groupOwnSteels(spellings: SteelSpelling[]): OwnSteel[] {
  const steelsByKey = new Map<string, OwnSteel>();
  const mostUsedFirst = [...spellings].sort(
    (first, second) => second.recordCount - first.recordCount,
  );
  for (const { text, recordCount, lastDate } of mostUsedFirst) {
    const key = normalizeGrade(text);
    const steel = steelsByKey.get(key) ?? { name: text, spellings: [], recordCount: 0, lastDate };
    steelsByKey.set(key, {
      name: steel.name,
      spellings: [...steel.spellings, text],
      recordCount: steel.recordCount + recordCount,
      lastDate: lastDate > steel.lastDate ? lastDate : steel.lastDate,
    });
  }
  return [...steelsByKey]
    .sort(([firstKey], [secondKey]) => (firstKey < secondKey ? -1 : 1))
    .map(([, steel]) => steel);
}

export function listTemperedHardnesses(readings: HardnessReading[]): number[] {
  return readings.flatMap((reading) =>
    reading.method === 'rockwell' && reading.condition === 'tempered' ? [reading.hardnessHrc] : [],
  );
}

/** Returns one point for each tempered HRC reading, or none when the temper was not measured. */
export function listResultPoints({
  steps,
  readings,
}: Pick<HeatTreatment, 'steps' | 'readings'>): TemperingPoint[] {
  const temperatureC = findHottestTemperC(steps);
  if (temperatureC === null) return [];
  return listTemperedHardnesses(readings).map((hardnessHrc) => ({ temperatureC, hardnessHrc }));
}

/** The hottest temper sets the hardness, so one unmeasured temper makes the result null. */
function findHottestTemperC(steps: HeatTreatmentStep[]): number | null {
  const resetIndex = steps.findLastIndex(({ type }) => RESETTING_STEP_TYPES.includes(type));
  const temperaturesC = steps
    .slice(resetIndex + 1)
    .flatMap((step) => (step.type === 'temper' ? [step.temperatureC] : []));
  const isMeasured = temperaturesC.every((temperatureC) => temperatureC !== null);
  return isMeasured && temperaturesC.length > 0 ? Math.max(...temperaturesC) : null;
}
