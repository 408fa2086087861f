import { z } from 'zod'
import { MAX_GPA } from './ruleSet'

export const GPA_KINDS = ['weighted', 'unweighted'] as const

const targetSchema = z.number().positive().max(MAX_GPA).nullable()

export const goalSchema = z.object({
  weightedTarget: targetSchema,
  unweightedTarget: targetSchema,
})

export type GpaKind = (typeof GPA_KINDS)[number]
export type Goal = z.infer<typeof goalSchema>
