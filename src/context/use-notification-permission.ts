import type { UseQueryResult } from '@tanstack/react-query';
import type { NotificationPermission } from '../services/interfaces/notifications';
import { useServiceQuery } from './service-queries';

export function useNotificationPermission(): UseQueryResult<NotificationPermission> {
  return useServiceQuery(['notificationPermission'], ({ notifications }) =>
    notifications.getPermission(),
  );
}
