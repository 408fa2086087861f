import type { GradeLetter } from '../model/letter'
import type { RuleSet } from '../model/ruleSet'
import { listLetters } from '../rules/letters'
import type { TermCourse } from '../terms/termQueries'

export type KeypadKey = GradeLetter | 'percent' | 'clear'

const PLUS_MINUS_ROWS: KeypadKey[][] = [
  ['A+', 'B+', 'C+', 'D+', 'percent'],
  ['A', 'B', 'C', 'D', 'F'],
  ['A-', 'B-', 'C-', 'D-', 'clear'],
]
const WHOLE_LETTER_ROWS: KeypadKey[][] = [
  ['A', 'B', 'C', 'D', 'F'],
  ['percent', 'clear'],
]
const PASS_FAIL_ROWS: KeypadKey[][] = [
  ['P', 'F'],
  ['percent', 'clear'],
]

/** An unavailable key is disabled rather than removed, so that no other key moves. */
export function listKeypadRows({ term, course }: TermCourse, ruleSet: RuleSet) {
  const enabledKeys = new Set<KeypadKey>([...listLetters(ruleSet), 'P', 'clear'])
  if (term.status !== 'planned') enabledKeys.add('percent')
  const letterRows = ruleSet.plusMinus ? PLUS_MINUS_ROWS : WHOLE_LETTER_ROWS
  const rows = course.passFail ? PASS_FAIL_ROWS : letterRows
  return rows.map((keys) => keys.map((key) => ({ key, isEnabled: enabledKeys.has(key) })))
}
