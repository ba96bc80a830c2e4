import type { Settings } from '../domain/settings';
import type { LocalNotification } from './interfaces/notifications';
import type { Services } from './services';
import { getSettings, updateSettings } from './settings';

export type NotificationSetting = keyof Pick<
  Settings,
  'shouldNotifyLowStock' | 'shouldNotifyDailyTip'
>;

export const DAILY_TIP_HOUR = 9;

const DAILY_TIP_NOTIFICATION: LocalNotification = {
  id: 'daily-tip',
  channel: 'daily_tip',
  title: 'Today’s tip is ready',
  body: 'Read it to keep your streak going.',
  route: '/daily-tip',
  trigger: { type: 'daily', hour: DAILY_TIP_HOUR, minute: 0 },
};

/** Schedules or cancels the daily tip, to match its setting. */
export async function syncDailyTipNotification(services: Services): Promise<void> {
  const { shouldNotifyDailyTip } = await getSettings(services);
  const { notifications } = services;
  // iOS refuses to schedule without permission.
  if (shouldNotifyDailyTip && (await notifications.getPermission()) === 'granted') {
    await notifications.schedule(DAILY_TIP_NOTIFICATION);
  } else {
    await notifications.cancel(DAILY_TIP_NOTIFICATION.id);
  }
}

export async function requestNotificationPermission(services: Services): Promise<void> {
  await services.notifications.requestPermission();
  await syncDailyTipNotification(services);
}

/** Keeps the choice when permission is denied, so that it applies once the user allows it. */
export async function setNotificationEnabled(
  services: Services,
  setting: NotificationSetting,
  isEnabled: boolean,
): Promise<void> {
  await updateSettings(services, { [setting]: isEnabled });
  await (isEnabled ? requestNotificationPermission(services) : syncDailyTipNotification(services));
}
