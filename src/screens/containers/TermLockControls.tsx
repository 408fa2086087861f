import { useNavigation } from '@react-navigation/native'
import { useState } from 'react'
import type { Course } from '../../model/course'
import type { Term } from '../../model/term'
import { useAppStore } from '../../state/storeContext'
import { lockTerm, setCurrentTerm, unlockTerm } from '../../state/termActions'
import { useRecord } from '../../state/useRecord'
import { describeUngradedCourses } from '../../terms/locking'
import { getTermLabel, getTermName } from '../../terms/termLabels'
import { findNextTerm, getCurrentTerm } from '../../terms/termQueries'
import { Button } from '../../ui/Button'
import { playSuccessHaptic } from '../../ui/haptics'
import { Notice } from '../../ui/Notice'
import { ConfirmSheet } from '../../ui/sheet/ConfirmSheet'
import { Row } from '../../ui/Stack'

interface LockProps {
  term: Term
  ungradedCourses: Course[]
  isRefused: boolean
  onRefuse: () => void
  onLocked: () => void
}

export function LockControls({ term, ungradedCourses, isRefused, onRefuse, onLocked }: LockProps) {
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

export function UnlockControls({ term }: { term: Term }) {
  const navigation = useNavigation()
  const store = useAppStore()
  const { terms } = useRecord()
  const [isConfirming, setIsConfirming] = useState(false)
  const nextTerm = term.id === getCurrentTerm(terms).id ? findNextTerm(terms) : undefined

  async function startTerm(termId: string) {
    if (await setCurrentTerm(store, termId)) navigation.goBack()
  }

  return (
    <Row gap="md">
      <Button
        fill
        tone="accent"
        icon="lock-open-outline"
        label="Unlock"
        onPress={() => setIsConfirming(true)}
      />
      {nextTerm && (
        <Button
          fill
          label={`Start ${getTermName(nextTerm)}`}
          onPress={() => startTerm(nextTerm.id)}
        />
      )}
      {isConfirming && (
        <ConfirmSheet
          title={`Unlock ${getTermLabel(term)}?`}
          message="You can edit its grades again. It leaves your transcript GPA until you lock it again."
          confirmLabel={`Unlock ${getTermName(term)}`}
          onConfirm={() => unlockTerm(store, term.id)}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </Row>
  )
}
