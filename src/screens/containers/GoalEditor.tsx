import { useNavigation } from '@react-navigation/native'
import { GpaKindControl } from '../../gpa/GpaKindControl'
import type { GpaKind } from '../../model/goal'
import { GoalFigures } from '../../plan/GoalFigures'
import { getMaxGoal } from '../../plan/goalInput'
import { GoalNotice } from '../../plan/GoalNotice'
import { calculateGoalStatus } from '../../plan/goalStatus'
import { GoalStepper } from '../../plan/GoalStepper'
import type { Plan } from '../../plan/plan'
import { setGoalTarget } from '../../state/planActions'
import { useAppStore } from '../../state/storeContext'
import { Card } from '../../ui/Card'

/** One step above it is 3.50, the first goal of a student without grades. */
const INITIAL_GPA_WITHOUT_GRADES = 3.45

interface Props {
  plan: Plan
  kind: GpaKind
  targetGpa: number | null
  onChangeKind: (kind: GpaKind) => void
}

export function GoalEditor({ plan, kind, targetGpa, onChangeKind }: Props) {
  const navigation = useNavigation()
  const store = useAppStore()
  const status = targetGpa === null ? undefined : calculateGoalStatus(plan, kind, targetGpa)
  return (
    <>
      <Card>
        <GpaKindControl value={kind} onChange={onChangeKind} />
        <GoalStepper
          key={kind}
          targetGpa={targetGpa}
          initialGpa={plan.breakdown.currentGpa?.[kind] ?? INITIAL_GPA_WITHOUT_GRADES}
          maxGoal={getMaxGoal(kind, plan.ruleSet)}
          onChange={(goal) => setGoalTarget(store, kind, goal)}
        />
        <GoalFigures plan={plan} kind={kind} status={status} />
      </Card>
      {status && (
        <GoalNotice
          plan={plan}
          status={status}
          onTryUpgrades={() => navigation.navigate('WhatIf', { withUpgrades: true })}
        />
      )}
    </>
  )
}
