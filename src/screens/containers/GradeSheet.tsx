import { LetterPicker } from '../../classes/LetterPicker'
import { setGrade } from '../../state/classActions'
import { useAppStore } from '../../state/storeContext'
import { useRecord } from '../../state/useRecord'
import { type GradeInput } from '../../terms/courseUpdates'
import type { TermCourse } from '../../terms/termQueries'
import { playSelectionHaptic } from '../../ui/haptics'

export function GradeSheet({
  termCourse,
  onClose,
}: {
  termCourse: TermCourse
  onClose: () => void
}) {
  const store = useAppStore()
  const { ruleSet } = useRecord()
  function submitGrade(grade: GradeInput) {
    playSelectionHaptic()
    onClose()
    void setGrade(store, termCourse.course.id, grade)
  }
  return (
    <LetterPicker
      termCourse={termCourse}
      ruleSet={ruleSet}
      onSubmit={submitGrade}
      onClose={onClose}
    />
  )
}
