import { removeFloatNoise } from '../format/rounding'
import { PASSING_LETTERS, type Letter } from '../model/letter'
import { listCutoffs, type LetterCutoff, type RuleSet } from '../model/ruleSet'

/** The letters that the school uses, from highest to F. */
export function listLetters(ruleSet: RuleSet): Letter[] {
  return [...listCutoffs(ruleSet).map(({ letter }) => letter), 'F']
}

export function getLetterForPercent(percent: number, ruleSet: RuleSet): Letter {
  const exactPct = removeFloatNoise(percent)
  return (
    PASSING_LETTERS.find((letter) => exactPct >= (ruleSet.letterCutoffs[letter] ?? Infinity)) ?? 'F'
  )
}

/** Returns the lowest cutoff above `percent`, or undefined at the highest letter. */
export function findNextCutoff(percent: number, ruleSet: RuleSet): LetterCutoff | undefined {
  return listCutoffs(ruleSet).findLast(({ cutoffPct }) => removeFloatNoise(percent) < cutoffPct)
}

/** A stored letter that `ruleSet` does not use shows and counts as its whole letter (B+ as B). */
export function resolveLetter(letter: Letter, ruleSet: RuleSet): Letter {
  if (letter === 'F' || ruleSet.letterCutoffs[letter] !== undefined) return letter
  return letter.charAt(0) as Letter
}
