import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useControlFill } from './surface-context';
import { Text } from './text';
import { RADII, SPACING, useColors } from './theme';
import { Touchable } from './touchable';

type ChipProps = {
  label: string;
  isSelected: boolean;
  onPress: () => void;
  role?: 'radio' | 'checkbox';
};

export function Chip({ label, isSelected, onPress, role = 'radio' }: ChipProps): ReactNode {
  const colors = useColors();
  const fill = useControlFill();
  return (
    <Touchable
      role={role}
      aria-checked={isSelected}
      onPress={() => onPress()}
      style={[styles.chip, { backgroundColor: isSelected ? colors.text : fill }]}
    >
      <Text
        variant="small"
        weight="medium"
        color={isSelected ? 'background' : 'text'}
        align="center"
      >
        {label}
      </Text>
    </Touchable>
  );
}

/** One line of chips that scrolls from one edge of the screen to the other. */
export function ChipScroller({ children }: { children: ReactNode }): ReactNode {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.scrollerContent}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  chip: { borderRadius: RADII.pill, paddingHorizontal: SPACING.lg },
  scroller: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SPACING.lg },
  scrollerContent: { alignItems: 'center', gap: SPACING.sm, paddingHorizontal: SPACING.lg },
});
