import { formatCount } from '../../format/text'
import { describeGpaPair } from '../../gpa/gpaLabels'
import { shareDreamList } from '../../state/collegeActions'
import { useGpaBreakdown } from '../../state/derivedData'
import { useAppState, useAppStore } from '../../state/storeContext'
import { useRecord } from '../../state/useRecord'
import { Button } from '../../ui/Button'
import { ListCard } from '../../ui/Card'
import { Notice } from '../../ui/Notice'
import { Sheet } from '../../ui/sheet/Sheet'
import { GpaSharingRow } from './GpaSharingRow'

export function ShareListSheet({ onClose }: { onClose: () => void }) {
  const store = useAppStore()
  const record = useRecord()
  const { currentGpa } = useGpaBreakdown(record)
  const includesGpa = useAppState((state) => state.preferences.includeGpaWhenSharing)

  return (
    <Sheet
      title={`Share ${formatCount(record.dreamCollegeIds.length, 'school')}`}
      onClose={onClose}
    >
      <ListCard>
        <GpaSharingRow />
      </ListCard>
      {includesGpa && currentGpa ? (
        <Notice
          tone="warning"
          icon="eye"
          title="Your GPA goes along."
          message={`Anyone with the link sees ${describeGpaPair(currentGpa)}.`}
        />
      ) : (
        <Notice
          tone="accent"
          icon="eye-off"
          title="Your GPA stays private."
          message="The link holds only your schools, without their labels."
        />
      )}
      <Button
        icon="share-outline"
        label="Share link"
        onPress={() => shareDreamList(store).then(onClose)}
      />
    </Sheet>
  )
}
