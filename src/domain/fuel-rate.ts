import Big from 'big.js';
import { z } from 'zod';

export const FUELS = ['propane', 'natural_gas', 'coal', 'coke', 'charcoal'] as const;
export type Fuel = (typeof FUELS)[number];

export const FUEL_LABELS: Record<Fuel, string> = {
  propane: 'Propane',
  natural_gas: 'Natural gas',
  coal: 'Coal',
  coke: 'Coke',
  charcoal: 'Charcoal',
};

/** A unit is a cubic metre of natural gas, or a kilogram of any other fuel. */
export const fuelRateSchema = z.object({
  fuel: z.enum(FUELS),
  unitsPerHour: z.number().positive(),
  /** Fractional when it was converted from a price per pound or per bottle. */
  unitPriceCents: z.number().nonnegative(),
});
export type FuelRate = z.infer<typeof fuelRateSchema>;

export function calculateFuelCostCents(
  { unitsPerHour, unitPriceCents }: FuelRate,
  durationMinutes: number,
): number {
  return Big(unitsPerHour)
    .times(unitPriceCents)
    .times(durationMinutes)
    .div(60)
    .round(0, Big.roundHalfUp)
    .toNumber();
}
