import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { ListRow } from '../../../components/list-row';
import { useFormatter } from '../../../context/use-formatter';
import {
  type Consumable,
  formatRemainingAmount,
  isLowStock,
} from '../../../domain/shop/consumable';
import { joinDetails } from '../../../domain/text';
import { LowStockBadge } from './low-stock-badge';

type ConsumableRowProps = { consumable: Consumable; isSupplierHidden?: boolean };

/** A link to a consumable, for a `ListCard`. */
export function ConsumableRow({ consumable, isSupplierHidden }: ConsumableRowProps): ReactNode {
  const { decimalSeparator } = useFormatter().options;
  return (
    <ListRow
      title={consumable.name}
      subtitle={joinDetails([
        formatRemainingAmount(consumable, decimalSeparator),
        !isSupplierHidden && consumable.supplierName,
      ])}
      trailing={isLowStock(consumable) ? <LowStockBadge /> : undefined}
      onPress={() => router.navigate(`/consumables/${consumable.id}`)}
    />
  );
}
