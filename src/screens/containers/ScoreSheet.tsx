import { v4 as createId } from 'uuid'
import { findScoreLocation } from '../../gradebook/categoryUpdates'
import { ScoreForm } from '../../gradebook/ScoreForm'
import {
  createNewScoreInput,
  createScoreInput,
  type ScoreFormOutput,
} from '../../gradebook/scoreFormValues'
import type { Course } from '../../model/course'
import { deleteScore, saveScore } from '../../state/gradebookActions'
import { useAppStore } from '../../state/storeContext'
import { playSelectionHaptic } from '../../ui/haptics'
import { Sheet } from '../../ui/sheet/Sheet'

interface Props {
  course: Course
  target: ScoreSheetTarget
  onClose: () => void
}

/** With `scoreId` it edits that score. Otherwise it adds one, to `categoryId` if that is set. */
export interface ScoreSheetTarget {
  scoreId?: string
  categoryId?: string
}

export function ScoreSheet({ course, onClose, target }: Props) {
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
