import { createContext, use } from 'react';
import type { Settings } from '../domain/settings';

/** Null only on the screens that show before start-up has finished. */
export const SettingsContext = createContext<Settings | null>(null);

export function useSettings(): Settings {
  const settings = use(SettingsContext);
  if (settings === null) throw new Error('useSettings requires a SettingsContext ancestor');
  return settings;
}
