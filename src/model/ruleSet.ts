import { z } from 'zod'
import { createRangeSchema } from './fields'
import { PASSING_LETTERS, passingLetterSchema } from './letter'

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

function checkLetterOrder({ letterCutoffs, letterPoints }: RuleSet, context: z.RefinementCtx) {
  const addIssue = (path: string[], message: string) =>
    context.addIssue({ code: 'custom', path, message })
  const enabledLetters = PASSING_LETTERS.flatMap((letter) => {
    const cutoffPct = letterCutoffs[letter]
    return cutoffPct === undefined ? [] : [{ letter, cutoffPct, points: letterPoints[letter] }]
  })

  if (enabledLetters.length === 0) addIssue(['letterCutoffs', 'A'], 'Keep at least one letter on.')
  enabledLetters.forEach(({ letter, cutoffPct, points }, index) => {
    const higher = enabledLetters[index - 1]
    if (higher && cutoffPct >= higher.cutoffPct) {
      addIssue(['letterCutoffs', letter], `Must be below ${higher.cutoffPct}.`)
    }
    if (higher && points > higher.points) {
      addIssue(['letterPoints', letter], `Must be ${higher.points} or less.`)
    }
  })
}

export const ruleSetSchema = ruleSetFieldsSchema.superRefine(checkLetterOrder)
