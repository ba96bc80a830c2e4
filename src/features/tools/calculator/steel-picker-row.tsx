import { type ReactNode, useState } from 'react';
import { PickerRow } from '../../../components/form/picker-row';
import { SteelPickerSheet } from '../../../components/steel-picker-sheet';
import type { Steel } from '../../../domain/steels/steel';

type SteelPickerRowProps = { label: string; steel: Steel | null; onSelect: (steel: Steel) => void };

export function SteelPickerRow({ label, steel, onSelect }: SteelPickerRowProps): ReactNode {
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  return (
    <>
      <PickerRow
        label={label}
        valueText={steel?.grade ?? ''}
        onPress={() => setIsPickerOpen(true)}
      />
      <SteelPickerSheet
        isOpen={isPickerOpen}
        onClose={() => setIsPickerOpen(false)}
        onSelectSteel={onSelect}
      />
    </>
  );
}
