import { formatGpa } from '../format/numbers'
import { isAtLeast } from '../format/rounding'
import type { GpaPair } from '../gpa/calculateGpa'
import { GpaSummaryCard } from '../gpa/GpaSummaryCard'
import { GPA_KINDS, type Goal } from '../model/goal'
import { formatGpaAgainstGoal } from './goalLabels'
import { getGoalTarget } from './goalStatus'

function describeGoals({ goal, projection, bestProjection }: Props): string[] {
  return GPA_KINDS.flatMap((kind) => {
    const targetGpa = getGoalTarget(goal, kind)
    if (targetGpa === null) return []
    const goalText = `your ${formatGpa(targetGpa)} ${kind} goal`
    if (isAtLeast(projection[kind], targetGpa)) return `This meets ${goalText}.`
    if (bestProjection && isAtLeast(bestProjection[kind], targetGpa)) {
      return `With top grades this term too, this meets ${goalText}.`
    }
    return `${formatGpaAgainstGoal(projection[kind], targetGpa)} is short of ${goalText}.`
  })
}

interface Props {
  goal: Goal
  /** The projections without and with the draft. */
  baseline: GpaPair
  projection: GpaPair
  /** `projection` with the top letter in the current term, whose classes have no slider. */
  bestProjection: GpaPair | null
}

export function WhatIfSummary(props: Props) {
  const { baseline, projection } = props
  return (
    <GpaSummaryCard
      gpa={projection}
      comparison={{ baseline, describeBaseline: (gpa) => `from ${formatGpa(gpa)}` }}
      note={['At graduation. Nothing is saved until you apply.', ...describeGoals(props)].join(
        '\n',
      )}
    />
  )
}
