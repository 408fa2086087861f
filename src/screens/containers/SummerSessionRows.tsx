import { useState } from 'react'
import type { SchoolYear } from '../../model/term'
import { useAppStore } from '../../state/storeContext'
import { addSummerSession, removeSummerSession } from '../../state/termActions'
import { useRecord } from '../../state/useRecord'
import { formatGradeLevel } from '../../terms/termLabels'
import { findSummerTerm } from '../../terms/termQueries'
import { Divider } from '../../ui/Card'
import { IconBadge } from '../../ui/IconBadge'
import { ListRow } from '../../ui/ListRow'
import { ClassPickerSheet } from './ClassPickerSheet'

interface Props {
  year: SchoolYear
  /** Called before the class picker opens, so that the screen can close the letter picker. */
  onOpenSheet: () => void
}

export function SummerSessionRows({ year, onOpenSheet }: Props) {
  const store = useAppStore()
  const summerTerm = findSummerTerm(useRecord().terms, year)
  const [picker, setPicker] = useState<{ isNewTerm: boolean } | null>(null)

  async function openClassPicker() {
    onOpenSheet()
    if (await addSummerSession(store, year)) setPicker({ isNewTerm: !summerTerm })
  }

  /** Cancelling the picker also cancels a session that was added for it. */
  function closeClassPicker() {
    const term = findSummerTerm(store.getState().record.terms, year)
    if (picker?.isNewTerm && term?.courses.length === 0) void removeSummerSession(store, term.id)
    setPicker(null)
  }

  return (
    <>
      <ListRow
        title={summerTerm ? 'Add a summer class' : 'Add a summer session'}
        subtitle={`After ${formatGradeLevel(year)}`}
        leading={<IconBadge icon="sunny-outline" />}
        onPress={openClassPicker}
      />
      {summerTerm?.courses.length === 0 && (
        <>
          <Divider />
          <ListRow
            title="Remove the summer session"
            leading={<IconBadge icon="trash-outline" tone="neutral" />}
            trailing={null}
            onPress={() => removeSummerSession(store, summerTerm.id)}
          />
        </>
      )}
      {picker && summerTerm && (
        <ClassPickerSheet year={year} terms={[summerTerm]} onClose={closeClassPicker} />
      )}
    </>
  )
}
