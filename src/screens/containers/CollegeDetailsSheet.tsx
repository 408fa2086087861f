import { useState } from 'react'
import { CollegeDetails } from '../../colleges/CollegeDetails'
import type { College } from '../../model/college'
import { addCollege, deleteCollege } from '../../state/collegeActions'
import { useGpaBreakdown } from '../../state/derivedData'
import { useAppStore } from '../../state/storeContext'
import { useRecord } from '../../state/useRecord'
import { Button } from '../../ui/Button'
import { Sheet } from '../../ui/sheet/Sheet'
import { Row } from '../../ui/Stack'
import { CustomCollegeSheet } from './CustomCollegeSheet'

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
