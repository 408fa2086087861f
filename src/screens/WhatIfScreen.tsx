import { useCallback, useMemo, useState } from 'react'
import type { Course } from '../model/course'
import type { ScreenProps } from '../model/routes'
import { describeAssumedLetter } from '../plan/goalLabels'
import {
  applyDraftToCourse,
  assumeTopCurrentGrades,
  calculateProjection,
  EMPTY_DRAFT,
  usesAssumedLetter,
  type CourseChanges,
} from '../plan/plan'
import { listPlannedClasses } from '../plan/plannedClasses'
import { WhatIfCard } from '../plan/WhatIfCard'
import { createUpgradeDraft, updateDraft } from '../plan/whatIfDraft'
import { WhatIfSummary } from '../plan/WhatIfSummary'
import { usePlan } from '../state/derivedData'
import { applyWhatIfDraft } from '../state/planActions'
import { useAppStore } from '../state/storeContext'
import { useRecord } from '../state/useRecord'
import { Button } from '../ui/Button'
import { EmptyState } from '../ui/EmptyState'
import { Footnote } from '../ui/Footnote'
import { IncrementalList } from '../ui/IncrementalList'
import { Screen } from '../ui/Screen'
import { Row } from '../ui/Stack'
import { LeaveGuard } from './containers/LeaveGuard'

const CARDS_PER_BATCH = 4

export function WhatIfScreen({ navigation, route }: ScreenProps<'WhatIf'>) {
  const store = useAppStore()
  const record = useRecord()
  const plan = usePlan(record)
  const plannedClasses = useMemo(() => listPlannedClasses(plan), [plan])
  const baseline = useMemo(() => calculateProjection(plan), [plan])
  const { weightedTarget } = record.goal
  const [draft, setDraft] = useState(() =>
    route.params?.withUpgrades && weightedTarget !== null
      ? createUpgradeDraft(plan, weightedTarget)
      : EMPTY_DRAFT,
  )
  const changeCourses = useCallback(
    (courses: Course[], changes: CourseChanges) =>
      setDraft((previous) => updateDraft(previous, courses, changes)),
    [],
  )
  const projection = calculateProjection(plan, draft)
  const isDirty = draft.size > 0

  if (plannedClasses.length === 0 || !baseline || !projection) {
    return (
      <Screen>
        <EmptyState
          icon="options-outline"
          title="Nothing to try yet"
          message="Plan a future class with a letter grade. Then slide its level and target here, and watch your GPA move."
        >
          <Button
            label="Plan ahead"
            onPress={() => navigation.navigate('Tabs', { screen: 'Plan' }, { pop: true })}
          />
        </EmptyState>
      </Screen>
    )
  }

  async function applyDraft() {
    if (await applyWhatIfDraft(store, draft)) setDraft(EMPTY_DRAFT)
  }

  return (
    <Screen
      header={
        <WhatIfSummary
          goal={record.goal}
          baseline={baseline}
          projection={projection}
          bestProjection={calculateProjection(assumeTopCurrentGrades(plan), draft)}
        />
      }
      footer={
        <Row gap="md">
          <Button
            fill
            tone="accent"
            label="Revert"
            disabled={!isDirty}
            onPress={() => setDraft(EMPTY_DRAFT)}
          />
          <Button fill label="Apply" disabled={!isDirty} onPress={applyDraft} />
        </Row>
      }
    >
      <IncrementalList batchSize={CARDS_PER_BATCH}>
        {plannedClasses.map((plannedClass) => {
          const { level, targetLetter } = applyDraftToCourse(plannedClass.lastCourse, draft)
          return (
            <WhatIfCard
              key={plannedClass.classId}
              plannedClass={plannedClass}
              ruleSet={plan.ruleSet}
              assumedLetter={plan.assumedLetter}
              level={level}
              targetLetter={targetLetter}
              isChanged={plannedClass.courses.some(({ id }) => draft.has(id))}
              onChange={changeCourses}
            />
          )
        })}
      </IncrementalList>
      {plan.remainingCourses.some(({ liveLetter }) => liveLetter) && (
        <Footnote>Classes in progress count at the letter that their scores give today.</Footnote>
      )}
      {usesAssumedLetter(plan, draft) && <Footnote>{describeAssumedLetter(plan)}</Footnote>}
      <LeaveGuard
        isDirty={isDirty}
        message="Your plan stays as it was until you apply these changes."
      />
    </Screen>
  )
}
