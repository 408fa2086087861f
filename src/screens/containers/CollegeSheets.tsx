import { useState } from 'react'
import { v4 as createId } from 'uuid'
import { CollegeDetails } from '../../colleges/CollegeDetails'
import { CustomCollegeForm, type CustomCollegeFields } from '../../colleges/CustomCollegeForm'
import type { College, CustomCollege } from '../../model/college'
import { addCollege, deleteCollege, editCollege } from '../../state/collegeActions'
import { useDreamColleges, useGpaBreakdown } from '../../state/derivedData'
import { useAppStore } from '../../state/storeContext'
import { useRecord } from '../../state/useRecord'
import { Button } from '../../ui/Button'
import { Sheet } from '../../ui/sheet/Sheet'
import { Row } from '../../ui/Stack'

export function CollegeDetailsSheet({
  college,
  onClose,
}: {
  college: College
  onClose: () => void
}) {
  const store = useAppStore()
  const record = useRecord()
  const { currentGpa } = useGpaBreakdown(record)
  const [isEditing, setIsEditing] = useState(false)
  if (isEditing) return <CustomCollegeSheet college={college} onClose={onClose} />

  function closeAndRun(action: typeof addCollege) {
    onClose()
    void action(store, college)
  }

  return (
    <Sheet title={college.name} onClose={onClose}>
      <CollegeDetails college={college} gpa={currentGpa} />
      {record.dreamCollegeIds.includes(college.id) ? (
        <Row gap="md">
          <Button
            fill
            tone="danger"
            label={college.builtIn ? 'Remove from my list' : 'Delete'}
            onPress={() => closeAndRun(deleteCollege)}
          />
          {!college.builtIn && (
            <Button fill tone="accent" label="Edit" onPress={() => setIsEditing(true)} />
          )}
        </Row>
      ) : (
        <Button icon="add" label="Add to my list" onPress={() => closeAndRun(addCollege)} />
      )}
    </Sheet>
  )
}

interface CustomSheetProps {
  /** With an id the sheet edits that college. Otherwise the fields prefill a new one. */
  college: Partial<CustomCollege>
  onClose: () => void
}

export function CustomCollegeSheet({ college, onClose }: CustomSheetProps) {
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
