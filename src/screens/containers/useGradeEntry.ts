import { useCallback, useEffect, useRef, useState } from 'react'
import { Keyboard, type ScrollViewInstance, type ViewInstance } from 'react-native'
import { findNextEntryId, listEntryOrder } from '../../classes/classRows'
import type { LetterPickerProps } from '../../classes/LetterPicker'
import type { RuleSet } from '../../model/ruleSet'
import type { Term } from '../../model/term'
import { setGrade } from '../../state/classActions'
import { useAppStore } from '../../state/storeContext'
import type { GradeInput } from '../../terms/courseUpdates'
import { playSelectionHaptic } from '../../ui/haptics'
import { scrollIntoView } from '../../ui/scrollIntoView'

/** Drives the letter picker over the cells of `terms`: selection, saving, advancing, scrolling. */
export function useGradeEntry(terms: Term[], ruleSet: RuleSet) {
  const store = useAppStore()
  const scrollRef = useRef<ScrollViewInstance>(null)
  const selectedCellRef = useRef<ViewInstance>(null)
  const [pickerHeight, setPickerHeight] = useState(0)
  const [selectedCourseId, setSelectedCourseId] = useState<string | null>(null)
  // Two taps can arrive before a render. The second one must already see the advanced selection.
  const latestCourseIdRef = useRef<string | null>(null)

  const selectCourse = useCallback((courseId: string | null) => {
    latestCourseIdRef.current = courseId
    setSelectedCourseId(courseId)
  }, [])

  useEffect(() => {
    if (selectedCourseId === null) return
    const showSelectedCell = () =>
      void scrollIntoView(scrollRef.current, selectedCellRef.current, pickerHeight)
    showSelectedCell()
    const subscription = Keyboard.addListener('keyboardDidShow', showSelectedCell)
    return () => subscription.remove()
  }, [selectedCourseId, pickerHeight])

  const entryOrder = listEntryOrder(terms)
  const termCourse = entryOrder.find(({ course }) => course.id === selectedCourseId)

  function submitGrade(grade: GradeInput) {
    const courseId = latestCourseIdRef.current
    if (courseId === null) return
    playSelectionHaptic()
    void setGrade(store, courseId, grade)
    if (grade !== null) selectCourse(findNextEntryId(entryOrder, courseId))
  }

  const pickerProps: LetterPickerProps | undefined = termCourse && {
    termCourse,
    ruleSet,
    hasNextEntry: findNextEntryId(entryOrder, termCourse.course.id) !== null,
    onSubmit: submitGrade,
    onClose: () => selectCourse(null),
    onHeightChange: setPickerHeight,
  }

  return {
    pickerProps,
    pickerHeight: termCourse ? pickerHeight : 0,
    cellSelection: { selectedCourseId, selectedCellRef, onPressCell: selectCourse },
    selectCourse,
    scrollRef,
  }
}
