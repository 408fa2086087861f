import { isAtLeast } from '../format/rounding'
import { GPA_KINDS, type Goal, type GpaKind } from '../model/goal'
import { findApUpgrades, type ApUpgrade } from './apUpgrades'
import type { Plan } from './plan'

interface RequiredAverageInputs {
  targetGpa: number
  earnedPoints: number
  earnedCredits: number
  remainingCredits: number
}

export type GoalStatus = { kind: GpaKind; targetGpa: number } & (
  | { state: 'noCredits' }
  | { state: 'secured' | 'reachable'; requiredAverage: number; ceilingGpa: number }
  | {
      state: 'aboveCeiling'
      requiredAverage: number
      ceilingGpa: number
      upgrades: ApUpgrade[] | null
    }
)

/** Returns null when no credits remain. */
export function calculateRequiredAverage({
  targetGpa,
  earnedPoints,
  earnedCredits,
  remainingCredits,
}: RequiredAverageInputs): number | null {
  if (remainingCredits <= 0) return null
  return (targetGpa * (earnedCredits + remainingCredits) - earnedPoints) / remainingCredits
}

export function getGoalTarget(goal: Goal, kind: GpaKind): number | null {
  return goal[`${kind}Target`]
}

export function calculateGoalStatus(plan: Plan, kind: GpaKind, targetGpa: number): GoalStatus {
  const { ceiling } = plan
  const requiredAverage = calculateRequiredAverage({
    targetGpa,
    earnedPoints: plan.earnedGpa?.points[kind] ?? 0,
    earnedCredits: plan.earnedGpa?.credits ?? 0,
    remainingCredits: plan.remainingCredits,
  })
  if (!ceiling || requiredAverage === null) return { kind, targetGpa, state: 'noCredits' }

  const figures = { kind, targetGpa, requiredAverage, ceilingGpa: ceiling[kind] }
  if (isAtLeast(0, requiredAverage)) return { ...figures, state: 'secured', requiredAverage: 0 }
  if (isAtLeast(ceiling[kind], targetGpa)) return { ...figures, state: 'reachable' }
  return {
    ...figures,
    state: 'aboveCeiling',
    upgrades: kind === 'weighted' ? findApUpgrades(plan, targetGpa) : null,
  }
}

/** One status for each goal that is set. */
export function listGoalStatuses(plan: Plan, goal: Goal): GoalStatus[] {
  return GPA_KINDS.flatMap((kind) => {
    const targetGpa = getGoalTarget(goal, kind)
    return targetGpa === null ? [] : calculateGoalStatus(plan, kind, targetGpa)
  })
}
