import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { ListRow } from '../../../components/list-row';
import { ShopDrawing } from '../drawings/shop-drawing';
import { useSupplier } from '../shop-queries';

/** A link to the supplier of an item or a consumable, for a `ListCard`. */
export function SupplierLinkRow({ supplierId }: { supplierId: string }): ReactNode {
  const { data: supplier } = useSupplier(supplierId);
  return (
    <ListRow
      leading={<ShopDrawing subject="suppliers" size={40} />}
      title={supplier?.name ?? ''}
      subtitle="Supplier"
      onPress={() => router.navigate(`/suppliers/${supplierId}`)}
    />
  );
}
