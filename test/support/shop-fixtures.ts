import { EMPTY_ITEM_INPUT } from '../../src/domain/shop/inventory-item';
import { EMPTY_SUPPLIER_INPUT } from '../../src/domain/shop/supplier';
import { createConsumable } from '../../src/services/database/consumables';
import { createItem } from '../../src/services/database/inventory-items';
import { createMaintenanceEntry } from '../../src/services/database/maintenance';
import { createSupplier } from '../../src/services/database/suppliers';
import { STEEL_1084 } from './journal-fixtures';

/** One flat bar of 1084, 1000 × 40 × 6 mm, for 30.00. */
export const BAR = {
  ...EMPTY_ITEM_INPUT,
  steel: STEEL_1084,
  stock: { lengthMm: 1000, widthMm: 40, thicknessMm: 6 },
  unitPriceCents: 3000,
};

export const FLUX = {
  name: 'Flux',
  unit: 'kg',
  quantity: 10,
  lowThreshold: 5,
  stepSize: 1,
  supplierId: null,
};

export function seedBar(services, fields = {}) {
  return createItem(services, { ...BAR, ...fields });
}

export function seedHammer(services, fields = {}) {
  return createItem(services, {
    ...EMPTY_ITEM_INPUT,
    category: 'hammer',
    name: 'Cross-peen',
    ...fields,
  });
}

export function seedMaintenanceEntry(services, itemId, fields = {}) {
  return createMaintenanceEntry(services, itemId, {
    date: '2027-01-10',
    action: 'New handle',
    costCents: 1400,
    itemCondition: 'good',
    ...fields,
  });
}

export function seedConsumable(services, fields = {}) {
  return createConsumable(services, { ...FLUX, ...fields });
}

export function seedSupplier(services, fields = {}) {
  return createSupplier(services, { ...EMPTY_SUPPLIER_INPUT, name: 'Northgate Steel', ...fields });
}
