import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from './text';
import { type ColorName, getTint, RADII, SPACING, useColors } from './theme';

export function Badge({
  label,
  color = 'textSecondary',
}: {
  label: string;
  color?: ColorName;
}): ReactNode {
  const colors = useColors();
  return (
    <View style={[styles.badge, { backgroundColor: getTint(colors[color]) }]}>
      <Text variant="caption" weight="semibold" color={color}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexShrink: 1,
    borderRadius: RADII.badge,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
  },
});
