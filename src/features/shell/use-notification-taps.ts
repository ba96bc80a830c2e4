import { router } from 'expo-router';
import { useEffect } from 'react';
import { useServices } from '../../context/services-context';

/** Opens the route of each tapped notification. */
export function useNotificationTaps(): void {
  const { notifications } = useServices();
  useEffect(
    () => notifications.subscribeToTaps((route) => router.navigate(route)),
    [notifications],
  );
}
