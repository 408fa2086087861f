import { z } from 'zod'
import { courseSchema } from './course'
import { idSchema, timestampSchema } from './fields'

export const SCHOOL_YEARS = [9, 10, 11, 12] as const
export const TERM_SYSTEMS = ['semester', 'trimester', 'quarter'] as const

export const termSchema = z.object({
  id: idSchema,
  year: z.literal(SCHOOL_YEARS),
  kind: z.enum([...TERM_SYSTEMS, 'summer']),
  /** Position within `year`, from 0. A summer term follows the regular ones. */
  index: z.int().min(0).max(4),
  status: z.enum(['planned', 'active', 'locked']),
  lockedAt: timestampSchema.nullable(),
  courses: z.array(courseSchema),
})

export type SchoolYear = (typeof SCHOOL_YEARS)[number]
export type TermSystem = (typeof TERM_SYSTEMS)[number]
export type Term = z.infer<typeof termSchema>
export type TermStatus = Term['status']
