import { Mutex } from 'async-mutex';
import { getDefaultSettings, type Settings, settingsSchema } from '../domain/settings';
import { type Preference, readPreference, writePreference } from './preferences';
import type { Services } from './services';

export const SETTINGS_PREFERENCE: Preference<Partial<Settings>> = {
  key: 'settings',
  schema: settingsSchema.partial(),
};
const updateMutex = new Mutex();

export async function getSettings({ preferences, locale }: Services): Promise<Settings> {
  return {
    ...getDefaultSettings(locale),
    ...(await readPreference(preferences, SETTINGS_PREFERENCE)),
  };
}

export function updateSettings(services: Services, changes: Partial<Settings>): Promise<void> {
  return updateMutex.runExclusive(async () => {
    const settings = { ...(await getSettings(services)), ...changes };
    await writePreference(services.preferences, SETTINGS_PREFERENCE, settings);
  });
}

/** Stores the locale's default for each unset setting, so that a change of region does not relabel prices. */
export function storeDefaultSettings(services: Services): Promise<void> {
  return updateSettings(services, {});
}
