import { formatPoints } from '../format/numbers'
import type { Level } from '../model/course'
import type { Letter } from '../model/letter'
import { listCutoffs, type RuleSet, type Scale } from '../model/ruleSet'
import { formatLetter } from './letterLabels'
import { getLetterPoints, getLevelBonus, isBonusLetter } from './points'
import { DEFAULT_LETTER_POINTS, type RulePreset } from './ruleSets'

export const LEVEL_LABELS: Record<Level, string> = {
  regular: 'Regular',
  honors: 'Honors',
  ap: 'AP',
  ib: 'IB',
  dual: 'Dual',
}

export const LEVEL_ABBREVIATIONS = { ...LEVEL_LABELS, regular: 'Reg', honors: 'Hon' }

export const SCALE_LABELS: Record<Scale, string> = { '10pt': '10-point', '7pt': '7-point' }

export function describePreset({ scale, plusMinus }: RulePreset): string {
  return `${SCALE_LABELS[scale]}, ${plusMinus ? 'plus and minus' : 'whole letters'}`
}

/** Returns for example ["Honors +0.5", "AP +1.0"]. IB and dual appear only if they differ from AP. */
export function describeBonuses(ruleSet: RuleSet): string[] {
  const otherLevels = (['ib', 'dual'] as const).filter(
    (level) => getLevelBonus(level, ruleSet) !== ruleSet.apBonus,
  )
  const levels: Level[] = ['honors', 'ap', ...otherLevels]
  return levels.map(
    (level) => `${LEVEL_LABELS[level]} +${formatPoints(getLevelBonus(level, ruleSet))}`,
  )
}

export function describeCap({ weightedCap }: RuleSet): string {
  return weightedCap === null ? 'no cap' : `cap ${formatPoints(weightedCap)}`
}

/** Returns null when every passing letter earns the bonus. */
export function describeBonusLimit(ruleSet: RuleSet): string | null {
  const firstWithoutBonus = listCutoffs(ruleSet).find(
    ({ letter }) => !isBonusLetter(letter, ruleSet),
  )
  return firstWithoutBonus
    ? `no bonus for ${formatLetter(firstWithoutBonus.letter)} or lower`
    : null
}

/** The bonuses, the cap and the bonus limit. */
export function describeWeighting(ruleSet: RuleSet): string[] {
  const bonusLimit = describeBonusLimit(ruleSet)
  return [...describeBonuses(ruleSet), describeCap(ruleSet), ...(bonusLimit ? [bonusLimit] : [])]
}

export function describeLetterPoints(letter: Letter, ruleSet: RuleSet): string {
  return `${formatLetter(letter)} is ${formatPoints(getLetterPoints(letter, ruleSet))}`
}

/** Up to two examples of letters whose points differ from the default table. */
export function describeCustomPoints(ruleSet: RuleSet): string[] {
  return listCutoffs(ruleSet)
    .filter(({ letter }) => ruleSet.letterPoints[letter] !== DEFAULT_LETTER_POINTS[letter])
    .slice(0, 2)
    .map(({ letter }) => describeLetterPoints(letter, ruleSet))
}
