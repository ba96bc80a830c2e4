import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Row } from '../../../components/layout';
import { Text } from '../../../components/text';
import { RADII, SPACING, useColors } from '../../../components/theme';
import { Touchable } from '../../../components/touchable';
import { LESSON_PAGES, type LessonPage } from './open-lesson-store';

type PageTabsProps = { selectedPage: LessonPage; onSelect: (page: LessonPage) => void };

/** A progress bar whose segments open their pages. */
export function PageTabs({ selectedPage, onSelect }: PageTabsProps): ReactNode {
  const colors = useColors();
  const selectedIndex = LESSON_PAGES.indexOf(selectedPage);
  return (
    <Row role="tablist" gap="xs" style={styles.tabs}>
      {LESSON_PAGES.map((page, index) => (
        <Touchable
          key={page}
          role="tab"
          aria-selected={page === selectedPage}
          onPress={() => onSelect(page)}
          style={styles.tab}
        >
          <View
            style={[
              styles.segment,
              { backgroundColor: index <= selectedIndex ? colors.accent : colors.border },
            ]}
          />
          <Text
            variant="caption"
            align="center"
            numberOfLines={1}
            color={page === selectedPage ? 'text' : 'textSecondary'}
          >
            {page}
          </Text>
        </Touchable>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  tabs: { marginVertical: -SPACING.sm },
  tab: { flex: 1, gap: SPACING.xs },
  segment: { height: 5, borderRadius: RADII.pill },
});
