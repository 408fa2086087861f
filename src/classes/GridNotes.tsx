import { formatCount } from '../format/text'
import type { GpaBreakdown } from '../gpa/gpaBreakdown'
import { hasGradeData, isCountedInGpa } from '../gradebook/courseGrade'
import type { Term } from '../model/term'
import { listTermCourses } from '../terms/termQueries'
import { Footnote } from '../ui/Footnote'
import { Notice } from '../ui/Notice'

interface Props {
  terms: Term[]
  breakdown: GpaBreakdown
}

/** Explains the flagged and dashed cells of the grid of `terms`. */
export function GridNotes({ terms, breakdown }: Props) {
  const pastResults = breakdown.termResults.slice(0, -1).filter(({ term }) => terms.includes(term))
  const missingCount = pastResults
    .flatMap(({ courseResults }) => courseResults)
    .filter(({ course, grade }) => !grade && isCountedInGpa(course)).length
  const hasTargets = listTermCourses(terms).some(
    ({ term, course }) =>
      term.status === 'planned' || (course.targetLetter && !hasGradeData(course)),
  )
  return (
    <>
      {missingCount > 0 && (
        <Notice
          tone="warning"
          title={`${formatCount(missingCount, 'past grade')} to fill in.`}
          message="Tap a plus to enter one. A class without a grade is left out of your GPA."
        />
      )}
      {hasTargets && <Footnote>Dashed grades are targets. They don’t count yet.</Footnote>}
    </>
  )
}
