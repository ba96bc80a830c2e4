import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Notice } from '../../../components/banner';
import { Card } from '../../../components/card';
import { ActionRow } from '../../../components/list-row';
import { useServices } from '../../../context/services-context';
import { useNotificationPermission } from '../../../context/use-notification-permission';

/** Says how to get timely alerts, where the phone's settings would withhold or delay them. */
export function AlertSettingsCard(): ReactNode {
  const { notifications, openSystemSettings } = useServices();
  const { data: permission } = useNotificationPermission();

  if (permission === undefined) return null;
  if (permission !== 'granted') {
    return (
      <Card style={styles.card}>
        <Notice
          tone="warning"
          message="Notifications are off, so a timer can only vibrate, and only while Pritchel is open."
        />
        <ActionRow icon={Settings} label="Open Settings" onPress={openSystemSettings} />
      </Card>
    );
  }
  if (notifications.openExactAlarmSettings === null) return null;
  return (
    <Card style={styles.card}>
      <Notice
        tone="textSecondary"
        message="This phone may ring minutes late unless Pritchel is allowed under “Alarms & reminders”. This screen is always on time."
      />
      <ActionRow
        icon={AlarmClock}
        label="Allow exact alarms"
        onPress={notifications.openExactAlarmSettings}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: 0, paddingBottom: 0 } });
