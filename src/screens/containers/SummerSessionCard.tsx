import { useState } from 'react'
import type { SchoolYear } from '../../model/term'
import { useAppStore } from '../../state/storeContext'
import { addSummerSession, removeSummerSession } from '../../state/termActions'
import { useRecord } from '../../state/useRecord'
import { formatGradeLevel } from '../../terms/termLabels'
import { findSummerTerm } from '../../terms/termQueries'
import { ListCard } from '../../ui/Card'
import { IconBadge } from '../../ui/IconBadge'
import { ListRow } from '../../ui/ListRow'
import { ClassPickerSheet } from './ClassPickerSheet'

export function SummerSessionCard({ year }: { year: SchoolYear }) {
  const store = useAppStore()
  const summerTerm = findSummerTerm(useRecord().terms, year)
  const [isPickerOpen, setIsPickerOpen] = useState(false)
  if (summerTerm?.status === 'locked') return null

  return (
    <>
      <ListCard>
        <ListRow
          title={summerTerm ? 'Add a summer class' : 'Add a summer session'}
          subtitle={`After ${formatGradeLevel(year)}`}
          leading={<IconBadge icon="sunny-outline" />}
          onPress={async () => setIsPickerOpen(await addSummerSession(store, year))}
        />
        {summerTerm?.courses.length === 0 && (
          <ListRow
            title="Remove the summer session"
            leading={<IconBadge icon="trash-outline" tone="neutral" />}
            trailing={null}
            onPress={() => removeSummerSession(store, summerTerm.id)}
          />
        )}
      </ListCard>
      {isPickerOpen && summerTerm && (
        <ClassPickerSheet year={year} terms={[summerTerm]} onClose={() => setIsPickerOpen(false)} />
      )}
    </>
  )
}
