import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon, type IconComponent } from './icon';
import { useControlFill } from './surface-context';
import { RADII, useColors } from './theme';
import { Touchable } from './touchable';

const CONTENT_COLORS = { filled: 'text', primary: 'onAccent', plain: 'textSecondary' } as const;

type IconButtonProps = {
  icon: IconComponent;
  label: string;
  onPress: () => void;
  variant?: keyof typeof CONTENT_COLORS;
  isDisabled?: boolean;
};

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'filled',
  isDisabled,
}: IconButtonProps): ReactNode {
  const fills = { filled: useControlFill(), primary: useColors().accent, plain: 'transparent' };
  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      disabled={isDisabled}
      style={[styles.button, { backgroundColor: fills[variant] }]}
    >
      <Icon icon={icon} color={CONTENT_COLORS[variant]} />
    </Touchable>
  );
}

const styles = StyleSheet.create({ button: { alignItems: 'center', borderRadius: RADII.pill } });
