import { assertBackupSize, parseBackup, serializeBackup, type Backup } from '../backup/backupFile'
import { formatFileDate } from '../format/dates'
import { getUserMessage } from '../model/errors'
import type { AppStore } from './appStore'
import { runWithErrorToast, showSaveError, showToast } from './toastActions'

export type BackupPickResult = { backup: Backup } | { errorMessage: string }

export async function shareBackup(store: AppStore): Promise<void> {
  const now = new Date()
  const fileName = `Capward-backup-${formatFileDate(now)}.json`
  await runWithErrorToast(
    store,
    'The backup wasn’t saved. Check that your phone has free space, then try again.',
    () => store.services.files.shareJson(fileName, serializeBackup(store.getState().record, now)),
  )
}

/** Resolves null when the student closes the file picker. Changes nothing. */
export async function pickBackup(store: AppStore): Promise<BackupPickResult | null> {
  try {
    const text = await store.services.files.pickTextFile(assertBackupSize)
    return text === null ? null : { backup: parseBackup(text) }
  } catch (error) {
    return {
      errorMessage: getUserMessage(
        error,
        'The file couldn’t be opened as text. Pick the .json file that Capward saved.',
      ),
    }
  }
}

export async function restoreBackup(store: AppStore, { record }: Backup): Promise<boolean> {
  try {
    await store.recordWriter.replaceRecord(record)
  } catch (error) {
    showSaveError(store, error)
    return false
  }
  store.setState({ setupStage: 'complete' })
  showToast(store, { message: 'Backup restored' })
  return true
}
