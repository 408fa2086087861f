import type { Preferences } from '../model/preferences'
import { loadPreferences, savePreferences } from '../storage/keyValues'
import type { AppStore } from './appStore'
import { showSaveError } from './toastActions'

export async function updatePreferences(
  store: AppStore,
  changes: Partial<Preferences>,
): Promise<void> {
  const { keyValueStorage } = store.services
  const preferences = { ...store.getState().preferences, ...changes }
  store.setState({ preferences })
  try {
    await savePreferences(keyValueStorage, preferences)
  } catch (error) {
    store.setState({ preferences: await loadPreferences(keyValueStorage) })
    showSaveError(store, error)
  }
}
