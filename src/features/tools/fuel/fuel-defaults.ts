import type { Fuel, FuelRate } from '../../../domain/fuel-rate';
import type { FuelInput } from '../../../domain/tools/fuel-cost';
import { getFuelRules } from '../../../domain/tools/fuel-rules';
import type { UnitSystem } from '../../../domain/units/units';

/** In the units that its system shows, so that every default is a round figure. */
type FuelExample = { amountPerHour: number; priceCents: number; containerAmount?: number };

const FUEL_EXAMPLES: Record<UnitSystem, Record<Fuel, FuelExample>> = {
  metric: {
    propane: { amountPerHour: 1, priceCents: 300, containerAmount: 9 },
    natural_gas: { amountPerHour: 1.3, priceCents: 100 },
    coal: { amountPerHour: 2, priceCents: 100, containerAmount: 25 },
    coke: { amountPerHour: 2, priceCents: 120, containerAmount: 25 },
    charcoal: { amountPerHour: 2.5, priceCents: 180, containerAmount: 10 },
  },
  imperial: {
    propane: { amountPerHour: 2, priceCents: 110, containerAmount: 20 },
    natural_gas: { amountPerHour: 45, priceCents: 150 },
    coal: { amountPerHour: 4, priceCents: 50, containerAmount: 50 },
    coke: { amountPerHour: 4, priceCents: 60, containerAmount: 50 },
    charcoal: { amountPerHour: 5, priceCents: 90, containerAmount: 20 },
  },
};

const DEFAULT_DURATION_MINUTES = 180;

/** Takes the rate and price from `savedRate` when that is for `fuel`, and from an example otherwise. */
export function getDefaultFuelInput(
  fuel: Fuel,
  savedRate: FuelRate | null,
  unitSystem: UnitSystem,
): FuelInput {
  const { amountPerHour, priceCents, containerAmount = 0 } = FUEL_EXAMPLES[unitSystem][fuel];
  const { amountUnits, priceUnits } = getFuelRules(fuel);
  const exampleRate = {
    fuel,
    unitsPerHour: amountPerHour * amountUnits[unitSystem].size,
    unitPriceCents: priceCents / priceUnits[unitSystem].size,
  };
  const rate = savedRate?.fuel === fuel ? savedRate : exampleRate;
  const containerMassKg = containerAmount * amountUnits[unitSystem].size;
  return {
    ...rate,
    method: 'rate',
    containerMassGrams: containerMassKg * 1000,
    containerPriceCents: Math.round(containerMassKg * rate.unitPriceCents),
    containerMinutes: (60 * containerMassKg) / rate.unitsPerHour,
    durationMinutes: DEFAULT_DURATION_MINUTES,
  };
}
