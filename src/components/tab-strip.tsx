import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Text } from './text';
import { SPACING, useColors } from './theme';
import { Touchable } from './touchable';
import { useIsNarrowWindow } from './use-is-narrow-window';

type TabStripProps<Tab> = { tabs: readonly Tab[]; selectedTab: Tab; onSelect: (tab: Tab) => void };

export function TabStrip<Tab extends string>({
  tabs,
  selectedTab,
  onSelect,
}: TabStripProps<Tab>): ReactNode {
  const colors = useColors();
  const isNarrow = useIsNarrowWindow();
  return (
    <ScrollView
      horizontal
      role="tablist"
      showsHorizontalScrollIndicator={false}
      style={[styles.strip, { borderColor: colors.border }]}
      contentContainerStyle={styles.content}
    >
      {tabs.map((tab) => (
        <Touchable
          key={tab}
          role="tab"
          aria-selected={tab === selectedTab}
          onPress={() => onSelect(tab)}
          style={[styles.tab, tab === selectedTab && { borderColor: colors.accent }]}
        >
          <Text
            variant={isNarrow ? 'small' : 'body'}
            weight="semibold"
            align="center"
            color={tab === selectedTab ? 'text' : 'textSecondary'}
          >
            {tab}
          </Text>
        </Touchable>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, flexShrink: 0, borderBottomWidth: 1 },
  content: { flexGrow: 1, justifyContent: 'space-between' },
  tab: { paddingHorizontal: SPACING.xs, borderBottomWidth: 2, borderColor: 'transparent' },
});
