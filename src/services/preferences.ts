import type { z } from 'zod';

export type PreferenceStore = {
  getAllKeys: () => Promise<readonly string[]>;
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
  removeItem: (key: string) => Promise<void>;
};

/** A JSON value under one key of the preference store. */
export type Preference<Value> = { key: string; schema: z.ZodType<Value> };

/** Returns null when nothing is stored. */
export async function readPreference<Value>(
  store: PreferenceStore,
  preference: Preference<Value>,
): Promise<Value | null> {
  const json = await store.getItem(preference.key);
  return json === null ? null : preference.schema.parse(JSON.parse(json));
}

/** A null `value` removes the preference. */
export function writePreference<Value>(
  store: PreferenceStore,
  preference: Preference<Value>,
  value: Value | null,
): Promise<void> {
  return value === null
    ? store.removeItem(preference.key)
    : store.setItem(preference.key, JSON.stringify(value));
}
