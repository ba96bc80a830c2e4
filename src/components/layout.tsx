import type { ReactNode } from 'react';
import { type FlexStyle, View, type ViewProps } from 'react-native';
import { SPACING } from './theme';

type LayoutProps = ViewProps & {
  gap?: keyof typeof SPACING;
  align?: FlexStyle['alignItems'];
  justify?: FlexStyle['justifyContent'];
  /** Takes the free space of its parent. */
  isFlexible?: boolean;
};

export function Column({
  gap = 'md',
  align,
  justify,
  isFlexible,
  style,
  ...viewProps
}: LayoutProps): ReactNode {
  return (
    <View
      style={[
        { gap: SPACING[gap], alignItems: align, justifyContent: justify },
        isFlexible && { flex: 1 },
        style,
      ]}
      {...viewProps}
    />
  );
}

export function Row({
  align = 'center',
  shouldWrap,
  style,
  ...layoutProps
}: LayoutProps & { shouldWrap?: boolean }): ReactNode {
  return (
    <Column
      align={align}
      style={[{ flexDirection: 'row', flexWrap: shouldWrap ? 'wrap' : 'nowrap' }, style]}
      {...layoutProps}
    />
  );
}
