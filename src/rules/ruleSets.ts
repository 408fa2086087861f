import { PASSING_LETTERS } from '../model/letter'
import type { RuleSet, Scale } from '../model/ruleSet'

type LetterCutoffs = RuleSet['letterCutoffs']

const WHOLE_LETTER_CUTOFFS: Record<Scale, LetterCutoffs> = {
  '10pt': { A: 90, B: 80, C: 70, D: 60 },
  '7pt': { A: 93, B: 85, C: 77, D: 70 },
}

// prettier-ignore
const PLUS_MINUS_CUTOFFS: Record<Scale, LetterCutoffs> = {
  '10pt': {
    'A+': 97, A: 93, 'A-': 90,
    'B+': 87, B: 83, 'B-': 80,
    'C+': 77, C: 73, 'C-': 70,
    'D+': 67, D: 63, 'D-': 60,
  },
  '7pt': {
    'A+': 99, A: 95, 'A-': 93,
    'B+': 91, B: 87, 'B-': 85,
    'C+': 83, C: 79, 'C-': 77,
    'D+': 75, D: 72, 'D-': 70,
  },
}

// prettier-ignore
export const DEFAULT_LETTER_POINTS: RuleSet['letterPoints'] = {
  'A+': 4.0, A: 4, 'A-': 3.7,
  'B+': 3.3, B: 3, 'B-': 2.7,
  'C+': 2.3, C: 2, 'C-': 1.7,
  'D+': 1.3, D: 1, 'D-': 0.7,
}

export type RulePreset = Pick<RuleSet, 'scale' | 'plusMinus'>

export const DEFAULT_PRESET: RulePreset = { scale: '10pt', plusMinus: false }

export const RULE_PRESETS: RulePreset[] = [
  DEFAULT_PRESET,
  { scale: '10pt', plusMinus: true },
  { scale: '7pt', plusMinus: false },
  { scale: '7pt', plusMinus: true },
]

export function getDefaultCutoffs({ scale, plusMinus }: RulePreset): LetterCutoffs {
  return plusMinus ? PLUS_MINUS_CUTOFFS[scale] : WHOLE_LETTER_CUTOFFS[scale]
}

export function createRuleSet(overrides: Partial<RuleSet> = {}): RuleSet {
  const { scale, plusMinus } = { ...DEFAULT_PRESET, ...overrides }
  return {
    scale,
    plusMinus,
    honorsBonus: 0.5,
    apBonus: 1,
    ibBonus: 1,
    dualBonus: 1,
    weightedCap: null,
    letterCutoffs: getDefaultCutoffs({ scale, plusMinus }),
    letterPoints: DEFAULT_LETTER_POINTS,
    minBonusLetter: 'D-',
    ...overrides,
  }
}

/** Custom cutoffs survive unless `preset` changes the scale or plus/minus. */
export function applyRulePreset(ruleSet: RuleSet, preset: RulePreset): RuleSet {
  if (ruleSet.scale === preset.scale && ruleSet.plusMinus === preset.plusMinus) return ruleSet
  return { ...ruleSet, ...preset, letterCutoffs: getDefaultCutoffs(preset) }
}

// prettier-ignore
const SCALAR_SETTINGS = [
  'scale', 'plusMinus', 'honorsBonus', 'apBonus', 'ibBonus', 'dualBonus', 'weightedCap', 'minBonusLetter',
] as const

/** The point table counts as one setting. Cutoffs do not count: they follow the preset. */
export function countChangedSettings(previous: RuleSet, next: RuleSet): number {
  const arePointsChanged = PASSING_LETTERS.some(
    (letter) => previous.letterPoints[letter] !== next.letterPoints[letter],
  )
  return (
    SCALAR_SETTINGS.filter((setting) => previous[setting] !== next[setting]).length +
    Number(arePointsChanged)
  )
}
