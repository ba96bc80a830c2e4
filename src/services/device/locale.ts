import { getLocales } from 'expo-localization';
import type { DeviceLocale } from '../../domain/settings';

export function getDeviceLocale(): DeviceLocale {
  const [locale] = getLocales();
  return {
    unitSystem: locale.measurementSystem === 'us' ? 'imperial' : 'metric',
    decimalSeparator: locale.decimalSeparator === ',' ? ',' : '.',
    groupingSeparator: locale.digitGroupingSeparator ?? '',
    currencySymbol: locale.currencySymbol ?? '$',
    regionCode: locale.regionCode,
  };
}
