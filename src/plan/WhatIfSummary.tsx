import { formatGpa } from '../format/numbers'
import { isAtLeast } from '../format/rounding'
import type { GpaPair } from '../gpa/calculateGpa'
import { GPA_KIND_LABELS } from '../gpa/gpaLabels'
import { GpaSummaryCard } from '../gpa/GpaSummaryCard'
import { GPA_KINDS, type Goal } from '../model/goal'
import { formatGpaAgainstGoal } from './goalLabels'
import { getGoalTarget } from './goalStatus'

/** Each text is short, because a second line would move the slider under the thumb. */
function describeGoals({ goal, projection, bestProjection }: Props): string[] {
  return GPA_KINDS.flatMap((kind) => {
    const targetGpa = getGoalTarget(goal, kind)
    if (targetGpa === null) return []
    const goalText = `${GPA_KIND_LABELS[kind]} goal ${formatGpa(targetGpa)}`
    if (isAtLeast(projection[kind], targetGpa)) return `${goalText}: met.`
    if (bestProjection && isAtLeast(bestProjection[kind], targetGpa)) {
      return `${goalText}: met with A’s this term.`
    }
    return `${goalText}: not met at ${formatGpaAgainstGoal(projection[kind], targetGpa)}.`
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
