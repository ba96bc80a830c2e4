import { z } from 'zod';
import { type DecimalSeparator, UNIT_SYSTEMS, type UnitSystem } from './units/units';

export type DeviceLocale = {
  unitSystem: UnitSystem;
  decimalSeparator: DecimalSeparator;
  groupingSeparator: string;
  currencySymbol: string;
  regionCode: string | null;
};

export const currencySymbolSchema = z
  .string()
  .trim()
  .min(1, 'Enter a symbol, such as $ or kr.')
  .max(5, 'Use at most five characters.')
  .regex(/^\D*$/, 'A symbol cannot hold digits.')
  .regex(/^[^.,/-]/, 'Start with a letter or a currency sign.');

export const settingsSchema = z.object({
  unitSystem: z.enum(UNIT_SYSTEMS),
  currencySymbol: currencySymbolSchema,
  theme: z.enum(['system', 'dark', 'light']),
  shouldNotifyLowStock: z.boolean(),
  shouldNotifyDailyTip: z.boolean(),
});
export type Settings = z.infer<typeof settingsSchema>;

export function getDefaultSettings(locale: DeviceLocale): Settings {
  return {
    unitSystem: locale.unitSystem,
    currencySymbol: currencySymbolSchema.catch('$').parse(locale.currencySymbol),
    theme: 'system',
    shouldNotifyLowStock: true,
    shouldNotifyDailyTip: false,
  };
}
