export type NotificationPermission = 'granted' | 'denied' | 'undetermined';
export type NotificationChannel = 'low_stock' | 'daily_tip' | 'timers';

export type NotificationTrigger =
  | { type: 'immediate' }
  | { type: 'time'; time: number }
  | { type: 'daily'; hour: number; minute: number };

export type LocalNotification = {
  /** Scheduling an id again replaces its pending notification. */
  id: string;
  channel: NotificationChannel;
  title: string;
  body: string;
  /** The route that a tap opens. */
  route: string;
  trigger: NotificationTrigger;
};

export type Notifications = {
  getPermission: () => Promise<NotificationPermission>;
  /** Prompts where the system still allows it. Call it at first use, never at launch. */
  requestPermission: () => Promise<NotificationPermission>;
  /** Shows nothing without permission. iOS keeps at most 64 pending. */
  schedule: (notification: LocalNotification) => Promise<void>;
  cancel: (notificationId: string) => Promise<void>;
  cancelAll: () => Promise<void>;
  /** Also reports the tap that launched the app. Returns the function that unsubscribes. */
  subscribeToTaps: (onTap: (route: string) => void) => () => void;
  /** Null where the system delivers on time without a setting. */
  openExactAlarmSettings: (() => Promise<void>) | null;
};
