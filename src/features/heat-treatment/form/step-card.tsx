import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '../../../components/card';
import type { MenuAction } from '../../../components/dialogs/dialog-content';
import { MenuButton } from '../../../components/dialogs/menu-button';
import { Icon } from '../../../components/icon';
import { Row } from '../../../components/layout';
import { Text } from '../../../components/text';
import { SPACING } from '../../../components/theme';
import type { StepType } from '../../../domain/heat-treatment/step';
import { STEP_ICONS } from '../step-icons';

type StepCardProps = { type: StepType; title: string; actions: MenuAction[]; children: ReactNode };

export function StepCard({ type, title, actions, children }: StepCardProps): ReactNode {
  return (
    <Card>
      <Row gap="sm" style={styles.header}>
        <Icon icon={STEP_ICONS[type]} color="accent" size={20} />
        <Text role="heading" variant="section" isFlexible>
          {title}
        </Text>
        <MenuButton
          title={title}
          label={`Move or remove ${title}`}
          variant="plain"
          actions={actions}
        />
      </Row>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { marginTop: -SPACING.md, marginBottom: -SPACING.sm, marginRight: -SPACING.md },
});
