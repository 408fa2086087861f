import { useState } from 'react'
import type { Course } from '../../model/course'
import type { Term } from '../../model/term'
import { useAppStore } from '../../state/storeContext'
import { lockTerm } from '../../state/termActions'
import { describeUngradedCourses } from '../../terms/locking'
import { getTermLabel, getTermName } from '../../terms/termLabels'
import { Button } from '../../ui/Button'
import { playSuccessHaptic } from '../../ui/haptics'
import { Notice } from '../../ui/Notice'
import { ConfirmSheet } from '../../ui/sheet/ConfirmSheet'

interface Props {
  term: Term
  ungradedCourses: Course[]
  isRefused: boolean
  onRefuse: () => void
  onLocked: () => void
}

export function LockControls({ term, ungradedCourses, isRefused, onRefuse, onLocked }: Props) {
  const store = useAppStore()
  const [isConfirming, setIsConfirming] = useState(false)
  const canLock = ungradedCourses.length === 0

  async function confirmLock() {
    setIsConfirming(false)
    if (!(await lockTerm(store, term.id))) return
    playSuccessHaptic()
    onLocked()
  }

  return (
    <>
      {isRefused && !canLock && (
        <Notice isAlert tone="danger" message={describeUngradedCourses(ungradedCourses)} />
      )}
      <Button
        icon="lock-closed"
        label="Lock Term"
        onPress={canLock ? () => setIsConfirming(true) : onRefuse}
      />
      {isConfirming && (
        <ConfirmSheet
          title={`Lock ${getTermLabel(term)}?`}
          message="Its grades go on your transcript and become read-only. You can unlock the term later if one changes."
          confirmLabel={`Lock ${getTermName(term)}`}
          onConfirm={confirmLock}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  )
}
