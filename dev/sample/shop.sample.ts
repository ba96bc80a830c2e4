import type { ConsumableInput } from '../../src/domain/shop/consumable';
import { EMPTY_SUPPLIER_INPUT } from '../../src/domain/shop/supplier';
import { createConsumable } from '../../src/services/database/consumables';
import { createSupplier } from '../../src/services/database/suppliers';
import type { Services } from '../../src/services/services';
import { seedSampleInventory } from './sample-inventory';

type SampleConsumable = Omit<ConsumableInput, 'supplierId'>;

const ABRASIVES: SampleConsumable[] = [
  { name: 'Ceramic belts, 36 grit', unit: 'belts', quantity: 2, lowThreshold: 3, stepSize: 1 },
  { name: 'Ceramic belts, 120 grit', unit: 'belts', quantity: 9, lowThreshold: 3, stepSize: 1 },
  { name: 'Wet-and-dry, 400 grit', unit: 'sheets', quantity: 32, lowThreshold: 10, stepSize: 1 },
];
const FORGE_SUPPLIES: SampleConsumable[] = [
  { name: 'Anhydrous borax', unit: 'kg', quantity: 0.3, lowThreshold: 0.5, stepSize: 0.1 },
  { name: 'Propane', unit: 'kg', quantity: 26, lowThreshold: 11, stepSize: 1 },
  { name: 'Fast quench oil', unit: 'L', quantity: 18, lowThreshold: 10, stepSize: 0.5 },
];

export async function seedSample(services: Services): Promise<void> {
  const steelSupplierId = await createSupplier(services, {
    name: 'Northgate Steel',
    goods: 'Blade steel, tool steel and mild bar',
    website: 'steel.example.com',
    phone: '+44 114 496 0142',
    note: 'Cuts to length for free. Ask for the mill certificate.',
  });
  const abrasivesSupplierId = await createSupplier(services, {
    ...EMPTY_SUPPLIER_INPUT,
    name: 'Belt & Wheel',
    goods: 'Grinding belts and paper',
    website: 'abrasives.example.com',
  });
  const forgeSupplierId = await createSupplier(services, {
    ...EMPTY_SUPPLIER_INPUT,
    name: 'Valley Forge Supply',
    goods: 'Gas, flux, quench oil and tools',
    phone: '0114 496 0877',
  });

  for (const consumable of ABRASIVES) {
    await createConsumable(services, { ...consumable, supplierId: abrasivesSupplierId });
  }
  for (const consumable of FORGE_SUPPLIES) {
    await createConsumable(services, { ...consumable, supplierId: forgeSupplierId });
  }
  await seedSampleInventory(services, {
    barSupplierId: steelSupplierId,
    toolSupplierId: forgeSupplierId,
  });
}
