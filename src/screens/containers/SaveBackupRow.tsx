import { shareBackup } from '../../state/backupActions'
import { useAppStore } from '../../state/storeContext'
import { IconBadge } from '../../ui/IconBadge'
import { ListRow } from '../../ui/ListRow'
import { useExclusiveTask } from '../../ui/useExclusiveTask'

export function SaveBackupRow({ subtitle }: { subtitle?: string }) {
  const store = useAppStore()
  const { runningTask, runTask } = useExclusiveTask<'share', void>()
  return (
    <ListRow
      title="Save a backup"
      subtitle={subtitle}
      leading={<IconBadge icon="archive-outline" />}
      isLoading={runningTask !== null}
      onPress={() => runTask('share', () => shareBackup(store))}
    />
  )
}
