import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Divider } from '../../components/card';
import { ListRow } from '../../components/list-row';
import { Text } from '../../components/text';
import { SPACING } from '../../components/theme';
import { VirtualList } from '../../components/virtual-list';
import { useFormatter } from '../../context/use-formatter';
import type { GlossaryTerm } from '../../domain/glossary/glossary';
import type { GlossaryRow } from '../../domain/glossary/letter-sections';

type TermListProps = {
  rows: GlossaryRow[];
  initialRowIndex?: number;
  onSelect: (term: GlossaryTerm) => void;
};

export function TermList({ rows, initialRowIndex, onSelect }: TermListProps): ReactNode {
  const { formatContentText } = useFormatter();
  return (
    <VirtualList
      data={rows}
      initialScrollIndex={initialRowIndex}
      keyExtractor={(row) => (typeof row === 'string' ? row : row.id)}
      getItemType={(row) => typeof row}
      ItemSeparatorComponent={Divider}
      renderItem={({ item: row }) =>
        typeof row === 'string' ? (
          <Text role="heading" variant="heading" color="accent" style={styles.letter}>
            {row}
          </Text>
        ) : (
          <ListRow
            title={row.name}
            subtitle={formatContentText(row.definition)}
            onPress={() => onSelect(row)}
          />
        )
      }
    />
  );
}

const styles = StyleSheet.create({ letter: { paddingVertical: SPACING.sm } });
