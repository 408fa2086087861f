import { z } from 'zod'
import { createRangeSchema } from './fields'
import { PASSING_LETTERS, passingLetterSchema, type PassingLetter } from './letter'

export const MAX_LETTER_POINTS = 5
const MAX_BONUS = 3
export const MAX_GPA = MAX_LETTER_POINTS + MAX_BONUS

export const bonusSchema = createRangeSchema(0, MAX_BONUS, `Enter 0 to ${MAX_BONUS}.`)
export const capSchema = createRangeSchema(4, MAX_GPA, `Enter a cap from 4 to ${MAX_GPA}.`)
export const cutoffSchema = createRangeSchema(1, 100, 'Enter 1 to 100.')
export const letterPointsSchema = createRangeSchema(
  0,
  MAX_LETTER_POINTS,
  `Enter 0 to ${MAX_LETTER_POINTS}.`,
)

export const ruleSetFieldsSchema = z.object({
  scale: z.enum(['10pt', '7pt']),
  plusMinus: z.boolean(),
  honorsBonus: bonusSchema,
  apBonus: bonusSchema,
  ibBonus: bonusSchema,
  dualBonus: bonusSchema,
  weightedCap: capSchema.nullable(),
  /** Minimum percent per letter. A letter without an entry is switched off; F is the remainder. */
  letterCutoffs: z.partialRecord(passingLetterSchema, cutoffSchema),
  /** Has every passing letter, so that points survive while a letter is switched off. F is 0. */
  letterPoints: z.record(passingLetterSchema, letterPointsSchema),
  minBonusLetter: passingLetterSchema,
})

export type RuleSet = z.infer<typeof ruleSetFieldsSchema>
export type Scale = RuleSet['scale']

export interface LetterCutoff {
  letter: PassingLetter
  cutoffPct: number
}

/** The passing letters that the school uses, from highest to lowest. */
export function listCutoffs({ letterCutoffs }: Pick<RuleSet, 'letterCutoffs'>): LetterCutoff[] {
  return PASSING_LETTERS.flatMap((letter) => {
    const cutoffPct = letterCutoffs[letter]
    return cutoffPct === undefined ? [] : [{ letter, cutoffPct }]
  })
}

function checkLetterOrder({ letterCutoffs, letterPoints }: RuleSet, context: z.RefinementCtx) {
  const addIssue = (path: string[], message: string) =>
    context.addIssue({ code: 'custom', path, message })
  const cutoffs = listCutoffs({ letterCutoffs })

  if (cutoffs.length === 0) addIssue(['letterCutoffs', 'A'], 'Keep at least one letter on.')
  cutoffs.forEach(({ letter, cutoffPct }, index) => {
    const higher = cutoffs[index - 1]
    if (!higher) return
    if (cutoffPct >= higher.cutoffPct) {
      addIssue(['letterCutoffs', letter], `Must be below ${higher.cutoffPct}.`)
    }
    if (letterPoints[letter] > letterPoints[higher.letter]) {
      addIssue(['letterPoints', letter], `Must be ${letterPoints[higher.letter]} or less.`)
    }
  })
}

export const ruleSetSchema = ruleSetFieldsSchema.superRefine(checkLetterOrder)
