import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { NavigationContext } from 'expo-router/react-navigation';
import { createContext, type ReactNode, use, useLayoutEffect, useRef } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { SPACING } from './theme';

const ItemCountContext = createContext({ current: 0 });

type VirtualListProps<Item> = FlashListProps<Item> & {
  /** Loads its next page as the end of the list comes near. */
  pagedQuery?: UseInfiniteQueryResult<unknown>;
};

/** Mounts only the visible rows. Rows are recycled, so they must hold no state of their own. */
export function VirtualList<Item>({ pagedQuery, ...listProps }: VirtualListProps<Item>): ReactNode {
  const navigation = use(NavigationContext);
  const itemCountRef = useRef(0);
  useLayoutEffect(() => {
    itemCountRef.current = listProps.data?.length ?? 0;
  });

  function loadNextPage(): void {
    // The rows of a covered screen can measure as zero high, so that its end is always near.
    if (navigation && !navigation.isFocused()) return;
    if (pagedQuery?.hasNextPage) void pagedQuery.fetchNextPage({ cancelRefetch: false });
  }
  return (
    <ItemCountContext value={itemCountRef}>
      <FlashList
        CellRendererComponent={Cell}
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
    </ItemCountContext>
  );
}

/** FlashList throws on a layout event that arrives after the list has shrunk below the row's `index`. */
function Cell({ index, onLayout, ...viewProps }: ViewProps & { index: number }): ReactNode {
  const itemCountRef = use(ItemCountContext);
  return (
    <View {...viewProps} onLayout={(event) => index < itemCountRef.current && onLayout?.(event)} />
  );
}

function Gap(): ReactNode {
  return <View style={styles.gap} />;
}

const styles = StyleSheet.create({
  content: { paddingBottom: SPACING.lg },
  gap: { height: SPACING.md },
});
