import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { IconMedallion } from '../../components/empty-state';
import type { IconComponent } from '../../components/icon';
import { Column } from '../../components/layout';
import { Text } from '../../components/text';
import { type ColorName, SPACING } from '../../components/theme';

export type TaskHeadingProps = {
  icon: IconComponent;
  color: ColorName;
  title: string;
  message: string;
};

export function TaskHeading({ icon, color, title, message }: TaskHeadingProps): ReactNode {
  return (
    <Column gap="sm" align="center" style={styles.heading}>
      <IconMedallion icon={icon} color={color} />
      <Text role="heading" variant="heading" align="center">
        {title}
      </Text>
      <Text color="textSecondary" align="center">
        {message}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: SPACING.sm, paddingBottom: SPACING.sm },
});
