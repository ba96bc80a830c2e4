import { calculateFuelCostCents, type Fuel, type FuelRate } from '../fuel-rate';
import { isValidNumber } from '../units/number-rule';
import {
  BURN_TIME_RULE,
  CONTAINER_MASS_RULE,
  CONTAINER_PRICE_RULE,
  getFuelRules,
} from './fuel-rules';
import type { Calculation } from './input-rules';

/** A container is a bottle or a bag. `method` selects the fields that give the rate. */
export type FuelInput = {
  fuel: Fuel;
  method: 'rate' | 'container';
  unitsPerHour: number;
  unitPriceCents: number;
  containerMassGrams: number;
  containerPriceCents: number;
  containerMinutes: number;
  durationMinutes: number;
};
export type FuelCost = {
  rate: FuelRate;
  costCents: number;
  hourlyCostCents: number;
  usedUnits: number;
};

export function calculateFuelCost(input: FuelInput): Calculation<FuelInput, FuelCost> {
  const rate = input.method === 'rate' ? getTypedRate(input) : getContainerRate(input);
  if (rate === null || !isValidNumber(input.durationMinutes, BURN_TIME_RULE))
    return { result: null };
  if (!isValidNumber(rate.unitsPerHour, getFuelRules(input.fuel).consumption)) {
    return { result: null, errors: { containerMinutes: 'No forge burns that much so quickly.' } };
  }
  return {
    result: {
      rate,
      costCents: calculateFuelCostCents(rate, input.durationMinutes),
      hourlyCostCents: calculateFuelCostCents(rate, 60),
      usedUnits: (rate.unitsPerHour * input.durationMinutes) / 60,
    },
  };
}

function getTypedRate({ fuel, unitsPerHour, unitPriceCents }: FuelInput): FuelRate | null {
  const rules = getFuelRules(fuel);
  const isValid =
    isValidNumber(unitsPerHour, rules.consumption) &&
    isValidNumber(unitPriceCents, rules.unitPrice);
  return isValid ? { fuel, unitsPerHour, unitPriceCents } : null;
}

function getContainerRate(input: FuelInput): FuelRate | null {
  const { fuel, containerMassGrams, containerPriceCents, containerMinutes } = input;
  const isValid =
    isValidNumber(containerMassGrams, CONTAINER_MASS_RULE) &&
    isValidNumber(containerPriceCents, CONTAINER_PRICE_RULE) &&
    isValidNumber(containerMinutes, BURN_TIME_RULE);
  if (!isValid) return null;
  const massKg = containerMassGrams / 1000;
  return {
    fuel,
    unitsPerHour: (massKg * 60) / containerMinutes,
    unitPriceCents: containerPriceCents / massKg,
  };
}

export function isSameFuelRate(first: FuelRate, second: FuelRate): boolean {
  return (
    first.fuel === second.fuel &&
    first.unitsPerHour === second.unitsPerHour &&
    first.unitPriceCents === second.unitPriceCents
  );
}
