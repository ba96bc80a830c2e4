import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Notice } from '../../../components/banner';
import { Chip, ChipScroller } from '../../../components/chip';
import { Screen } from '../../../components/screen';
import { SPACING } from '../../../components/theme';
import { VirtualList } from '../../../components/virtual-list';
import {
  HANDLE_FAMILIES,
  HANDLE_FAMILY_LABELS,
  HANDLE_MATERIALS,
  HANDLE_PROPERTIES,
  type HandleListOptions,
  listHandleMaterials,
} from '../../../domain/shop/handle-materials';
import { useHandleListOptions } from '../shop-filter-stores';
import { MaterialCard } from './material-card';

const SORT_KEYS = ['name', ...HANDLE_PROPERTIES] as const;
const SORT_LABELS: Record<HandleListOptions['sortKey'], string> = {
  name: 'A to Z',
  stability: 'Most stable',
  toughness: 'Toughest',
  wetGrip: 'Best wet grip',
  workability: 'Easiest to work',
  cost: 'Cheapest',
};

export function HandleMaterialsScreen(): ReactNode {
  const listOptions = useHandleListOptions();
  const { family, sortKey } = listOptions;
  return (
    <Screen title="Handle materials" isScrollable={false}>
      <FamilyFilter />
      <SortChips />
      <VirtualList
        key={`${family}-${sortKey}`}
        tabIndex={0}
        data={listHandleMaterials(listOptions)}
        keyExtractor={({ name }) => name}
        renderItem={({ item }) => <MaterialCard material={item} sortKey={sortKey} />}
        ListHeaderComponent={
          <View style={styles.notice}>
            <Notice
              tone="textSecondary"
              message="Ratings are a guide, not measurements. No dust is safe: wear a respirator for all of these."
            />
          </View>
        }
      />
    </Screen>
  );
}

function FamilyFilter(): ReactNode {
  const selectedFamily = useHandleListOptions(({ family }) => family);
  return (
    <ChipScroller>
      {[null, ...HANDLE_FAMILIES].map((family) => (
        <Chip
          key={family}
          label={family === null ? `All ${HANDLE_MATERIALS.length}` : HANDLE_FAMILY_LABELS[family]}
          isSelected={family === selectedFamily}
          onPress={() => useHandleListOptions.setState({ family })}
        />
      ))}
    </ChipScroller>
  );
}

function SortChips(): ReactNode {
  const selectedSortKey = useHandleListOptions(({ sortKey }) => sortKey);
  return (
    <ChipScroller>
      {SORT_KEYS.map((sortKey) => (
        <Chip
          key={sortKey}
          label={SORT_LABELS[sortKey]}
          isSelected={sortKey === selectedSortKey}
          onPress={() => useHandleListOptions.setState({ sortKey })}
        />
      ))}
    </ChipScroller>
  );
}

const styles = StyleSheet.create({ notice: { paddingBottom: SPACING.md } });
