import { ClassForm } from '../../classes/ClassForm'
import {
  createClassEdit,
  getInitialDetails,
  listUnlockedTermIds,
  type ClassFormOutput,
} from '../../classes/classFormValues'
import { listClassRows } from '../../classes/classRows'
import type { Term } from '../../model/term'
import { deleteClass, editClass } from '../../state/classActions'
import { useAppStore } from '../../state/storeContext'
import { Sheet } from '../../ui/sheet/Sheet'

interface Props {
  classId: string
  /** The course whose values the form starts from. */
  courseId?: string
  /** Editing and deleting affect only the class's courses in these terms. */
  terms: Term[]
  onClose: () => void
}

export function ClassFormSheet({ classId, courseId, terms, onClose }: Props) {
  const store = useAppStore()
  const row = listClassRows(terms).find((classRow) => classRow.classId === classId)
  if (!row) return null

  const initialDetails = getInitialDetails(row, courseId)
  const submitEdit = async (values: ClassFormOutput) => {
    if (await editClass(store, createClassEdit(row, terms, initialDetails, values))) onClose()
  }
  const submitDeletion = () => {
    onClose()
    void deleteClass(store, classId, listUnlockedTermIds(row))
  }

  return (
    <Sheet title="Edit class" onClose={onClose}>
      <ClassForm
        row={row}
        initialDetails={initialDetails}
        terms={terms}
        onSubmit={submitEdit}
        onDelete={submitDeletion}
      />
    </Sheet>
  )
}
