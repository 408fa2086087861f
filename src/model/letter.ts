import { z } from 'zod'

/** Ordered from highest to lowest. */
// prettier-ignore
export const PASSING_LETTERS = ['A+', 'A', 'A-', 'B+', 'B', 'B-', 'C+', 'C', 'C-', 'D+', 'D', 'D-'] as const
export const LETTERS = [...PASSING_LETTERS, 'F'] as const

export const passingLetterSchema = z.enum(PASSING_LETTERS)
export const letterSchema = z.enum(LETTERS)
export const gradeLetterSchema = z.enum([...LETTERS, 'P'])

export type PassingLetter = z.infer<typeof passingLetterSchema>
export type Letter = z.infer<typeof letterSchema>
/** A letter, or the P of a pass/fail course. */
export type GradeLetter = z.infer<typeof gradeLetterSchema>
