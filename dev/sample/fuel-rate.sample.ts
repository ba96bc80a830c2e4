import { saveFuelRate } from '../../src/services/fuel-rate';
import type { Services } from '../../src/services/services';

export function seedSample(services: Services): Promise<void> {
  return saveFuelRate(services, { fuel: 'propane', unitsPerHour: 0.9, unitPriceCents: 330 });
}
