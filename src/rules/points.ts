import { removeFloatNoise } from '../format/rounding'
import type { Level } from '../model/course'
import { LETTERS, type Letter } from '../model/letter'
import type { RuleSet } from '../model/ruleSet'
import { listLetters, resolveLetter } from './letters'

interface CourseValue {
  /** The unweighted value. */
  points: number
  bonus: number
  /** `points` plus `bonus`, held to the cap. */
  weightedValue: number
  isCapped: boolean
}

export function getLetterPoints(storedLetter: Letter, ruleSet: RuleSet): number {
  const letter = resolveLetter(storedLetter, ruleSet)
  return letter === 'F' ? 0 : ruleSet.letterPoints[letter]
}

const BONUS_FIELDS = {
  honors: 'honorsBonus',
  ap: 'apBonus',
  ib: 'ibBonus',
  dual: 'dualBonus',
} as const

export function getLevelBonus(level: Level, ruleSet: RuleSet): number {
  return level === 'regular' ? 0 : ruleSet[BONUS_FIELDS[level]]
}

export function isBonusLetter(
  letter: Letter,
  { minBonusLetter }: Pick<RuleSet, 'minBonusLetter'>,
): boolean {
  return LETTERS.indexOf(letter) <= LETTERS.indexOf(minBonusLetter)
}

export function calculateCourseValue(
  storedLetter: Letter,
  level: Level,
  ruleSet: RuleSet,
): CourseValue {
  const letter = resolveLetter(storedLetter, ruleSet)
  const points = getLetterPoints(letter, ruleSet)
  const bonus = isBonusLetter(letter, ruleSet) ? getLevelBonus(level, ruleSet) : 0
  const cap = ruleSet.weightedCap ?? Infinity
  const uncappedValue = removeFloatNoise(points + bonus)
  return {
    points,
    bonus,
    weightedValue: Math.min(uncappedValue, cap),
    isCapped: uncappedValue > cap,
  }
}

/** The letters in use from lowest to highest, without those that add no points (A+ at 4.0). */
export function listDistinctLetters(ruleSet: RuleSet): Letter[] {
  const letters = listLetters(ruleSet).reverse()
  const points = letters.map((letter) => getLetterPoints(letter, ruleSet))
  return letters.filter((_letter, index) => points[index] !== points[index - 1])
}

/** The letter with the most points. A wins a tie with A+. */
export function getTopLetter(ruleSet: RuleSet): Letter {
  return listDistinctLetters(ruleSet).at(-1) ?? 'F'
}

/** The letter whose points are nearest to `gpa`. The lower letter wins a tie. */
export function findNearestLetter(gpa: number, ruleSet: RuleSet): Letter {
  const getDistance = (letter: Letter) =>
    removeFloatNoise(Math.abs(getLetterPoints(letter, ruleSet) - gpa))
  return listDistinctLetters(ruleSet).reduce((nearest, letter) =>
    getDistance(letter) < getDistance(nearest) ? letter : nearest,
  )
}
