import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from './theme';

type VirtualListProps<Item> = FlashListProps<Item> & {
  /** Loads its next page as the end of the list comes near. */
  pagedQuery?: UseInfiniteQueryResult<unknown>;
};

/** Mounts only the visible rows. Rows are recycled, so they must hold no state of their own. */
export function VirtualList<Item>({ pagedQuery, ...listProps }: VirtualListProps<Item>): ReactNode {
  function loadNextPage(): void {
    if (pagedQuery?.hasNextPage) void pagedQuery.fetchNextPage({ cancelRefetch: false });
  }
  return (
    <FlashList
      ItemSeparatorComponent={Gap}
      contentContainerStyle={styles.content}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      showsVerticalScrollIndicator={false}
      // Otherwise a row that is inserted at the top lands above the viewport.
      maintainVisibleContentPosition={{ disabled: true }}
      onEndReached={loadNextPage}
      onEndReachedThreshold={1}
      {...listProps}
    />
  );
}

function Gap(): ReactNode {
  return <View style={styles.gap} />;
}

const styles = StyleSheet.create({
  content: { paddingBottom: SPACING.lg },
  gap: { height: SPACING.md },
});
