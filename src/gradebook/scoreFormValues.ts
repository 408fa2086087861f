import type { UseFormReturn } from 'react-hook-form'
import { z } from 'zod'
import { createDecimalField } from '../format/decimalField'
import { formatDecimal } from '../format/numbers'
import { parseDecimal } from '../format/parseDecimal'
import { scoreSchema, type Category, type Score } from '../model/category'
import { normalizeName } from '../model/fields'

export const scoreFieldsSchema = z.object({
  categoryId: z.string().min(1, 'Pick a category.'),
  name: z
    .string()
    .transform((name) => normalizeName(name) || null)
    .pipe(scoreSchema.shape.name),
  earned: createDecimalField(scoreSchema.shape.earned),
  possible: createDecimalField(scoreSchema.shape.possible),
  excluded: scoreSchema.shape.excluded,
})

export type ScoreFormInput = z.input<typeof scoreFieldsSchema>

/** "92%" out of 20 is 18.4 points, not 92. */
function convertPercentToPoints(input: ScoreFormInput): ScoreFormInput {
  const percent = input.earned.includes('%') ? parseDecimal(input.earned) : null
  const possible = parseDecimal(input.possible)
  if (percent === null || possible === null) return input
  return { ...input, earned: formatDecimal((percent / 100) * possible) }
}

export const scoreFormSchema = z.transform(convertPercentToPoints).pipe(scoreFieldsSchema)
export type ScoreFormOutput = z.output<typeof scoreFormSchema>
export type ScoreFormApi = UseFormReturn<ScoreFormInput, unknown, ScoreFormOutput>

/** The `possible` of the category's last score, else of the last score in the class, as text. */
export function getLastPossibleText(categories: Category[], categoryId: string): string {
  const categoryScores = categories.find(({ id }) => id === categoryId)?.scores
  const lastScore = categoryScores?.at(-1) ?? categories.flatMap(({ scores }) => scores).at(-1)
  return lastScore ? String(lastScore.possible) : ''
}

/** With a null `categoryId` the student picks the category, unless there is only one. */
export function createNewScoreInput(
  categories: Category[],
  categoryId: string | null,
): ScoreFormInput {
  const onlyCategory = categories.length === 1 ? categories[0] : undefined
  const initialId = categoryId ?? onlyCategory?.id ?? ''
  return {
    categoryId: initialId,
    name: '',
    earned: '',
    possible: getLastPossibleText(categories, initialId),
    excluded: false,
  }
}

export function createScoreInput(
  { name, earned, possible, excluded }: Score,
  categoryId: string,
): ScoreFormInput {
  return {
    categoryId,
    name: name ?? '',
    earned: String(earned),
    possible: String(possible),
    excluded,
  }
}
