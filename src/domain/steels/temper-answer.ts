import { formatReferenceRange, formatTemperature } from '../units/format-quantity';
import type { UnitOptions } from '../units/units';
import type { HardenableSteel } from './steel';
import {
  evaluateTemper,
  getExtent,
  isAdvised,
  listTemperOptions,
  type TemperOption,
  type TemperZone,
} from './tempering';
import { formatHardnessRange, formatTemperingCoverage } from './tempering-text';

export const TEMPER_ZONE_LABELS: Record<TemperZone, string> = {
  usual: 'In the usual range',
  above_range: 'Hotter than usual',
  below_range: 'Below the usual range',
  embrittlement: 'In the brittle range',
};

export type TemperAnswer = {
  /** Null outside the data. It is advised wherever any option is. */
  best: TemperOption | null;
  /** The other tempers that give the same hardness. */
  alternatives: TemperOption[];
  /** Null when `best` is in the usual range. */
  explanation: string | null;
};

export function answerTargetHardness(
  steel: HardenableSteel,
  targetHrc: number,
  options: UnitOptions,
): TemperAnswer {
  const temperOptions = listTemperOptions(steel.hardening, targetHrc, options.unitSystem);
  const best = temperOptions.find(isAdvised) ?? temperOptions[0];
  if (!best) return createEmptyAnswer(steel, options);
  return {
    best,
    alternatives: temperOptions.filter((option) => option !== best),
    explanation: explainZone(steel, best, options),
  };
}

export function answerTemperature(
  steel: HardenableSteel,
  temperatureC: number,
  options: UnitOptions,
): TemperAnswer {
  const best = evaluateTemper(steel, temperatureC, options.unitSystem);
  if (!best) return createEmptyAnswer(steel, options);
  return { best, alternatives: [], explanation: explainZone(steel, best, options) };
}

function createEmptyAnswer(
  { grade, hardening }: HardenableSteel,
  options: UnitOptions,
): TemperAnswer {
  const temperatures = formatTemperingCoverage(hardening, options);
  const hardnesses = formatHardnessRange(
    getExtent(hardening.temperingSegments.flat(), 'hardnessHrc'),
  );
  return {
    best: null,
    alternatives: [],
    explanation: `The figures for ${grade} cover ${temperatures}, giving ${hardnesses} HRC. Anything else would be a guess, so test a coupon.`,
  };
}

function explainZone(
  { grade, hardening }: HardenableSteel,
  { temperatureC, zone }: TemperOption,
  options: UnitOptions,
): string | null {
  const temperature = formatTemperature(temperatureC, options);
  const usualRange = `${formatReferenceRange(hardening.temperingRangeC, options)} usual for ${grade}`;
  if (zone === 'embrittlement' && hardening.embrittlementRangeC) {
    const brittleRange = formatReferenceRange(hardening.embrittlementRangeC, options);
    return `A temper at ${temperature} is not advised: at about ${brittleRange}, ${grade} loses toughness as well as hardness.`;
  }
  if (zone === 'below_range') {
    return `A temper at ${temperature} is not advised: it is below the ${usualRange}, and may leave it brittle.`;
  }
  if (zone === 'above_range') {
    return `${temperature} is above the ${usualRange}. Expect it to hold an edge less well.`;
  }
  return null;
}
