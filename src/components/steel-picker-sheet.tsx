import PenLine from 'lucide-react-native/icons/pen-line';
import { type ReactNode, useState } from 'react';
import { type Steel, STEEL_FAMILY_LABELS } from '../domain/steels/steel';
import { normalizeGrade, searchSteels, suggestSteels } from '../domain/steels/steel-library';
import { Badge } from './badge';
import { Divider } from './card';
import { ActionRow, ListRow } from './list-row';
import { SearchField } from './search-field';
import { Sheet } from './sheet';
import { Text } from './text';
import { VirtualList } from './virtual-list';

type SteelPickerProps = {
  onClose: () => void;
  onSelectSteel: (steel: Steel) => void;
  /** Offers the typed text as a steel that is not in the library. */
  onSelectText?: (text: string) => void;
};

export function SteelPickerSheet({
  isOpen,
  ...pickerProps
}: SteelPickerProps & { isOpen: boolean }): ReactNode {
  return (
    <Sheet title="Choose a steel" isOpen={isOpen} onClose={pickerProps.onClose} isFullHeight>
      <SteelPicker {...pickerProps} />
    </Sheet>
  );
}

function SteelPicker({ onClose, onSelectSteel, onSelectText }: SteelPickerProps): ReactNode {
  const [query, setQuery] = useState('');
  const typedName = query.trim();
  const matches = searchSteels(query);
  const steels = matches.length > 0 ? matches : suggestSteels(query);
  const isLibraryGrade = matches.some(
    ({ grade }) => normalizeGrade(grade) === normalizeGrade(query),
  );

  function selectSteel(steel: Steel): void {
    onSelectSteel(steel);
    onClose();
  }

  function selectTypedName(): void {
    onSelectText?.(typedName);
    onClose();
  }

  return (
    <>
      <SearchField
        label={onSelectText ? 'Search, or type your own' : 'Search steels'}
        query={query}
        onChange={setQuery}
      />
      {onSelectText && typedName !== '' && !isLibraryGrade && (
        <ActionRow icon={PenLine} label={`Use “${typedName}”`} onPress={selectTypedName} />
      )}
      {matches.length === 0 && (
        <Text variant="small" color="textSecondary">
          {steels.length > 0 ? 'Not in the library. Did you mean:' : 'Not in the library.'}
        </Text>
      )}
      <VirtualList
        data={steels}
        keyExtractor={(steel) => steel.id}
        ItemSeparatorComponent={Divider}
        renderItem={({ item: steel }) => (
          <ListRow
            title={steel.grade}
            subtitle={steel.aliases.join(', ')}
            trailing={<Badge label={STEEL_FAMILY_LABELS[steel.family]} />}
            onPress={() => selectSteel(steel)}
          />
        )}
      />
    </>
  );
}
