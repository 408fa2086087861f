import { CategoryForm } from '../../gradebook/CategoryForm'
import { type CategoryDetails } from '../../gradebook/categoryUpdates'
import type { Course } from '../../model/course'
import { saveCategories } from '../../state/gradebookActions'
import { useAppStore } from '../../state/storeContext'
import { Sheet } from '../../ui/sheet/Sheet'

interface Props {
  course: Course
  onClose: () => void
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
