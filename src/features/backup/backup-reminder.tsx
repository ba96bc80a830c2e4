import { router } from 'expo-router';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useReportedMutation } from '../../components/dialogs/use-reported-mutation';
import { Icon } from '../../components/icon';
import { IconButton } from '../../components/icon-button';
import { Column, Row } from '../../components/layout';
import { Text } from '../../components/text';
import { getTint, RADII, SPACING, useColors } from '../../components/theme';
import { Touchable } from '../../components/touchable';
import { useToday } from '../../context/today-context';
import { isReminderDue } from '../../domain/backup/backup-status';
import { dismissBackupReminder } from '../../services/database/backup-state';
import { useBackupStatus } from './backup-queries';
import { getStatusHeading } from './status-heading';

/** Renders nothing until the journal has changes and has gone 30 days without a backup. */
export function BackupReminder(): ReactNode {
  const { data: status } = useBackupStatus();
  const today = useToday();
  const colors = useColors();
  const dismissReminder = useReportedMutation(dismissBackupReminder);
  if (!status || !isReminderDue(status, today)) return null;

  return (
    <Row gap="none" style={[styles.reminder, { backgroundColor: getTint(colors.warning) }]}>
      <Touchable onPress={() => router.navigate('/settings/backup')} style={styles.link}>
        <Row>
          <Icon icon={ShieldAlert} color="warning" size={28} />
          <Column gap="none" isFlexible>
            <Text weight="semibold" color="warning">
              Back up your journal
            </Text>
            <Text variant="small">{getStatusHeading(status).title}</Text>
          </Column>
        </Row>
      </Touchable>
      <IconButton icon={X} label="Remind me in 30 days" variant="plain" onPress={dismissReminder} />
    </Row>
  );
}

const styles = StyleSheet.create({
  reminder: { borderRadius: RADII.card, paddingRight: SPACING.xs },
  link: { flex: 1, paddingLeft: SPACING.lg, paddingVertical: SPACING.md },
});
