import { useState } from 'react'
import { listDefaultTerms } from '../../classes/classDefaults'
import { ClassPicker } from '../../classes/ClassPicker'
import { suggestClasses } from '../../classes/suggestClasses'
import type { ClassDetails } from '../../model/course'
import type { SchoolYear, Term } from '../../model/term'
import { addClasses } from '../../state/classActions'
import { useAppStore } from '../../state/storeContext'
import { formatGradeLevel } from '../../terms/termLabels'
import { Sheet } from '../../ui/sheet/Sheet'

interface Props {
  year: SchoolYear
  /** The terms of `year` from which the new classes get their default terms. */
  terms: Term[]
  onClose: () => void
  onAdded?: () => void
}

export function ClassPickerSheet({ year, terms, onClose, onAdded }: Props) {
  const store = useAppStore()
  const [suggestions] = useState(() => suggestClasses(store.getState().record.terms, year))
  const [targetTerms] = useState(() => listDefaultTerms(terms))
  const isSummer = targetTerms.every((term) => term.kind === 'summer')

  async function submitClasses(classes: ClassDetails[]) {
    const termIds = targetTerms.map((term) => term.id)
    if (!(await addClasses(store, classes, termIds))) return
    onClose()
    onAdded?.()
  }

  return (
    <Sheet
      isFullHeight
      title={isSummer ? 'Add summer classes' : `Add classes to ${formatGradeLevel(year)}`}
      onClose={onClose}
    >
      <ClassPicker
        year={year}
        terms={targetTerms}
        suggestions={suggestions}
        onSubmit={submitClasses}
      />
    </Sheet>
  )
}
