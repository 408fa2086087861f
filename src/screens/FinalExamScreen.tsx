import { useState } from 'react'
import { getFinalExamInputs } from '../gradebook/finalExam'
import { FinalExamCalculator } from '../gradebook/FinalExamCalculator'
import type { ScreenProps } from '../model/routes'
import { useRecord } from '../state/useRecord'
import { findTermCourse, getCurrentTerm } from '../terms/termQueries'
import { ChipScroller } from '../ui/ChipScroller'
import { Screen } from '../ui/Screen'

export function FinalExamScreen({ route }: ScreenProps<'FinalExam'>) {
  const { terms, ruleSet } = useRecord()
  // A class without scores would offer the same two fields as typing does.
  const scoredCourses = getCurrentTerm(terms).courses.filter(
    ({ categories }) => getFinalExamInputs(categories).currentPct !== null,
  )
  const [courseId, setCourseId] = useState(route.params?.courseId ?? scoredCourses[0]?.id ?? null)
  const options = [
    { value: null, label: 'Type it in' },
    ...scoredCourses.map(({ id, name }) => ({ value: id, label: name })),
  ]

  return (
    <Screen>
      {!route.params && scoredCourses.length > 0 && (
        <ChipScroller options={options} value={courseId} onChange={setCourseId} />
      )}
      <FinalExamCalculator
        key={courseId}
        course={findTermCourse(terms, courseId)?.course}
        ruleSet={ruleSet}
      />
    </Screen>
  )
}
