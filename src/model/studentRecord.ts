import { z } from 'zod'
import { customCollegeSchema } from './college'
import { idSchema } from './fields'
import { goalSchema } from './goal'
import { ruleSetSchema } from './ruleSet'
import { termSchema } from './term'

/**
 * The content of the database as one immutable tree: terms > courses > categories > scores.
 * An update keeps the reference of every node that it does not change. Saving and memoized rows
 * both depend on that.
 */
export const studentRecordSchema = z.object({
  ruleSet: ruleSetSchema,
  goal: goalSchema,
  /** In chronological order. Empty until onboarding is complete. */
  terms: z.array(termSchema),
  customColleges: z.array(customCollegeSchema),
  /** Ids of built-in and custom colleges, in the student's order. */
  dreamCollegeIds: z.array(idSchema),
})

export type StudentRecord = z.infer<typeof studentRecordSchema>
export type RecordUpdate = (record: StudentRecord) => StudentRecord
