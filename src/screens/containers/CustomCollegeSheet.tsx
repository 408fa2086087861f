import { v4 as createId } from 'uuid'
import { CustomCollegeForm, type CustomCollegeFields } from '../../colleges/CustomCollegeForm'
import type { CustomCollege } from '../../model/college'
import { addCollege, editCollege } from '../../state/collegeActions'
import { useDreamColleges } from '../../state/derivedData'
import { useAppStore } from '../../state/storeContext'
import { useRecord } from '../../state/useRecord'
import { Sheet } from '../../ui/sheet/Sheet'

interface Props {
  /** With an id the sheet edits that college. Otherwise the fields prefill a new one. */
  college: Partial<CustomCollege>
  onClose: () => void
}

export function CustomCollegeSheet({ college, onClose }: Props) {
  const store = useAppStore()
  const otherColleges = useDreamColleges(useRecord()).filter(({ id }) => id !== college.id)

  async function submitCollege(fields: CustomCollegeFields) {
    const isSaved = college.id
      ? await editCollege(store, { id: college.id, ...fields })
      : await addCollege(store, { id: createId(), ...fields, builtIn: false })
    if (isSaved) onClose()
  }

  return (
    <Sheet title={college.id ? 'Edit school' : 'Add Custom School'} onClose={onClose}>
      <CustomCollegeForm
        initialFields={college}
        otherColleges={otherColleges}
        onSubmit={submitCollege}
      />
    </Sheet>
  )
}
