import type { DeviceLocale } from '../../src/domain/settings';

export function getBrowserLocale(): DeviceLocale {
  const regionCode = new Intl.Locale(navigator.language).maximize().region ?? null;
  const hasDecimalComma = (0.5).toLocaleString(navigator.language).includes(',');
  const dotRegionSymbol = regionCode === 'GB' ? '£' : '$';
  return {
    unitSystem: regionCode === 'US' ? 'imperial' : 'metric',
    decimalSeparator: hasDecimalComma ? ',' : '.',
    groupingSeparator: hasDecimalComma ? '.' : ',',
    currencySymbol: hasDecimalComma ? '€' : dotRegionSymbol,
    regionCode,
  };
}
