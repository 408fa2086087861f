import type { RecordUpdate } from '../model/studentRecord'
import type { Term } from '../model/term'
import type { AppStore } from './appStore'
import { showSaveError } from './toastActions'

/** Applies `update` in one transaction. On failure it shows the error and resolves false. */
export async function commitRecord(store: AppStore, update: RecordUpdate): Promise<boolean> {
  try {
    await store.recordWriter.applyUpdate(update)
    return true
  } catch (error) {
    showSaveError(store, error)
    return false
  }
}

export function commitTerms(store: AppStore, update: (terms: Term[]) => Term[]): Promise<boolean> {
  return commitRecord(store, (record) => ({ ...record, terms: update(record.terms) }))
}
