import type { PreferenceStore } from '../../src/services/preferences';

export function createBrowserPreferences(storageName: string): PreferenceStore {
  const prefix = `${storageName}:`;
  return {
    getItem: async (key) => localStorage.getItem(prefix + key),
    setItem: async (key, value) => localStorage.setItem(prefix + key, value),
    removeItem: async (key) => localStorage.removeItem(prefix + key),
  };
}
