import { v4 as createId } from 'uuid'
import { LetterPicker } from '../../classes/LetterPicker'
import { buildGpaBreakdown } from '../../gpa/gpaBreakdown'
import { describeGpaPair } from '../../gpa/gpaLabels'
import { CategoryForm } from '../../gradebook/CategoryForm'
import { findScoreLocation, type CategoryDetails } from '../../gradebook/categoryUpdates'
import { getFinalGrade, isCountedInGpa } from '../../gradebook/courseGrade'
import { ScoreForm } from '../../gradebook/ScoreForm'
import {
  createNewScoreInput,
  createScoreInput,
  type ScoreFormOutput,
} from '../../gradebook/scoreFormValues'
import { TrialScoreForm } from '../../gradebook/TrialScoreForm'
import type { Course } from '../../model/course'
import { setGrade } from '../../state/classActions'
import { deleteScore, saveCategories, saveScore } from '../../state/gradebookActions'
import { useAppStore } from '../../state/storeContext'
import { useRecord } from '../../state/useRecord'
import { updateCourse, type GradeInput } from '../../terms/courseUpdates'
import type { TermCourse } from '../../terms/termQueries'
import { playSelectionHaptic } from '../../ui/haptics'
import { Sheet } from '../../ui/sheet/Sheet'

interface Props {
  course: Course
  onClose: () => void
}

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

export function CategorySheet({ course, onClose }: Props) {
  const store = useAppStore()
  async function submitCategories(details: CategoryDetails[]) {
    if (await saveCategories(store, course.id, details)) onClose()
  }
  return (
    <Sheet title="Categories and weights" onClose={onClose}>
      <CategoryForm categories={course.categories} onSubmit={submitCategories} />
    </Sheet>
  )
}

/** With `scoreId` it edits that score. Otherwise it adds one, to `categoryId` if that is set. */
export interface ScoreSheetTarget {
  scoreId?: string
  categoryId?: string
}

export function ScoreSheet({ course, onClose, target }: Props & { target: ScoreSheetTarget }) {
  const store = useAppStore()
  const { categories } = course
  const location = target.scoreId ? findScoreLocation(categories, target.scoreId) : undefined

  async function submitScore({ categoryId, ...fields }: ScoreFormOutput) {
    playSelectionHaptic()
    if (
      await saveScore(store, course.id, categoryId, { id: target.scoreId ?? createId(), ...fields })
    ) {
      onClose()
    }
  }

  return (
    <Sheet title={location ? 'Edit score' : 'Add a score'} onClose={onClose}>
      <ScoreForm
        categories={categories}
        defaultValues={
          location
            ? createScoreInput(location.score, location.categoryId)
            : createNewScoreInput(categories, target.categoryId ?? null)
        }
        onSubmit={submitScore}
        onDelete={
          location &&
          (() => {
            onClose()
            void deleteScore(store, course.id, location)
          })
        }
      />
    </Sheet>
  )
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
