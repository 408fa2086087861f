import { useNavigation } from '@react-navigation/native'
import { useState, type ReactNode } from 'react'
import { GridNotes } from '../classes/GridNotes'
import { ReportCardIllustration } from '../classes/ReportCardIllustration'
import { describeGpaPair } from '../gpa/gpaLabels'
import type { SchoolYear } from '../model/term'
import { useGpaBreakdown } from '../state/derivedData'
import { useRecord } from '../state/useRecord'
import { formatGradeLevel } from '../terms/termLabels'
import {
  findSummerTerm,
  getCurrentTerm,
  hasCourses,
  hasUnlockedTerm,
  listYearTerms,
} from '../terms/termQueries'
import { WrapUpLinks } from '../terms/WrapUpLinks'
import { YearControl } from '../terms/YearControl'
import { Button } from '../ui/Button'
import { ListCard } from '../ui/Card'
import { EmptyState } from '../ui/EmptyState'
import { IconButton } from '../ui/IconButton'
import { Screen } from '../ui/Screen'
import { TabTitle } from '../ui/ScreenTitle'
import { ClassPickerSheet } from './containers/ClassPickerSheet'
import { EditableGrid } from './containers/EditableGrid'
import { GridLetterPicker } from './containers/GridLetterPicker'
import { SummerSessionRows } from './containers/SummerSessionRows'
import { useGradeEntry } from './containers/useGradeEntry'

/** The Setup Grid. */
export function GradesScreen({ footer }: { footer?: ReactNode }) {
  const navigation = useNavigation()
  const record = useRecord()
  const [pickedYear, setPickedYear] = useState<SchoolYear | null>(null)
  const [isPickerOpen, setIsPickerOpen] = useState(false)
  const year = pickedYear ?? getCurrentTerm(record.terms).year
  const terms = listYearTerms(record.terms, year)
  const breakdown = useGpaBreakdown(record)
  const { pickerProps, pickerHeight, cellSelection, selectCourse, scrollRef } = useGradeEntry(
    terms,
    record.ruleSet,
  )

  function selectYear(nextYear: SchoolYear) {
    selectCourse(null)
    setPickedYear(nextYear)
  }

  function openClassPicker() {
    selectCourse(null)
    setIsPickerOpen(true)
  }

  const header = (
    <>
      <TabTitle
        title="Grades"
        subtitle={
          breakdown.currentGpa
            ? describeGpaPair(breakdown.currentGpa)
            : 'Pick classes, then tap in grades'
        }
      >
        {hasUnlockedTerm(terms) && (
          <IconButton icon="add" label="Add classes" onPress={openClassPicker} />
        )}
      </TabTitle>
      <YearControl terms={record.terms} value={year} onChange={selectYear} />
    </>
  )

  return (
    <Screen
      header={header}
      footer={pickerProps ? null : footer}
      overlayHeight={pickerHeight}
      scrollRef={scrollRef}
    >
      {hasCourses(terms) ? (
        <ListCard>
          <EditableGrid
            key={year}
            year={year}
            terms={terms}
            cellSelection={cellSelection}
            onOpenSheet={() => selectCourse(null)}
          />
        </ListCard>
      ) : (
        <EmptyState
          illustration={<ReportCardIllustration />}
          title={`No classes in ${formatGradeLevel(year)}`}
          message="Tick them off a list, all at once. No typing needed."
        >
          <Button icon="add" label="Pick my classes" onPress={openClassPicker} />
        </EmptyState>
      )}
      <GridNotes terms={terms} breakdown={breakdown} />
      <WrapUpLinks
        terms={terms}
        onPressTerm={(termId) => navigation.navigate('WrapUp', { termId })}
      />
      {findSummerTerm(terms, year)?.status !== 'locked' && (
        <ListCard>
          <SummerSessionRows year={year} onOpenSheet={() => selectCourse(null)} />
        </ListCard>
      )}
      {pickerProps && <GridLetterPicker {...pickerProps} />}
      {isPickerOpen && (
        <ClassPickerSheet year={year} terms={terms} onClose={() => setIsPickerOpen(false)} />
      )}
    </Screen>
  )
}
