import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { Icon, type IconComponent } from './icon';
import { Text } from './text';
import { type ColorName, RADII, SPACING, useColors } from './theme';
import { Touchable } from './touchable';
import { useIsNarrowWindow } from './use-is-narrow-window';

const VARIANT_COLORS = {
  primary: { fill: 'accent', content: 'onAccent' },
  secondary: { fill: 'surfaceRaised', content: 'text' },
  contrast: { fill: 'text', content: 'background' },
  destructive: { fill: 'danger', content: 'onAccent' },
} satisfies Record<string, { fill: ColorName; content: ColorName }>;

type ButtonProps = {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANT_COLORS;
  icon?: IconComponent;
  isBusy?: boolean;
  isDisabled?: boolean;
  /** Shares the width of its row. */
  isFlexible?: boolean;
};

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isBusy,
  isDisabled,
  isFlexible,
}: ButtonProps): ReactNode {
  const colors = useColors();
  // Buttons that share a narrow row need the icon's room for their labels.
  const isCompact = useIsNarrowWindow() && isFlexible;
  const { fill, content } = VARIANT_COLORS[variant];
  return (
    <Touchable
      onPress={() => onPress()}
      disabled={isDisabled || isBusy}
      aria-busy={isBusy}
      style={[styles.button, { backgroundColor: colors[fill] }, isFlexible && styles.flexible]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[content]} />}
      {!isBusy && !isCompact && icon && <Icon icon={icon} color={content} />}
      <Text color={content} weight="semibold" align="center">
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.xl,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.button,
  },
  flexible: { flexGrow: 1, flexShrink: 1, paddingHorizontal: SPACING.sm },
});
