export const UNIT_SYSTEMS = ['metric', 'imperial'] as const;
export type UnitSystem = (typeof UNIT_SYSTEMS)[number];
export type DecimalSeparator = '.' | ',';
export type UnitOptions = { unitSystem: UnitSystem; decimalSeparator: DecimalSeparator };
export type Range = { min: number; max: number };

export const MM_PER_INCH = 25.4;
export const LENGTH_UNITS: Record<UnitSystem, string> = { metric: 'mm', imperial: 'in' };
export const TEMPERATURE_UNITS: Record<UnitSystem, string> = { metric: '°C', imperial: '°F' };

export function convertFromCelsius(temperatureC: number, unitSystem: UnitSystem): number {
  return unitSystem === 'metric' ? temperatureC : (temperatureC * 9) / 5 + 32;
}

export function convertToCelsius(temperature: number, unitSystem: UnitSystem): number {
  return unitSystem === 'metric' ? temperature : ((temperature - 32) * 5) / 9;
}

/** Rounds a library figure to 5 °F for imperial users, so that 815 °C is 1500 °F, not 1499 °F. */
export function roundReferenceTemperature(temperatureC: number, unitSystem: UnitSystem): number {
  if (unitSystem === 'metric') return temperatureC;
  const temperatureF = convertFromCelsius(temperatureC, unitSystem);
  return convertToCelsius(Math.round(temperatureF / 5) * 5, unitSystem);
}

export function isInRange(value: number, range: Range): boolean {
  return value >= range.min && value <= range.max;
}
