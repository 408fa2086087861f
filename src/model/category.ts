import { z } from 'zod'
import { createNameSchema, createRangeSchema, idSchema } from './fields'
import { MAX_NAME_LENGTH } from './limits'

const MAX_POINTS = 100_000
const pointsSchema = createRangeSchema(0, MAX_POINTS, `Enter 0 to ${MAX_POINTS} points.`)

export const scoreSchema = z.object({
  id: idSchema,
  name: createNameSchema(MAX_NAME_LENGTH).nullable(),
  /** May exceed `possible` (extra credit). */
  earned: pointsSchema,
  possible: pointsSchema.positive('Must be more than 0.'),
  /** Dropped or excused. */
  excluded: z.boolean(),
})

export const categorySchema = z.object({
  id: idSchema,
  name: createNameSchema(MAX_NAME_LENGTH),
  weightPct: createRangeSchema(0, 100, 'Enter a weight from 0 to 100.'),
  isFinal: z.boolean(),
  scores: z.array(scoreSchema),
})

export type Score = z.infer<typeof scoreSchema>
export type Category = z.infer<typeof categorySchema>
