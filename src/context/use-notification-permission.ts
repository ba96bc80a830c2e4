import type { UseQueryResult } from '@tanstack/react-query';
import type { NotificationPermission } from '../services/interfaces/notifications';
import { useServiceQuery } from './service-queries';
import { useForegroundEffect } from './use-foreground-effect';

/** Follows a change that the user makes in the system settings. */
export function useNotificationPermission(): UseQueryResult<NotificationPermission> {
  const permissionQuery = useServiceQuery(['notificationPermission'], ({ notifications }) =>
    notifications.getPermission(),
  );
  useForegroundEffect(permissionQuery.refetch);
  return permissionQuery;
}
