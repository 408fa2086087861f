import { useNavigation } from '@react-navigation/native'
import { useState } from 'react'
import type { GpaKind } from '../model/goal'
import { describeAssumedLetter, formatGpaAgainstGoal } from '../plan/goalLabels'
import { getGoalTarget } from '../plan/goalStatus'
import { calculateProjection, usesAssumedLetter } from '../plan/plan'
import { listPlanYears } from '../plan/planYears'
import { usePlan } from '../state/derivedData'
import { useRecord } from '../state/useRecord'
import { findSummerTerm, getCurrentTerm } from '../terms/termQueries'
import { Accordion } from '../ui/Accordion'
import { Divider, ListCard } from '../ui/Card'
import { EmptyState } from '../ui/EmptyState'
import { Footnote } from '../ui/Footnote'
import { IconButton } from '../ui/IconButton'
import { Screen } from '../ui/Screen'
import { TabTitle } from '../ui/ScreenTitle'
import { EditableGrid } from './containers/EditableGrid'
import { GoalEditor } from './containers/GoalEditor'
import { GridLetterPicker } from './containers/GridLetterPicker'
import { SummerSessionRows } from './containers/SummerSessionRows'
import { useGradeEntry } from './containers/useGradeEntry'

export function PlanScreen() {
  const navigation = useNavigation()
  const record = useRecord()
  const { goal } = record
  const plan = usePlan(record)
  const planYears = listPlanYears(record.terms)
  const [kind, setKind] = useState<GpaKind>(
    goal.unweightedTarget && !goal.weightedTarget ? 'unweighted' : 'weighted',
  )
  const [expandedYear, setExpandedYear] = useState(planYears[0]?.year)
  const expandedTerms = planYears.find(({ year }) => year === expandedYear)?.terms ?? []
  const { pickerProps, pickerHeight, cellSelection, selectCourse, scrollRef } = useGradeEntry(
    expandedTerms,
    record.ruleSet,
  )

  const targetGpa = getGoalTarget(goal, kind)
  const projection = calculateProjection(plan)
  const currentYear = getCurrentTerm(record.terms).year
  // In the last term of a year, that year has no accordion in which to offer its summer.
  const isSummerNext =
    planYears[0]?.year !== currentYear && !findSummerTerm(record.terms, currentYear)

  const header = (
    <TabTitle
      title="Plan ahead"
      subtitle={
        projection
          ? `On your targets you graduate with ${formatGpaAgainstGoal(projection[kind], targetGpa)}`
          : 'Map out the years to come'
      }
    >
      <IconButton
        icon="options-outline"
        label="What if"
        onPress={() => navigation.navigate('WhatIf')}
      />
    </TabTitle>
  )

  return (
    <Screen header={header} overlayHeight={pickerHeight} scrollRef={scrollRef}>
      <GoalEditor plan={plan} kind={kind} targetGpa={targetGpa} onChangeKind={setKind} />
      {planYears.length === 0 && (
        <EmptyState
          icon="school-outline"
          title="This is your last term"
          message="No later term is left to plan."
        />
      )}
      {isSummerNext && (
        <ListCard>
          <SummerSessionRows year={currentYear} onOpenSheet={() => selectCourse(null)} />
        </ListCard>
      )}
      {planYears.map(({ year, title, subtitle, terms }) => (
        <Accordion
          key={year}
          title={title}
          subtitle={subtitle}
          isExpanded={year === expandedYear}
          onToggle={() => {
            selectCourse(null)
            setExpandedYear(year === expandedYear ? undefined : year)
          }}
        >
          <EditableGrid
            year={year}
            terms={terms}
            cellSelection={cellSelection}
            onOpenSheet={() => selectCourse(null)}
          />
          <Divider />
          <SummerSessionRows year={year} onOpenSheet={() => selectCourse(null)} />
        </Accordion>
      ))}
      {usesAssumedLetter(plan) && <Footnote>{describeAssumedLetter(plan)}</Footnote>}
      {pickerProps && <GridLetterPicker {...pickerProps} />}
    </Screen>
  )
}
