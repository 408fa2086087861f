import { createStore, type StoreApi } from 'zustand/vanilla'
import { grantsAccess } from '../billing/entitlement'
import type { Entitlement } from '../model/billing'
import type { Preferences } from '../model/preferences'
import type { AppServices } from '../model/services'
import type { StudentRecord } from '../model/studentRecord'
import { loadEntitlement, loadPreferences } from '../storage/keyValues'
import { loadRecord } from '../storage/loadRecord'
import { prepareDatabase } from '../storage/prepareDatabase'
import { createRecordWriter, type RecordWriter } from '../storage/recordWriter'
import type { ToastContent } from '../ui/Toast'

export interface AppState {
  record: StudentRecord
  preferences: Preferences
  /** The result of the last successful check or purchase. */
  entitlement: Entitlement | null
  hasAccess: boolean
  /** `grid` is the Setup Grid that follows onboarding. It is not stored: a relaunch opens Home. */
  setupStage: 'onboarding' | 'grid' | 'complete'
  toast: (ToastContent & { id: string }) | null
}

/** Every action in this directory takes the store as its first argument. */
export interface AppStore extends StoreApi<AppState> {
  services: AppServices
  recordWriter: RecordWriter
}

/** Opens and migrates the database, then loads the whole record into a new store. */
export async function openAppStore(services: AppServices): Promise<AppStore> {
  const database = await services.openDatabase()
  await prepareDatabase(database)
  const [record, preferences, entitlement] = await Promise.all([
    loadRecord(database),
    loadPreferences(services.keyValueStorage),
    loadEntitlement(services.keyValueStorage),
  ])

  const store = createStore<AppState>(() => ({
    record,
    preferences,
    entitlement,
    hasAccess: grantsAccess(entitlement),
    setupStage: record.terms.length > 0 ? 'complete' : 'onboarding',
    toast: null,
  }))
  const recordWriter = createRecordWriter(database, record, (nextRecord) =>
    store.setState({ record: nextRecord }),
  )
  return { ...store, services, recordWriter }
}
