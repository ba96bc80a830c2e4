import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { type ColorName, getTint, RADII, SPACING, useColors } from './theme';

/** Decorative: the text beside it must state the figure. `fraction` is clamped to 0–1. */
export function ProgressBar({
  fraction,
  color,
}: {
  fraction: number;
  color: ColorName;
}): ReactNode {
  const fill = useColors()[color];
  const widthPercent = 100 * Math.min(1, Math.max(0, fraction));
  return (
    <View aria-hidden style={[styles.bar, { backgroundColor: getTint(fill) }]}>
      <View style={[styles.bar, { backgroundColor: fill, width: `${widthPercent}%` }]} />
    </View>
  );
}

const styles = StyleSheet.create({ bar: { height: SPACING.sm, borderRadius: RADII.pill } });
