import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { ListRow } from '../../../components/list-row';
import { useFormatter } from '../../../context/use-formatter';
import { getItemName, type InventoryItem } from '../../../domain/shop/inventory-item';
import { ConditionBadge, formatItemSubtitle } from './item-labels';

/** A link to an item, for a `ListCard`. */
export function ItemRow({ item }: { item: InventoryItem }): ReactNode {
  const { options } = useFormatter();
  return (
    <ListRow
      title={getItemName(item)}
      subtitle={formatItemSubtitle(item, options)}
      trailing={<ConditionBadge item={item} />}
      onPress={() => router.navigate(`/inventory/${item.id}`)}
    />
  );
}
