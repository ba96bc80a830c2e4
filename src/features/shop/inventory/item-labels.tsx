import type { ReactNode } from 'react';
import { Badge } from '../../../components/badge';
import type { ColorName } from '../../../components/theme';
import { formatBarSize } from '../../../domain/shop/bar-item';
import {
  getItemName,
  isBarStock,
  ITEM_CATEGORY_LABELS,
  ITEM_CONDITION_LABELS,
  type ItemCondition,
  type ItemInput,
} from '../../../domain/shop/inventory-item';
import { getSteelName } from '../../../domain/steels/steel-choice';
import { joinDetails } from '../../../domain/text';
import type { UnitOptions } from '../../../domain/units/units';

const CONDITION_COLORS: Record<ItemCondition, ColorName> = {
  new: 'info',
  good: 'success',
  worn: 'warning',
  needs_repair: 'danger',
  retired: 'textSecondary',
};

export function ConditionBadge({ item }: { item: ItemInput }): ReactNode {
  if (isBarStock(item) && item.quantity === 0) return <Badge label="Used up" />;
  return (
    <Badge label={ITEM_CONDITION_LABELS[item.condition]} color={CONDITION_COLORS[item.condition]} />
  );
}

/** Returns a tool's category and size, or a bar's size after its steel, unless the name has the steel. */
export function formatItemSubtitle(item: ItemInput, options: UnitOptions): string {
  const categoryLabel = ITEM_CATEGORY_LABELS[item.category];
  if (!isBarStock(item)) return joinDetails([categoryLabel, item.size]);
  const steelName = getSteelName(item.steel);
  const isSteelInName = getItemName(item).includes(steelName);
  return joinDetails([!isSteelInName && steelName, formatBarSize(item, options)]) || categoryLabel;
}
