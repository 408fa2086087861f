import { parseJson } from '../format/parseJson'
import { preferencesSchema, type Preferences } from '../model/preferences'
import type { KeyValueStorage } from '../model/services'

const PREFERENCES_KEY = 'capward.preferences'

/** Returns the defaults when the stored value cannot be read, so that the grades still open. */
export async function loadPreferences(storage: KeyValueStorage): Promise<Preferences> {
  const json = await storage.getItem(PREFERENCES_KEY).catch(() => null)
  return preferencesSchema.safeParse(parseJson(json ?? '')).data ?? preferencesSchema.parse({})
}

export function savePreferences(storage: KeyValueStorage, preferences: Preferences): Promise<void> {
  return storage.setItem(PREFERENCES_KEY, JSON.stringify(preferences))
}
