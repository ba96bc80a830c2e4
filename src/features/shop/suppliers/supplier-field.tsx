import { type ReactNode, useState } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import type { FieldBinding } from '../../../components/form/field-binding';
import { PickerRow } from '../../../components/form/picker-row';
import { Sheet } from '../../../components/sheet';
import { useSupplier } from '../shop-queries';
import { SupplierPicker } from './supplier-picker';

/** Edits a nullable supplier id. */
export function SupplierField<Values extends FieldValues, Output>({
  control,
  name,
}: FieldBinding<Values, Output>): ReactNode {
  const { field } = useController({ control, name });
  const { data: supplier } = useSupplier(field.value);
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function selectSupplier(supplierId: string): void {
    field.onChange(supplierId);
    setIsPickerOpen(false);
  }

  return (
    <>
      <PickerRow
        label="Supplier"
        valueText={supplier?.name ?? ''}
        onPress={() => setIsPickerOpen(true)}
        onClear={() => field.onChange(null)}
      />
      <Sheet
        title="Choose a supplier"
        isOpen={isPickerOpen}
        onClose={() => setIsPickerOpen(false)}
        isFullHeight
      >
        <SupplierPicker onSelect={selectSupplier} />
      </Sheet>
    </>
  );
}
