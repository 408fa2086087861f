import { z } from 'zod'
import { categorySchema } from './category'
import { createNameSchema, createRangeSchema, idSchema } from './fields'
import { gradeLetterSchema, letterSchema } from './letter'
import { MAX_NAME_LENGTH } from './limits'

export const LEVELS = ['regular', 'honors', 'ap', 'ib', 'dual'] as const

/** Extra credit can take a class above 100. */
export const percentSchema = createRangeSchema(0, 150, 'Enter a percent from 0 to 150.')

/** The fields that the class form edits. */
export const classDetailsSchema = z.object({
  name: createNameSchema(MAX_NAME_LENGTH),
  level: z.enum(LEVELS),
  credits: z
    .number()
    .min(0.25, 'Enter 0.25 to 2 credits per term.')
    .max(
      2,
      'Enter 0.25 to 2 credits per term. If your school gives 5 units a semester, enter 0.5: the GPA comes out the same.',
    ),
  passFail: z.boolean(),
  excluded: z.boolean(),
})

/** One class in one term. */
export const courseSchema = z
  .object({
    id: idSchema,
    /** Shared by the courses of one grid row within a school year. */
    classId: idSchema,
    ...classDetailsSchema.shape,
    finalLetter: gradeLetterSchema.nullable(),
    finalPercent: percentSchema.nullable(),
    targetLetter: letterSchema.nullable(),
    categories: z.array(categorySchema),
  })
  .refine(
    (course) => course.finalLetter === null || course.finalPercent === null,
    'finalLetter and finalPercent are both set',
  )

export type Level = (typeof LEVELS)[number]
export type ClassDetails = z.infer<typeof classDetailsSchema>
export type Course = z.infer<typeof courseSchema>
