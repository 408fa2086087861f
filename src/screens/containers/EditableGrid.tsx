import { useNavigation } from '@react-navigation/native'
import { useState } from 'react'
import { acceptsGradeInput } from '../../classes/classRows'
import type { CellSelection } from '../../classes/GradeCell'
import { GradeGrid } from '../../classes/GradeGrid'
import type { SchoolYear, Term } from '../../model/term'
import { useRecord } from '../../state/useRecord'
import { getCurrentTerm, getTermCourse, hasCourses, hasUnlockedTerm } from '../../terms/termQueries'
import { AddRow } from '../../ui/AddRow'
import { Divider } from '../../ui/Card'
import { useStableCallback } from '../../ui/useStableCallback'
import { ClassFormSheet } from './ClassFormSheet'
import { ClassPickerSheet } from './ClassPickerSheet'

interface Props {
  year: SchoolYear
  terms: Term[]
  cellSelection: CellSelection
  /** Called before a sheet opens, so that the screen can close the letter picker. */
  onOpenSheet: () => void
}

/** The grid of `terms` with its class picker and class form. */
export function EditableGrid({ year, terms, cellSelection, onOpenSheet }: Props) {
  const navigation = useNavigation()
  const record = useRecord()
  const [editedClassId, setEditedClassId] = useState<string | null>(null)
  const [isPickerOpen, setIsPickerOpen] = useState(false)
  const isEditable = hasUnlockedTerm(terms)

  function openClassForm(classId: string) {
    onOpenSheet()
    setEditedClassId(classId)
  }

  function openClassPicker() {
    onOpenSheet()
    setIsPickerOpen(true)
  }

  const handlePressCell = useStableCallback((courseId: string) => {
    const termCourse = getTermCourse(terms, courseId)
    if (acceptsGradeInput(termCourse)) cellSelection.onPressCell(courseId)
    else if (termCourse.term.status === 'locked') navigation.navigate('ClassDetail', { courseId })
    else openClassForm(termCourse.course.classId)
  })

  return (
    <>
      {hasCourses(terms) && (
        <GradeGrid
          {...cellSelection}
          terms={terms}
          currentTerm={getCurrentTerm(record.terms)}
          ruleSet={record.ruleSet}
          onPressCell={handlePressCell}
          onPressClass={openClassForm}
        />
      )}
      {isEditable && hasCourses(terms) && <Divider />}
      {isEditable && <AddRow label="Add a class" onPress={openClassPicker} />}
      {isPickerOpen && (
        <ClassPickerSheet year={year} terms={terms} onClose={() => setIsPickerOpen(false)} />
      )}
      {editedClassId && (
        <ClassFormSheet
          classId={editedClassId}
          terms={terms}
          onClose={() => setEditedClassId(null)}
        />
      )}
    </>
  )
}
