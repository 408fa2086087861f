import { ClassForm } from '../../classes/ClassForm'
import {
  createClassEdit,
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
  /** Editing and deleting affect only the class's courses in these terms. */
  terms: Term[]
  onClose: () => void
}

export function ClassFormSheet({ classId, terms, onClose }: Props) {
  const store = useAppStore()
  const row = listClassRows(terms).find((classRow) => classRow.classId === classId)
  if (!row) return null

  const submitEdit = async (values: ClassFormOutput) => {
    if (await editClass(store, createClassEdit(row, terms, values))) onClose()
  }
  const submitDeletion = () => {
    onClose()
    void deleteClass(store, classId, listUnlockedTermIds(row))
  }

  return (
    <Sheet title="Edit class" onClose={onClose}>
      <ClassForm row={row} terms={terms} onSubmit={submitEdit} onDelete={submitDeletion} />
    </Sheet>
  )
}
