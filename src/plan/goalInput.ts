import { createOptionalDecimalField } from '../format/decimalField'
import { formatGpa } from '../format/numbers'
import { removeFloatNoise, roundDown, roundHalfUp } from '../format/rounding'
import { LEVELS } from '../model/course'
import { createRangeSchema } from '../model/fields'
import type { GpaKind } from '../model/goal'
import type { RuleSet } from '../model/ruleSet'
import { getLetterPoints, getLevelBonus, getTopLetter } from '../rules/points'

const MIN_GOAL = 1
const GOAL_STEP = 0.05

/** The top of the scale. It ignores the cap, so that a goal above the cap gets its explanation. */
export function getMaxGoal(kind: GpaKind, ruleSet: RuleSet): number {
  const maxBonus =
    kind === 'weighted' ? Math.max(...LEVELS.map((level) => getLevelBonus(level, ruleSet))) : 0
  return Math.max(
    roundDown(getLetterPoints(getTopLetter(ruleSet), ruleSet) + maxBonus, 2),
    MIN_GOAL,
  )
}

export function createGoalField(maxGoal: number) {
  const rangeSchema = createRangeSchema(
    MIN_GOAL,
    maxGoal,
    `Enter a goal from ${formatGpa(MIN_GOAL)} to ${formatGpa(maxGoal)}.`,
  )
  return createOptionalDecimalField(
    rangeSchema.refine(
      (goal) => goal === roundHalfUp(goal, 2),
      'Use two decimals at most, like 3.75.',
    ),
  )
}

/** Moves `gpa` to the next multiple of the step in `direction`, within the valid range. */
export function stepGoal(gpa: number, direction: 1 | -1, maxGoal: number): number {
  const stepCount = removeFloatNoise(gpa / GOAL_STEP)
  const nextStepCount = direction === 1 ? Math.floor(stepCount) + 1 : Math.ceil(stepCount) - 1
  return Math.min(Math.max(roundHalfUp(nextStepCount * GOAL_STEP, 2), MIN_GOAL), maxGoal)
}
