import type { Backup } from '../../backup/backupFile'
import { BackupSummary } from '../../backup/BackupSummary'
import { pickBackup, restoreBackup, type BackupPickResult } from '../../state/backupActions'
import { useAppState, useAppStore } from '../../state/storeContext'
import { IconBadge } from '../../ui/IconBadge'
import { ListRow } from '../../ui/ListRow'
import { Notice } from '../../ui/Notice'
import { ConfirmSheet } from '../../ui/sheet/ConfirmSheet'
import { useExclusiveTask } from '../../ui/useExclusiveTask'

export function RestoreBackupRow() {
  const store = useAppStore()
  const hasData = useAppState((state) => state.setupStage !== 'onboarding')
  const { runningTask, outcome, runTask, clearOutcome } = useExclusiveTask<
    'pick',
    BackupPickResult
  >()
  const pickFile = () => runTask('pick', () => pickBackup(store))

  async function confirmRestore(backup: Backup) {
    if (await restoreBackup(store, backup)) clearOutcome()
  }

  return (
    <>
      <ListRow
        title="Restore from a backup"
        leading={<IconBadge icon="folder-open-outline" />}
        isLoading={runningTask !== null}
        onPress={pickFile}
      />
      {outcome && 'backup' in outcome && (
        <ConfirmSheet
          title="Restore this backup?"
          message={
            hasData
              ? 'It replaces all classes, grades, rules, goals and schools on this phone. That can’t be undone.'
              : 'It brings back your classes, grades, rules, goals and schools.'
          }
          confirmLabel={hasData ? 'Replace my data' : 'Restore'}
          isDestructive={hasData}
          onConfirm={() => confirmRestore(outcome.backup)}
          onCancel={clearOutcome}
        >
          <BackupSummary backup={outcome.backup} />
        </ConfirmSheet>
      )}
      {outcome && 'errorMessage' in outcome && (
        <ConfirmSheet
          title="That file can’t be restored"
          message="Nothing on this phone was changed."
          confirmLabel="Pick another file"
          onConfirm={pickFile}
          onCancel={clearOutcome}
        >
          <Notice isAlert tone="danger" message={outcome.errorMessage} />
        </ConfirmSheet>
      )}
    </>
  )
}
