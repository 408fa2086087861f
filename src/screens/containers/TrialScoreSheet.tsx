import { buildGpaBreakdown } from '../../gpa/gpaBreakdown'
import { describeGpaPair } from '../../gpa/gpaLabels'
import { getFinalGrade, isCountedInGpa } from '../../gradebook/courseGrade'
import { TrialScoreForm } from '../../gradebook/TrialScoreForm'
import type { Course } from '../../model/course'
import { useRecord } from '../../state/useRecord'
import { updateCourse } from '../../terms/courseUpdates'
import { Sheet } from '../../ui/sheet/Sheet'

interface Props {
  course: Course
  onClose: () => void
}

export function TrialScoreSheet({ course, onClose }: Props) {
  const { terms, ruleSet } = useRecord()

  function describeGpa(trialCourse: Course): string {
    if (getFinalGrade(course, ruleSet)) return 'Your GPA uses the final grade you entered.'
    const { currentGpa } = buildGpaBreakdown({
      terms: updateCourse(terms, course.id, () => trialCourse),
      ruleSet,
    })
    return currentGpa && isCountedInGpa(course)
      ? `GPA ${describeGpaPair(currentGpa)}`
      : 'This doesn’t change your GPA.'
  }

  return (
    <Sheet title="Try a score" onClose={onClose}>
      <TrialScoreForm course={course} ruleSet={ruleSet} describeGpa={describeGpa} />
    </Sheet>
  )
}
