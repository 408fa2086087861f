import { parseJson } from '../format/parseJson'
import { entitlementSchema, type Entitlement } from '../model/billing'
import { preferencesSchema, type Preferences } from '../model/preferences'
import type { KeyValueStorage } from '../model/services'

const PREFERENCES_KEY = 'capward.preferences'
const ENTITLEMENT_KEY = 'capward.entitlement'

/** An unreadable value counts as absent, so that it never keeps the grades from opening. */
async function readJson(storage: KeyValueStorage, key: string): Promise<unknown> {
  const json = await storage.getItem(key).catch(() => null)
  return json === null ? undefined : parseJson(json)
}

export async function loadPreferences(storage: KeyValueStorage): Promise<Preferences> {
  const result = preferencesSchema.safeParse(await readJson(storage, PREFERENCES_KEY))
  return result.data ?? preferencesSchema.parse({})
}

export function savePreferences(storage: KeyValueStorage, preferences: Preferences): Promise<void> {
  return storage.setItem(PREFERENCES_KEY, JSON.stringify(preferences))
}

export async function loadEntitlement(storage: KeyValueStorage): Promise<Entitlement | null> {
  return entitlementSchema.safeParse(await readJson(storage, ENTITLEMENT_KEY)).data ?? null
}

export function saveEntitlement(storage: KeyValueStorage, entitlement: Entitlement): Promise<void> {
  return storage.setItem(ENTITLEMENT_KEY, JSON.stringify(entitlement))
}
