import Bell from 'lucide-react-native/icons/bell';
import ExternalLink from 'lucide-react-native/icons/external-link';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import Package from 'lucide-react-native/icons/package';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Notice } from '../../components/banner';
import { ListCard } from '../../components/card';
import { useReportedMutation } from '../../components/dialogs/use-reported-mutation';
import { ActionRow } from '../../components/list-row';
import { Section } from '../../components/section';
import { SPACING } from '../../components/theme';
import { useServices } from '../../context/services-context';
import { useSettings } from '../../context/settings-context';
import { useForegroundEffect } from '../../context/use-foreground-effect';
import { useNotificationPermission } from '../../context/use-notification-permission';
import {
  DAILY_TIP_HOUR,
  requestNotificationPermission,
  setNotificationEnabled,
  syncDailyTipNotification,
} from '../../services/notification-settings';
import { SwitchRow } from './switch-row';

export function NotificationsSection(): ReactNode {
  const { shouldNotifyLowStock, shouldNotifyDailyTip } = useSettings();
  const { data: permission } = useNotificationPermission();
  // The tip is scheduled once the user returns from allowing notifications.
  useForegroundEffect(useReportedMutation(syncDailyTipNotification));
  const setEnabled = useReportedMutation(setNotificationEnabled);
  const requestPermission = useReportedMutation(requestNotificationPermission);
  const isAnyEnabled = shouldNotifyLowStock || shouldNotifyDailyTip;

  return (
    <Section title="Notifications">
      <ListCard>
        <SwitchRow
          title="Low stock"
          subtitle="When a consumable runs low"
          icon={Package}
          isOn={shouldNotifyLowStock}
          onChange={(isOn) => setEnabled('shouldNotifyLowStock', isOn)}
        />
        <SwitchRow
          title="Daily tip"
          subtitle={`Each morning at ${DAILY_TIP_HOUR}:00`}
          icon={Lightbulb}
          isOn={shouldNotifyDailyTip}
          onChange={(isOn) => setEnabled('shouldNotifyDailyTip', isOn)}
        />
        {permission === 'undetermined' && isAnyEnabled && (
          <ActionRow label="Allow notifications" icon={Bell} onPress={requestPermission} />
        )}
        {permission === 'denied' && <DeniedNotice />}
      </ListCard>
    </Section>
  );
}

function DeniedNotice(): ReactNode {
  const { openSystemSettings } = useServices();
  return (
    <View style={styles.notice}>
      <Notice
        tone="warning"
        message="Your phone blocks Pritchel’s notifications. Low stock, tips and timers show only inside the app."
      />
      <ActionRow label="Open phone settings" icon={ExternalLink} onPress={openSystemSettings} />
    </View>
  );
}

const styles = StyleSheet.create({ notice: { paddingTop: SPACING.md } });
