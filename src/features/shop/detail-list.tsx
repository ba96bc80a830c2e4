import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '../../components/card';
import { Column } from '../../components/layout';
import { QueryView } from '../../components/query-view';
import { Text } from '../../components/text';
import { SPACING } from '../../components/theme';
import { VirtualList } from '../../components/virtual-list';

type DetailListProps<Row> = {
  listQuery: UseInfiniteQueryResult<Row[]>;
  renderRow: (row: Row) => ReactElement;
  emptyMessage: string;
  children: ReactNode;
};

/** The body of a detail screen: `children`, then the record's related rows, in one virtualized list. */
export function DetailList<Row extends { id: string }>({
  listQuery,
  renderRow,
  emptyMessage,
  children,
}: DetailListProps<Row>): ReactNode {
  return (
    <QueryView query={listQuery}>
      {(rows) => (
        <VirtualList
          data={rows}
          pagedQuery={listQuery}
          keyExtractor={({ id }) => id}
          renderItem={({ item }) => renderRow(item)}
          ListHeaderComponent={<Column style={styles.header}>{children}</Column>}
          ListEmptyComponent={
            <Card>
              <Text variant="small" color="textSecondary">
                {emptyMessage}
              </Text>
            </Card>
          }
        />
      )}
    </QueryView>
  );
}

const styles = StyleSheet.create({ header: { paddingBottom: SPACING.sm } });
