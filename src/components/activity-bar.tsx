import ChevronUp from 'lucide-react-native/icons/chevron-up';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon, type IconComponent } from './icon';
import { Text } from './text';
import { SPACING, useColors } from './theme';
import { Touchable } from './touchable';

type ActivityBarProps = {
  icon: IconComponent;
  title: string;
  detail: string;
  color: 'accent' | 'warning';
  onPress: () => void;
};

/** A bar above the tabs that leads back to work in progress. */
export function ActivityBar({ icon, title, detail, color, onPress }: ActivityBarProps): ReactNode {
  return (
    <Touchable
      onPress={() => onPress()}
      style={[styles.bar, { backgroundColor: useColors()[color] }]}
    >
      <Icon icon={icon} color="onAccent" />
      <Text color="onAccent" weight="semibold" numberOfLines={1} isFlexible>
        {title}
      </Text>
      <Text color="onAccent" variant="section">
        {detail}
      </Text>
      <Icon icon={ChevronUp} color="onAccent" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
  },
});
