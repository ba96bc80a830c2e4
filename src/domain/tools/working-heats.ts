import type { Steel } from '../steels/steel';
import type { Range } from '../units/units';
import { MAGNET_RANGE_C } from './heat-colours';

/** A single temperature is a range whose ends are equal. */
export type WorkingHeat = { label: string; rangeC: Range; isEstimate: boolean };

/** Lists the magnet point and each heat that the library gives for `steel`, the coolest first. */
export function listWorkingHeats(steel: Steel): WorkingHeat[] {
  const libraryHeats = [
    { label: 'Harden', figure: 'austenitizing', heatC: steel.hardening?.austenitizingTemperatureC },
    { label: 'Normalize', figure: 'normalizing', heatC: steel.normalizingTemperatureC },
    { label: 'Forge', figure: 'forging', heatC: steel.forgingRangeC },
    { label: 'Weld', figure: 'welding', heatC: steel.weldingRangeC },
  ] as const;

  const steelHeats = libraryHeats.flatMap(({ label, figure, heatC }) => {
    if (!heatC) return [];
    const rangeC = typeof heatC === 'number' ? { min: heatC, max: heatC } : heatC;
    return [{ label, rangeC, isEstimate: steel.estimatedFigures.includes(figure) }];
  });
  const magnetHeat = { label: 'Magnet lets go', rangeC: MAGNET_RANGE_C, isEstimate: false };
  return [magnetHeat, ...steelHeats].sort(
    (first, second) => getMiddleC(first) - getMiddleC(second),
  );
}

export function getMiddleC({ rangeC }: WorkingHeat): number {
  return (rangeC.min + rangeC.max) / 2;
}
