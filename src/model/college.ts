import { z } from 'zod'
import { createNameSchema, createRangeSchema, idSchema } from './fields'
import { MAX_COLLEGE_NAME_LENGTH } from './limits'

export const customCollegeSchema = z.object({
  id: idSchema,
  name: createNameSchema(MAX_COLLEGE_NAME_LENGTH),
  /** A two-letter code for a US state, free text elsewhere, or empty. */
  state: z.string().max(40, 'Keep the state to 40 characters or fewer.'),
  avgAdmittedGpa: createRangeSchema(0, 5, 'Enter 0 to 5.'),
})

export type CustomCollege = z.infer<typeof customCollegeSchema>

export interface BuiltInCollege extends CustomCollege {
  builtIn: true
  aliases: string[]
  city: string
  /** A fraction from 0 to 1. */
  admitRate: number | null
  gpaSource: 'college' | 'third-party'
  gpaYear: number | null
}

export type College = BuiltInCollege | (CustomCollege & { builtIn: false })
