import { router } from 'expo-router';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import Settings from 'lucide-react-native/icons/settings';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { IconButton } from './icon-button';
import { Row } from './layout';
import { navigateBack } from './navigate-back';
import { Text } from './text';
import { MIN_TARGET_SIZE, SPACING } from './theme';
import { useFocusGuard } from './use-focus-guard';

export type ScreenHeaderProps = {
  variant: 'tab' | 'stack' | 'modal';
  title?: string;
  actions?: ReactNode;
};

export function ScreenHeader({ variant, title, actions }: ScreenHeaderProps): ReactNode {
  const leaveIfFocused = useFocusGuard();
  if (variant === 'tab') {
    return (
      <Row gap="sm" style={styles.header}>
        <Text role="heading" variant="title" isFlexible>
          {title}
        </Text>
        <IconButton icon={Settings} label="Settings" onPress={() => router.navigate('/settings')} />
        {actions}
      </Row>
    );
  }
  return (
    <Row gap="sm" justify="space-between" style={styles.header}>
      {variant === 'modal' ? (
        <IconButton icon={X} label="Close" onPress={() => leaveIfFocused(navigateBack)} />
      ) : (
        <IconButton icon={ChevronLeft} label="Back" onPress={() => leaveIfFocused(navigateBack)} />
      )}
      {title ? (
        <Text role="heading" weight="semibold" align="center" numberOfLines={1} isFlexible>
          {title}
        </Text>
      ) : null}
      <Row gap="sm" style={styles.actions}>
        {actions}
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.sm, paddingBottom: SPACING.md },
  actions: { minWidth: MIN_TARGET_SIZE },
});
