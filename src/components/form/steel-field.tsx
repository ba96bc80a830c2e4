import { type ReactNode, useState } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { EMPTY_STEEL_CHOICE, getSteelName } from '../../domain/steels/steel-choice';
import { SteelPickerSheet } from '../steel-picker-sheet';
import type { FieldBinding } from './field-binding';
import { PickerRow } from './picker-row';

/** Edits a `SteelChoice`: a library steel or free text. */
export function SteelField<Values extends FieldValues, Output>({
  control,
  name,
}: FieldBinding<Values, Output>): ReactNode {
  const { field } = useController({ control, name });
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  return (
    <>
      <PickerRow
        label="Steel"
        valueText={getSteelName(field.value)}
        onPress={() => setIsPickerOpen(true)}
        onClear={() => field.onChange(EMPTY_STEEL_CHOICE)}
      />
      <SteelPickerSheet
        isOpen={isPickerOpen}
        onClose={() => setIsPickerOpen(false)}
        onSelectSteel={(steel) => field.onChange({ id: steel.id, text: '' })}
        onSelectText={(text) => field.onChange({ id: null, text })}
      />
    </>
  );
}
