import { useFocusEffect } from 'expo-router';
import { useServices } from './services-context';

/** Keeps the display on while the calling screen is in front. */
export function useWakeLock(): void {
  useFocusEffect(useServices().acquireWakeLock);
}
