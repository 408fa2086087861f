import { useCallback, useLayoutEffect, useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { LetterPicker } from '../classes/LetterPicker'
import { formatCount, joinDetails } from '../format/text'
import { calculateTermResult } from '../gpa/gpaBreakdown'
import { GpaStats } from '../gpa/GpaStats'
import { GpaSummaryCard } from '../gpa/GpaSummaryCard'
import type { GradeLetter } from '../model/letter'
import { getById } from '../model/lists'
import type { ScreenProps } from '../model/routes'
import { setGrade } from '../state/classActions'
import { useAppStore } from '../state/storeContext'
import { useRecord } from '../state/useRecord'
import { FinalGradeRow } from '../terms/FinalGradeRow'
import { listUngradedCourses } from '../terms/locking'
import { getTermLabel, getTermName } from '../terms/termLabels'
import { Card, ListCard } from '../ui/Card'
import { Confetti } from '../ui/Confetti'
import { playSelectionHaptic } from '../ui/haptics'
import { useIncrementalItems } from '../ui/IncrementalList'
import { Screen } from '../ui/Screen'
import { StepTitle } from '../ui/ScreenTitle'
import { LockControls } from './containers/LockControls'
import { NoGradesState } from './containers/NoGradesState'
import { UnlockControls } from './containers/UnlockControls'
import { useGradeEntry } from './containers/useGradeEntry'

const ROWS_PER_BATCH = 8

export function WrapUpScreen({ navigation, route }: ScreenProps<'WrapUp'>) {
  const store = useAppStore()
  const { terms, ruleSet } = useRecord()
  const term = getById(terms, route.params.termId)
  const [lockOutcome, setLockOutcome] = useState<'refused' | 'locked' | null>(null)
  const { pickerProps, pickerHeight, cellSelection, scrollRef } = useGradeEntry([term], ruleSet)
  const { selectedCourseId, selectedCellRef, onPressCell } = cellSelection
  const visibleCourses = useIncrementalItems(term.courses, ROWS_PER_BATCH)
  const title = `Wrap up ${getTermName(term)}`
  useLayoutEffect(() => navigation.setOptions({ title }), [navigation, title])

  const applyLiveLetter = useCallback(
    (courseId: string, letter: GradeLetter) => {
      playSelectionHaptic()
      void setGrade(store, courseId, letter)
    },
    [store],
  )

  if (term.courses.length === 0) {
    return (
      <Screen>
        <NoGradesState message={`${getTermLabel(term)} has no classes to wrap up.`} />
      </Screen>
    )
  }

  const { gpa } = calculateTermResult(term, ruleSet)
  const ungradedCourses = listUngradedCourses(term, ruleSet)
  const isLocked = term.status === 'locked'
  const footer = isLocked ? (
    <UnlockControls term={term} />
  ) : (
    <LockControls
      term={term}
      ungradedCourses={ungradedCourses}
      isRefused={lockOutcome === 'refused'}
      onRefuse={() => setLockOutcome('refused')}
      onLocked={() => setLockOutcome('locked')}
    />
  )

  return (
    // The key scrolls back to the top when the term locks, where its result shows.
    <Screen
      key={term.status}
      footer={!pickerProps && footer}
      overlayHeight={pickerHeight}
      scrollRef={scrollRef}
    >
      {isLocked ? (
        <>
          <StepTitle
            title="That’s a wrap!"
            subtitle={`${getTermLabel(term)} is locked and on your transcript.`}
          />
          <View style={styles.result}>
            <GpaSummaryCard
              gpa={gpa}
              note={
                gpa
                  ? joinDetails('This term’s GPA', formatCount(gpa.credits, 'credit'))
                  : 'No class of this term counts in your GPA.'
              }
            />
            {lockOutcome === 'locked' && <Confetti />}
          </View>
        </>
      ) : (
        <StepTitle
          title="Enter your final grades"
          subtitle={`Locking adds ${getTermLabel(term)} to your transcript.`}
        />
      )}
      <ListCard>
        {visibleCourses.map((course) => (
          <FinalGradeRow
            key={course.id}
            ref={course.id === selectedCourseId ? selectedCellRef : undefined}
            course={course}
            ruleSet={ruleSet}
            isLocked={isLocked}
            isSelected={course.id === selectedCourseId}
            hasError={lockOutcome === 'refused' && ungradedCourses.includes(course)}
            onPressGrade={onPressCell}
            onUseLiveLetter={applyLiveLetter}
          />
        ))}
      </ListCard>
      {!isLocked && (
        <Card>
          <GpaStats labelPrefix="Term" gpa={gpa} />
        </Card>
      )}
      {pickerProps && <LetterPicker {...pickerProps} />}
    </Screen>
  )
}

const styles = StyleSheet.create({
  // The confetti falls over the cards below.
  result: { zIndex: 1 },
})
