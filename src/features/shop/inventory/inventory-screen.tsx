import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Chip, ChipScroller } from '../../../components/chip';
import { SearchField } from '../../../components/search-field';
import {
  ITEM_CATEGORIES,
  ITEM_CATEGORY_LABELS,
  ITEM_CONDITION_LABELS,
} from '../../../domain/shop/inventory-item';
import type { ItemCounts, ItemGroup } from '../../../services/database/inventory-list';
import { RecordListScreen } from '../record-list-screen';
import { RecordResults } from '../record-results';
import { EMPTY_ITEM_FILTER, useItemFilter } from '../shop-filter-stores';
import { useItemCounts, useItemList } from '../shop-queries';
import { ItemCard } from './item-card';

const GROUPS: ItemGroup[] = ['needs_repair', ...ITEM_CATEGORIES];
const GROUP_LABELS: Record<ItemGroup, string> = {
  ...ITEM_CATEGORY_LABELS,
  needs_repair: ITEM_CONDITION_LABELS.needs_repair,
};

export function InventoryScreen(): ReactNode {
  const filter = useItemFilter();
  const listQuery = useItemList(filter);
  return (
    <RecordListScreen
      title="Inventory"
      addLabel="Add an item"
      onAdd={() => router.navigate('/inventory/new')}
      countsQuery={useItemCounts()}
      emptyState={{
        subject: 'anvil',
        title: 'Nothing on the rack yet',
        message: 'List your bars and tools, to see what you can cut from and what needs repair.',
      }}
    >
      {(counts) => (
        <>
          <SearchField
            label="Search inventory"
            query={filter.query}
            onChange={(query) => useItemFilter.setState({ query })}
          />
          <GroupFilter counts={counts} selectedGroup={filter.group} />
          <RecordResults
            key={filter.group}
            listQuery={listQuery}
            renderRow={(item) => <ItemCard item={item} />}
            noResultsMessage="Search by name, steel, mill heat number or note, or try another category."
            onResetFilter={() => useItemFilter.setState(EMPTY_ITEM_FILTER)}
          />
        </>
      )}
    </RecordListScreen>
  );
}

type GroupFilterProps = { counts: ItemCounts; selectedGroup: ItemGroup | null };

function GroupFilter({ counts, selectedGroup }: GroupFilterProps): ReactNode {
  const visibleGroups = GROUPS.filter(
    (group) => (counts[group] ?? 0) > 0 || group === selectedGroup,
  );
  return (
    <ChipScroller>
      <Chip
        label={`All ${counts.total}`}
        isSelected={selectedGroup === null}
        onPress={() => useItemFilter.setState({ group: null })}
      />
      {visibleGroups.map((group) => (
        <Chip
          key={group}
          label={`${GROUP_LABELS[group]} ${counts[group] ?? 0}`}
          isSelected={group === selectedGroup}
          onPress={() => useItemFilter.setState({ group })}
        />
      ))}
    </ChipScroller>
  );
}
