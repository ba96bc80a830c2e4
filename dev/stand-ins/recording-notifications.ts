import type {
  LocalNotification,
  NotificationPermission,
  Notifications,
} from '../../src/services/interfaces/notifications';

export type RecordingNotifications = Notifications & {
  permission: NotificationPermission;
  /** The notifications with an immediate trigger, in order. */
  delivered: LocalNotification[];
  /** The others, by id. */
  pending: Map<string, LocalNotification>;
  simulateTap: (notification: LocalNotification) => void;
};

/** Records what a phone would show. A request grants an undetermined permission. */
export function createRecordingNotifications(
  permission: NotificationPermission,
): RecordingNotifications {
  const tapListeners = new Set<(route: string) => void>();
  const recorder: RecordingNotifications = {
    permission,
    delivered: [],
    pending: new Map(),
    simulateTap: ({ route }) => tapListeners.forEach((onTap) => onTap(route)),
    getPermission: async () => recorder.permission,
    async requestPermission() {
      if (recorder.permission === 'undetermined') recorder.permission = 'granted';
      return recorder.permission;
    },
    async schedule(notification) {
      if (recorder.permission !== 'granted') return;
      if (notification.trigger.type === 'immediate') recorder.delivered.push(notification);
      else recorder.pending.set(notification.id, notification);
    },
    cancel: async (notificationId) => void recorder.pending.delete(notificationId),
    cancelAll: async () => recorder.pending.clear(),
    subscribeToTaps(onTap) {
      tapListeners.add(onTap);
      return () => void tapListeners.delete(onTap);
    },
    openExactAlarmSettings: null,
  };
  return recorder;
}
