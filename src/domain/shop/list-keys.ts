import { BAR_SHAPE_LABELS } from '../bar-stock';
import { getSteelName } from '../steels/steel-choice';
import { normalizeGrade } from '../steels/steel-library';
import { normalizeSearchText } from '../text';
import type { ConsumableInput } from './consumable';
import {
  getItemName,
  isBarStock,
  ITEM_CATEGORIES,
  ITEM_CATEGORY_LABELS,
  type ItemInput,
} from './inventory-item';
import type { SupplierInput } from './supplier';

const PADDED_DIGIT_COUNT = 8;

/** Stored with each row, so that a sorted or searched page is an index scan. */
export type ListKeys = { sortKey: string; searchText: string };

/** Sorts by category and name, with retired and used-up items last. */
export function buildItemKeys(item: ItemInput): ListKeys {
  const name = getItemName(item);
  const steelName = getSteelName(item.steel);
  const isInactive = item.condition === 'retired' || item.quantity === 0;
  return buildListKeys(
    [Number(isInactive), ITEM_CATEGORIES.indexOf(item.category), name].join(' '),
    [
      name,
      ITEM_CATEGORY_LABELS[item.category],
      isBarStock(item) ? BAR_SHAPE_LABELS[item.stockShape] : item.size,
      steelName,
      normalizeGrade(steelName),
      item.millHeatNumber,
      item.note,
    ],
  );
}

export function buildConsumableKeys({ name }: ConsumableInput): ListKeys {
  return buildListKeys(name, [name]);
}

export function buildSupplierKeys({ name, goods, note }: SupplierInput): ListKeys {
  return buildListKeys(name, [name, goods, note]);
}

function buildListKeys(sortText: string, searchParts: string[]): ListKeys {
  return {
    // Padding sorts `36 grit` before `120 grit`.
    sortKey: normalizeSearchText(sortText).replace(/\d+/g, (digits) =>
      digits.padStart(PADDED_DIGIT_COUNT, '0'),
    ),
    searchText: normalizeSearchText(searchParts.join(' ')),
  };
}
