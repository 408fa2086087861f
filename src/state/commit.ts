import type { RecordUpdate } from '../model/studentRecord'
import type { Term } from '../model/term'
import type { ToastContent } from '../ui/Toast'
import type { AppStore } from './appStore'
import { showSaveError, showToast } from './toastActions'

/** Applies `update` in one transaction. On failure it shows the error and resolves false. */
export async function commitRecord(
  store: AppStore,
  update: RecordUpdate,
  successToast?: ToastContent,
): Promise<boolean> {
  try {
    await store.recordWriter.applyUpdate(update)
  } catch (error) {
    showSaveError(store, error)
    return false
  }
  if (successToast) showToast(store, successToast)
  return true
}

export function commitTerms(
  store: AppStore,
  update: (terms: Term[]) => Term[],
  successToast?: ToastContent,
): Promise<boolean> {
  return commitRecord(store, (record) => ({ ...record, terms: update(record.terms) }), successToast)
}
