import type { GpaKind } from '../model/goal'
import type { RuleSet } from '../model/ruleSet'
import { DEFAULT_LETTER_POINTS } from '../rules/ruleSets'

type Bonuses = Pick<RuleSet, 'honorsBonus' | 'apBonus' | 'ibBonus' | 'dualBonus'>

function createBonuses(honorsBonus: number, apBonus: number, dualBonus = apBonus): Bonuses {
  return { honorsBonus, apBonus, ibBonus: apBonus, dualBonus }
}

const CAPS = [null, 4.5, 5]
const MIN_BONUS_LETTERS = ['D-', 'C-'] as const
const BONUS_PRESETS = [
  createBonuses(0, 0),
  createBonuses(0.5, 1),
  createBonuses(1, 1),
  createBonuses(0, 1),
  createBonuses(0.5, 0.5),
  createBonuses(0.25, 0.5),
  createBonuses(1, 2),
  createBonuses(0.5, 1, 0.5),
]
// prettier-ignore
const POINT_TABLES = [
  DEFAULT_LETTER_POINTS,
  { ...DEFAULT_LETTER_POINTS, 'A-': 3.67, 'B+': 3.33, 'B-': 2.67, 'C+': 2.33, 'C-': 1.67, 'D+': 1.33, 'D-': 0.67 },
  { ...DEFAULT_LETTER_POINTS, 'A+': 4.3 },
]

/** Varies the bonuses and the cap. An unweighted GPA says nothing about them, so they stay. */
export function listWeightingVariants(ruleSet: RuleSet, kind: GpaKind): RuleSet[] {
  if (kind === 'unweighted') return [ruleSet]
  // The empty object keeps the bonuses of `ruleSet`.
  return [...BONUS_PRESETS, {}].flatMap((bonuses) =>
    CAPS.map((weightedCap) => ({ ...ruleSet, ...bonuses, weightedCap })),
  )
}

/** Varies the point table, and whether a D earns the bonus. Includes `ruleSet` itself. */
export function listUncommonVariants(ruleSet: RuleSet, kind: GpaKind): RuleSet[] {
  const pointTables = ruleSet.plusMinus ? POINT_TABLES : [DEFAULT_LETTER_POINTS]
  const bonusLetters = kind === 'weighted' ? MIN_BONUS_LETTERS : []
  return [...new Set([ruleSet.letterPoints, ...pointTables])].flatMap((letterPoints) =>
    [...new Set([ruleSet.minBonusLetter, ...bonusLetters])].map((minBonusLetter) => ({
      ...ruleSet,
      letterPoints,
      minBonusLetter,
    })),
  )
}
