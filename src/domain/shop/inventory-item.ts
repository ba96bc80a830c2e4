import { z } from 'zod';
import { applyStockShape, BAR_SHAPE_LABELS, BAR_SHAPES } from '../bar-stock';
import { createDimensionsSchema, EMPTY_DIMENSIONS, LENGTH_RULE } from '../dimensions';
import { EMPTY_STEEL_CHOICE, getSteelName, steelChoiceSchema } from '../steels/steel-choice';
import { createNumberSchema, type NumberRule } from '../units/number-rule';
import { MONEY, UNITLESS } from '../units/quantities';

export const ITEM_CATEGORIES = [
  'bar_stock',
  'hammer',
  'tongs',
  'anvil',
  'forge',
  'grinder',
  'other',
] as const;
export type ItemCategory = (typeof ITEM_CATEGORIES)[number];

export const ITEM_CATEGORY_LABELS: Record<ItemCategory, string> = {
  bar_stock: 'Bar stock',
  hammer: 'Hammer',
  tongs: 'Tongs',
  anvil: 'Anvil',
  forge: 'Forge',
  grinder: 'Grinder',
  other: 'Other',
};

export const ITEM_CONDITIONS = ['new', 'good', 'worn', 'needs_repair', 'retired'] as const;
export type ItemCondition = (typeof ITEM_CONDITIONS)[number];

export const ITEM_CONDITION_LABELS: Record<ItemCondition, string> = {
  new: 'New',
  good: 'Good',
  worn: 'Worn',
  needs_repair: 'Needs repair',
  retired: 'Retired',
};

export const ITEM_QUANTITY_RULE: NumberRule = {
  quantity: UNITLESS,
  min: 0,
  max: 100_000,
  isInteger: true,
};
export const COST_RULE: NumberRule = { quantity: MONEY, min: 0, max: 1e10, isInteger: true };

const itemFieldsSchema = z.object({
  category: z.enum(ITEM_CATEGORIES),
  /** May be empty for bar stock. Display it through getItemName. */
  name: z.string().trim(),
  quantity: createNumberSchema(ITEM_QUANTITY_RULE),
  condition: z.enum(ITEM_CONDITIONS),
  /** Free text, for every category but bar stock. */
  size: z.string().trim(),
  steel: steelChoiceSchema,
  stockShape: z.enum(BAR_SHAPES),
  /** The dimensions of one bar. */
  stock: createDimensionsSchema(LENGTH_RULE),
  millHeatNumber: z.string().trim(),
  unitPriceCents: createNumberSchema(COST_RULE).nullable(),
  supplierId: z.string().nullable(),
  note: z.string().trim(),
});
export type ItemInput = z.infer<typeof itemFieldsSchema>;
export type InventoryItem = ItemInput & { id: string };

export const itemInputSchema = z.preprocess(
  resetHiddenFields,
  itemFieldsSchema.refine((input) => isBarStock(input) || input.name !== '', {
    path: ['name'],
    message: 'Give it a name.',
  }),
);

export const EMPTY_ITEM_INPUT: ItemInput = {
  category: 'bar_stock',
  name: '',
  quantity: 1,
  condition: 'good',
  size: '',
  steel: EMPTY_STEEL_CHOICE,
  stockShape: 'flat',
  stock: EMPTY_DIMENSIONS,
  millHeatNumber: '',
  unitPriceCents: null,
  supplierId: null,
  note: '',
};

/** A field that the category or shape hides must not fail validation or reach the database. */
function resetHiddenFields(input: ItemInput): ItemInput {
  if (!isBarStock(input)) {
    return { ...input, steel: EMPTY_STEEL_CHOICE, stock: EMPTY_DIMENSIONS, millHeatNumber: '' };
  }
  return { ...input, size: '', stock: applyStockShape(input.stockShape, input.stock) };
}

export function isBarStock({ category }: Pick<ItemInput, 'category'>): boolean {
  return category === 'bar_stock';
}

/** A bar with no name of its own is called by its steel and shape: `1084 flat bar`. */
export function getItemName(item: Pick<ItemInput, 'name' | 'steel' | 'stockShape'>): string {
  if (item.name !== '') return item.name;
  const steelName = getSteelName(item.steel);
  const shapeLabel = BAR_SHAPE_LABELS[item.stockShape];
  return steelName === '' ? `${shapeLabel} bar` : `${steelName} ${shapeLabel.toLowerCase()} bar`;
}
