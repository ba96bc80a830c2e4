import { calculateStockMassGrams } from '../bar-stock';
import type { EstimateLineDraft } from '../estimate';
import { calculateFuelCostCents, type FuelRate } from '../fuel-rate';
import { sumSessionMinutes } from '../projects/forging-session';
import { getSteelName, type SteelChoice } from '../steels/steel-choice';
import { findSteel } from '../steels/steel-library';
import { LARGE_MASS_UNITS } from '../units/mass';
import type { UnitSystem } from '../units/units';
import type { Commission } from './commission';
import { getPricePerMassUnitCents } from './workshop-details';

/** A number that the journal or the workshop details lack is null, and the user types it. */
export type LineSuggestion = { source: 'labour' | 'steel' | 'fuel'; line: EstimateLineDraft };

export function getLineSuggestions(
  commission: Commission,
  fuelRate: FuelRate | null,
  unitSystem: UnitSystem,
): LineSuggestion[] {
  return [
    { source: 'labour', line: createLabourLine(commission) },
    { source: 'steel', line: createSteelLine(commission, unitSystem) },
    { source: 'fuel', line: createFuelLine(commission, fuelRate) },
  ];
}

/** A bar cut labels its line the same way, which hides the suggestion for the same steel. */
export function getSteelLineLabel(steel: SteelChoice): string {
  const steelName = getSteelName(steel);
  return steelName === '' ? 'Steel' : `Steel, ${steelName}`;
}

function createLabourLine({ sessions, workshop }: Commission): EstimateLineDraft {
  return {
    kind: 'labour',
    label: 'Labour',
    quantity: roundQuantity(sumSessionMinutes(sessions) / 60, 2),
    unit: 'h',
    unitCostCents: workshop.hourlyRateCents,
  };
}

function createSteelLine(
  { project, workshop }: Commission,
  unitSystem: UnitSystem,
): EstimateLineDraft {
  const { symbol, sizeGrams } = LARGE_MASS_UNITS[unitSystem];
  const densityGramsPerCm3 = findSteel(project.steel.id)?.densityGramsPerCm3;
  const massGrams = calculateStockMassGrams(project.stockShape, project.stock, densityGramsPerCm3);
  const centsPerGram = workshop.steelPriceCentsPerGram;
  return {
    kind: 'material',
    label: getSteelLineLabel(project.steel),
    quantity: roundQuantity((massGrams ?? 0) / sizeGrams, 3),
    unit: symbol,
    unitCostCents:
      centsPerGram === null ? null : getPricePerMassUnitCents(centsPerGram, unitSystem),
  };
}

function createFuelLine({ sessions }: Commission, fuelRate: FuelRate | null): EstimateLineDraft {
  return {
    kind: 'material',
    label: 'Forge fuel',
    quantity: roundQuantity(sumSessionMinutes(sessions, 'forge') / 60, 2),
    unit: 'h',
    unitCostCents: fuelRate && calculateFuelCostCents(fuelRate, 60),
  };
}

/** Returns null for zero, which is not a valid quantity. */
function roundQuantity(quantity: number, decimalCount: number): number | null {
  return Number(quantity.toFixed(decimalCount)) || null;
}
