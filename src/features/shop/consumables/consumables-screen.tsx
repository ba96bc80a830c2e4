import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { ListCard } from '../../../components/card';
import { Chip, ChipScroller } from '../../../components/chip';
import { SearchField } from '../../../components/search-field';
import type { Consumable } from '../../../domain/shop/consumable';
import { RecordListScreen } from '../record-list-screen';
import { RecordResults } from '../record-results';
import { EMPTY_CONSUMABLE_FILTER, useConsumableFilter } from '../shop-filter-stores';
import { useConsumableCounts, useConsumableList } from '../shop-queries';
import { ConsumableCard } from './consumable-card';
import { ConsumableRow } from './consumable-row';

export function ConsumablesScreen(): ReactNode {
  const filter = useConsumableFilter();
  const listQuery = useConsumableList(filter);
  const { isLowStockOnly } = filter;
  return (
    <RecordListScreen
      title="Consumables"
      addLabel="Add a consumable"
      onAdd={() => router.navigate('/consumables/new')}
      countsQuery={useConsumableCounts()}
      emptyState={{
        subject: 'consumables',
        title: 'No consumables yet',
        message: 'Count your fuel, belts and flux, and hear about it before they run out.',
      }}
    >
      {(counts) => (
        <>
          <SearchField
            label="Search consumables"
            query={filter.query}
            onChange={(query) => useConsumableFilter.setState({ query })}
          />
          <ChipScroller>
            <Chip
              label={`All ${counts.total}`}
              isSelected={!isLowStockOnly}
              onPress={() => useConsumableFilter.setState({ isLowStockOnly: false })}
            />
            <Chip
              label={`To reorder ${counts.lowStock}`}
              isSelected={isLowStockOnly}
              onPress={() => useConsumableFilter.setState({ isLowStockOnly: true })}
            />
          </ChipScroller>
          <RecordResults
            key={String(isLowStockOnly)}
            listQuery={listQuery}
            renderRow={isLowStockOnly ? renderReorderRow : renderCard}
            noResultsMessage={
              filter.query === '' ? 'Nothing is running low.' : 'Try another part of the name.'
            }
            onResetFilter={() => useConsumableFilter.setState(EMPTY_CONSUMABLE_FILTER)}
          />
        </>
      )}
    </RecordListScreen>
  );
}

function renderCard(consumable: Consumable): ReactElement {
  return <ConsumableCard consumable={consumable} />;
}

/** Has no plus button: a restocked row leaves this list, so the next tap would change another row. */
function renderReorderRow(consumable: Consumable): ReactElement {
  return (
    <ListCard>
      <ConsumableRow consumable={consumable} />
    </ListCard>
  );
}
