import { sendIntent } from 'expo-linking';
import * as ExpoNotifications from 'expo-notifications';
import { Platform } from 'react-native';
import type {
  LocalNotification,
  NotificationChannel,
  NotificationPermission,
  Notifications,
} from '../interfaces/notifications';

const ANDROID_12_API_LEVEL = 31;
const CHANNELS: Record<NotificationChannel, ExpoNotifications.NotificationChannelInput> = {
  low_stock: { name: 'Low stock', importance: ExpoNotifications.AndroidImportance.HIGH },
  daily_tip: { name: 'Daily tip', importance: ExpoNotifications.AndroidImportance.DEFAULT },
  timers: { name: 'Heat-treatment timers', importance: ExpoNotifications.AndroidImportance.MAX },
};

/** Android shows no permission prompt before a channel exists. */
async function createAndroidChannels(): Promise<void> {
  if (Platform.OS !== 'android') return;
  for (const [channelId, channel] of Object.entries(CHANNELS)) {
    await ExpoNotifications.setNotificationChannelAsync(channelId, channel);
  }
}

function convertTrigger({
  trigger,
  channel: channelId,
}: LocalNotification): ExpoNotifications.NotificationTriggerInput {
  const { DAILY, DATE } = ExpoNotifications.SchedulableTriggerInputTypes;
  switch (trigger.type) {
    case 'immediate':
      return { channelId };
    case 'time':
      return { type: DATE, date: trigger.time, channelId };
    case 'daily':
      return { type: DAILY, hour: trigger.hour, minute: trigger.minute, channelId };
  }
}

function convertPermission({
  granted,
  canAskAgain,
}: ExpoNotifications.NotificationPermissionsStatus): NotificationPermission {
  if (granted) return 'granted';
  // Android 13 reports "denied" before it has ever asked.
  return canAskAgain ? 'undetermined' : 'denied';
}

function subscribeToTaps(onTap: (route: string) => void): () => void {
  function reportTap(response: ExpoNotifications.NotificationResponse | null): void {
    const route = response?.notification.request.content.data?.route;
    if (typeof route !== 'string') return;
    ExpoNotifications.clearLastNotificationResponse();
    onTap(route);
  }
  reportTap(ExpoNotifications.getLastNotificationResponse());
  const subscription = ExpoNotifications.addNotificationResponseReceivedListener(reportTap);
  return () => subscription.remove();
}

export function createNotifications(): Notifications {
  // Without a handler, nothing shows while the app is open.
  ExpoNotifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });
  const hasExactAlarmSetting =
    Platform.OS === 'android' && Platform.Version >= ANDROID_12_API_LEVEL;

  return {
    getPermission: async () => convertPermission(await ExpoNotifications.getPermissionsAsync()),
    async requestPermission() {
      await createAndroidChannels();
      const { granted } = await ExpoNotifications.requestPermissionsAsync();
      return granted ? 'granted' : 'denied';
    },
    async schedule(notification) {
      const { id, title, body, route } = notification;
      await createAndroidChannels();
      await ExpoNotifications.scheduleNotificationAsync({
        identifier: id,
        content: { title, body, sound: true, data: { route } },
        trigger: convertTrigger(notification),
      });
    },
    cancel: ExpoNotifications.cancelScheduledNotificationAsync,
    cancelAll: ExpoNotifications.cancelAllScheduledNotificationsAsync,
    subscribeToTaps,
    openExactAlarmSettings: hasExactAlarmSetting
      ? () => sendIntent('android.settings.REQUEST_SCHEDULE_EXACT_ALARM')
      : null,
  };
}
