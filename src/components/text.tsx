import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps, StyleSheet } from 'react-native';
import { type ColorName, FONT_FAMILIES, useColors } from './theme';

export type TextProps = NativeTextProps & {
  variant?: keyof typeof variants;
  color?: ColorName;
  weight?: 'regular' | 'medium' | 'semibold';
  align?: 'center' | 'right';
  /** Takes the free width of its row and wraps inside it. */
  isFlexible?: boolean;
};

/** Headings and figures are already large; at three times their size, a word would not fit a line. */
const MAX_LARGE_TEXT_SCALE = 1.4;
const MAX_BODY_TEXT_SCALE = 2;

export function Text({
  variant = 'body',
  color = 'text',
  weight,
  align,
  isFlexible,
  style,
  ...textProps
}: TextProps): ReactNode {
  const colors = useColors();
  const isLarge = variants[variant].fontFamily === FONT_FAMILIES.condensed;
  return (
    <NativeText
      maxFontSizeMultiplier={isLarge ? MAX_LARGE_TEXT_SCALE : MAX_BODY_TEXT_SCALE}
      style={[
        styles.base,
        variants[variant],
        { color: colors[color], textAlign: align },
        weight && { fontFamily: FONT_FAMILIES[weight] },
        isFlexible && styles.flexible,
        style,
      ]}
      {...textProps}
    />
  );
}

const variants = StyleSheet.create({
  display: { fontFamily: FONT_FAMILIES.condensed, fontSize: 64, lineHeight: 68 },
  title: { fontFamily: FONT_FAMILIES.condensed, fontSize: 36, lineHeight: 42 },
  figure: { fontFamily: FONT_FAMILIES.condensed, fontSize: 28, lineHeight: 32 },
  heading: { fontFamily: FONT_FAMILIES.condensed, fontSize: 26, lineHeight: 30 },
  section: { fontFamily: FONT_FAMILIES.condensed, fontSize: 20, lineHeight: 24 },
  body: { fontFamily: FONT_FAMILIES.regular, fontSize: 17, lineHeight: 22 },
  small: { fontFamily: FONT_FAMILIES.regular, fontSize: 15, lineHeight: 20 },
  caption: { fontFamily: FONT_FAMILIES.medium, fontSize: 13, lineHeight: 16 },
});

const styles = StyleSheet.create({
  base: { fontVariant: ['tabular-nums'], flexShrink: 1 },
  flexible: { flex: 1 },
});
