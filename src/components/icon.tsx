import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { type ColorName, RADII, useColors } from './theme';

export type IconComponent = LucideIcon;
type IconProps = { icon: IconComponent; color?: ColorName; size?: number };

export function Icon({ icon: Glyph, color = 'text', size = 22 }: IconProps): ReactNode {
  const colors = useColors();
  return (
    <View aria-hidden>
      <Glyph color={colors[color]} size={size} strokeWidth={1.9} />
    </View>
  );
}

/** An icon on a rounded square, which leads a list row. */
export function IconTile({ icon, color = 'accent' }: Omit<IconProps, 'size'>): ReactNode {
  const colors = useColors();
  return (
    <View style={[styles.tile, { backgroundColor: colors.surfaceRaised }]}>
      <Icon icon={icon} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: 40,
    height: 40,
    borderRadius: RADII.field,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
