import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { Button } from '../../components/button';
import { NoResults } from '../../components/empty-state';
import { QueryView } from '../../components/query-view';
import { VirtualList } from '../../components/virtual-list';

type RecordResultsProps<Row> = {
  listQuery: UseInfiniteQueryResult<Row[]>;
  renderRow: (row: Row) => ReactElement;
  noResultsMessage: string;
  onResetFilter: () => void;
};

/** The rows that match a list's search and filter. */
export function RecordResults<Row extends { id: string }>({
  listQuery,
  renderRow,
  noResultsMessage,
  onResetFilter,
}: RecordResultsProps<Row>): ReactNode {
  return (
    <QueryView query={listQuery}>
      {(rows) =>
        rows.length > 0 ? (
          <VirtualList
            data={rows}
            pagedQuery={listQuery}
            keyExtractor={({ id }) => id}
            renderItem={({ item }) => renderRow(item)}
          />
        ) : (
          <NoResults
            message={noResultsMessage}
            action={<Button label="Show all" variant="secondary" onPress={onResetFilter} />}
          />
        )
      }
    </QueryView>
  );
}
