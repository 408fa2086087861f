import { formatGpa } from '../format/numbers'
import { isAtLeast } from '../format/rounding'
import type { GpaPair } from '../gpa/calculateGpa'
import { GpaSummaryCard } from '../gpa/GpaSummaryCard'
import { GPA_KINDS, type Goal } from '../model/goal'
import { formatGpaAgainstGoal } from './goalLabels'
import { getGoalTarget } from './goalStatus'

function describeGoals(goal: Goal, projection: GpaPair): string[] {
  return GPA_KINDS.flatMap((kind) => {
    const targetGpa = getGoalTarget(goal, kind)
    if (targetGpa === null) return []
    const goalText = `your ${formatGpa(targetGpa)} ${kind} goal`
    return isAtLeast(projection[kind], targetGpa)
      ? `This meets ${goalText}.`
      : `${formatGpaAgainstGoal(projection[kind], targetGpa)} is short of ${goalText}.`
  })
}

interface Props {
  goal: Goal
  /** The projections without and with the draft. */
  baseline: GpaPair
  projection: GpaPair
}

export function WhatIfSummary({ goal, baseline, projection }: Props) {
  return (
    <GpaSummaryCard
      gpa={projection}
      comparison={{ baseline, describeBaseline: (gpa) => `from ${formatGpa(gpa)}` }}
      note={[
        'At graduation. Nothing is saved until you apply.',
        ...describeGoals(goal, projection),
      ].join('\n')}
    />
  )
}
