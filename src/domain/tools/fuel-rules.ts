import type { Fuel } from '../fuel-rate';
import { LARGE_MASS, LARGE_MASS_UNITS } from '../units/mass';
import type { NumberRule } from '../units/number-rule';
import type { ParseResult } from '../units/parse-number';
import { parseDuration, parsePlainNumber } from '../units/parse-quantity';
import { DURATION, MONEY, type Quantity } from '../units/quantities';
import { createScaledQuantity, type ScaledUnits } from './scaled-quantity';

const KG_PER_POUND = LARGE_MASS_UNITS.imperial.sizeGrams / 1000;
const M3_PER_CUBIC_FOOT = 0.028316846592;
const MAX_PRICE_CENTS = 1e9;

/** Stored in minutes. A bare number is hours. */
const HOURS: Quantity = {
  getUnit: () => 'h',
  formatText: (minutes, options) => DURATION.formatText(minutes / 60, options),
  parseText: (text, options) =>
    /[a-z:]/i.test(text)
      ? parseDuration(text, options)
      : scaleResult(parsePlainNumber(text, options, ''), 60),
};

export const BURN_TIME_RULE: NumberRule = { quantity: HOURS, min: 6, max: 1000 * 60 };
export const CONTAINER_MASS_RULE: NumberRule = { quantity: LARGE_MASS, min: 100, max: 2_000_000 };
export const CONTAINER_PRICE_RULE: NumberRule = { quantity: MONEY, min: 0, max: MAX_PRICE_CENTS };

const MASS_UNITS: ScaledUnits = {
  metric: { symbol: 'kg', size: 1 },
  imperial: { symbol: 'lb', size: KG_PER_POUND },
};
const VOLUME_UNITS: ScaledUnits = {
  metric: { symbol: 'm³', size: 1 },
  imperial: { symbol: 'ft³', size: M3_PER_CUBIC_FOOT },
};
/** US gas bills price a hundred cubic feet. */
const BILLED_VOLUME_UNITS: ScaledUnits = {
  ...VOLUME_UNITS,
  imperial: { symbol: 'CCF', size: 100 * M3_PER_CUBIC_FOOT },
};

type FuelRules = {
  amountUnits: ScaledUnits;
  priceUnits: ScaledUnits;
  consumption: NumberRule;
  unitPrice: NumberRule;
};

const WEIGHED_FUEL_RULES = createFuelRules(MASS_UNITS, MASS_UNITS);
const METERED_FUEL_RULES = createFuelRules(VOLUME_UNITS, BILLED_VOLUME_UNITS);

/** A metered fuel comes by volume from a pipe; the others come by mass in a bottle or a bag. */
export function isMeteredFuel(fuel: Fuel): boolean {
  return fuel === 'natural_gas';
}

export function getFuelRules(fuel: Fuel): FuelRules {
  return isMeteredFuel(fuel) ? METERED_FUEL_RULES : WEIGHED_FUEL_RULES;
}

function createFuelRules(amountUnits: ScaledUnits, priceUnits: ScaledUnits): FuelRules {
  return {
    amountUnits,
    priceUnits,
    consumption: createConsumptionRule(amountUnits),
    unitPrice: createUnitPriceRule(priceUnits),
  };
}

function createConsumptionRule({ metric, imperial }: ScaledUnits): NumberRule {
  const hourlyUnits = {
    metric: { ...metric, symbol: `${metric.symbol}/h` },
    imperial: { ...imperial, symbol: `${imperial.symbol}/h` },
  };
  return { quantity: createScaledQuantity(hourlyUnits, 3), min: 0, isMinExclusive: true, max: 100 };
}

/** Stored in cents per kilogram or cubic metre. */
function createUnitPriceRule(units: ScaledUnits): NumberRule {
  const quantity: Quantity = {
    getUnit: ({ currencySymbol, unitSystem }) => `${currencySymbol}/${units[unitSystem].symbol}`,
    formatText: (priceCents, options) =>
      MONEY.formatText(Math.round(priceCents * units[options.unitSystem].size), options),
    parseText: (text, options) =>
      scaleResult(MONEY.parseText(text, options), 1 / units[options.unitSystem].size),
  };
  return { quantity, min: 0, max: MAX_PRICE_CENTS };
}

function scaleResult(result: ParseResult, factor: number): ParseResult {
  return 'value' in result ? { value: result.value * factor } : result;
}
