import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconComponent } from './icon';
import { Column } from './layout';
import { ScrollPane } from './scroll-pane';
import { Text } from './text';
import { type ColorName, getTint, RADII, SPACING, useColors } from './theme';

type EmptyStateProps = { drawing: ReactNode; title: string; message: string; action?: ReactNode };

/** Fills the free space with a drawing, one sentence and one action. */
export function EmptyState({ drawing, title, message, action }: EmptyStateProps): ReactNode {
  return (
    <ScrollPane>
      <Column gap="xl" align="center" justify="center" style={styles.content}>
        {drawing}
        <Column gap="sm" style={styles.text}>
          <Text role="heading" variant="heading" align="center">
            {title}
          </Text>
          <Text color="textSecondary" align="center">
            {message}
          </Text>
        </Column>
        {action}
      </Column>
    </ScrollPane>
  );
}

/** The drawing of a state that has no picture of its own. */
export function IconMedallion({
  icon,
  color = 'accent',
}: {
  icon: IconComponent;
  color?: ColorName;
}): ReactNode {
  const tint = getTint(useColors()[color]);
  return (
    <View style={[styles.halo, { borderColor: tint }]}>
      <View style={[styles.medallion, { backgroundColor: tint }]}>
        <Icon icon={icon} color={color} size={40} />
      </View>
    </View>
  );
}

export function NoResults({
  message,
  action,
}: Pick<EmptyStateProps, 'message' | 'action'>): ReactNode {
  return (
    <EmptyState
      drawing={<IconMedallion icon={SearchX} color="textSecondary" />}
      title="Nothing matches"
      message={message}
      action={action}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingVertical: SPACING.xl },
  text: { maxWidth: 310 },
  halo: { padding: SPACING.sm, borderWidth: 2, borderRadius: RADII.pill },
  medallion: { padding: SPACING.xl, borderRadius: RADII.pill },
});
