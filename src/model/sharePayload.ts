import { z } from 'zod'
import { customCollegeSchema } from './college'
import { idSchema } from './fields'
import { MAX_DREAM_COLLEGES } from './limits'
import { MAX_GPA, MAX_LETTER_POINTS } from './ruleSet'

export const SHARE_VERSION = 1

export const sharePayloadSchema = z
  .object({
    v: z.literal(SHARE_VERSION),
    collegeIds: z.array(idSchema),
    custom: z.array(customCollegeSchema.pick({ name: true, avgAdmittedGpa: true })),
    /** Weighted and unweighted. Null unless the sender turned GPA sharing on. */
    gpa: z
      .object({ w: z.number().min(0).max(MAX_GPA), uw: z.number().min(0).max(MAX_LETTER_POINTS) })
      .nullable(),
  })
  .refine(({ collegeIds, custom }) => collegeIds.length + custom.length <= MAX_DREAM_COLLEGES)

export type SharePayload = z.infer<typeof sharePayloadSchema>
