import { type FuelRate, fuelRateSchema } from '../domain/fuel-rate';
import { type Preference, readPreference, writePreference } from './preferences';
import type { Services } from './services';

export const FUEL_RATE_PREFERENCE: Preference<FuelRate> = {
  key: 'fuelRate',
  schema: fuelRateSchema,
};

export function findFuelRate({ preferences }: Services): Promise<FuelRate | null> {
  return readPreference(preferences, FUEL_RATE_PREFERENCE);
}

export function saveFuelRate({ preferences }: Services, fuelRate: FuelRate): Promise<void> {
  return writePreference(preferences, FUEL_RATE_PREFERENCE, fuelRate);
}
