import { formatNumber } from '../units/format-quantity';
import { createUnitSizes, normalizeTypedText, parseTerms } from '../units/parse-terms';
import type { Quantity } from '../units/quantities';
import { UNIT_SYSTEMS, type UnitSystem } from '../units/units';

/** `size` is in the stored unit. */
export type ScaledUnits = Record<UnitSystem, { symbol: string; size: number }>;

/** Creates a quantity with one unit in each system. Either symbol may follow the typed number. */
export function createScaledQuantity(units: ScaledUnits, decimalCount: number): Quantity {
  return {
    getUnit: ({ unitSystem }) => units[unitSystem].symbol,
    formatText: (value, { unitSystem, decimalSeparator }) =>
      formatNumber(value / units[unitSystem].size, decimalCount, decimalSeparator),
    parseText: (text, { unitSystem, decimalSeparator }) => {
      const normalizedText = normalizeTypedText(text);
      const typedSystem = UNIT_SYSTEMS.find((system) =>
        normalizedText.endsWith(normalizeTypedText(units[system].symbol)),
      );
      const { symbol, size } = units[typedSystem ?? unitSystem];
      const numberText = normalizedText.replace(normalizeTypedText(symbol), '').trim();
      return parseTerms(numberText, {
        decimalSeparator,
        unitSizes: createUnitSizes([[size, ['']]]),
      });
    },
  };
}
