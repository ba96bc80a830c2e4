import { useEffect } from 'react';
import { AppState } from 'react-native';

/** Calls `onForeground` each time the app becomes active, as after a visit to the system settings. */
export function useForegroundEffect(onForeground: () => unknown): void {
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') onForeground();
    });
    return () => subscription.remove();
  }, [onForeground]);
}
