import type { ReactNode } from 'react';
import { ListRow } from '../../../components/list-row';
import type { Supplier } from '../../../domain/shop/supplier';
import { SupplierMonogram } from './supplier-monogram';

export function SupplierRow({
  supplier,
  onPress,
}: {
  supplier: Supplier;
  onPress: () => void;
}): ReactNode {
  return (
    <ListRow
      leading={<SupplierMonogram name={supplier.name} />}
      title={supplier.name}
      subtitle={supplier.goods || supplier.website || supplier.phone}
      onPress={onPress}
    />
  );
}
