import { z } from 'zod'
import { parseDecimal } from './parseDecimal'

function describeInvalidDecimal(text: string): string {
  if (text === '') return 'Enter a number.'
  if (/^[-−–]/.test(text)) return 'Enter a number that isn’t negative.'
  if (/\d,\d{3}/.test(text)) return 'Leave out the comma, or use a period for decimals.'
  return 'Use digits only, like 8 or 8.5.'
}

function parseField(text: string, context: z.RefinementCtx): number {
  const value = parseDecimal(text)
  if (value !== null) return value
  context.addIssue({ code: 'custom', message: describeInvalidDecimal(text.trim()) })
  return z.NEVER
}

/** Parses the text of a number field, then validates the number with `numberSchema`. */
export function createDecimalField(numberSchema: z.ZodNumber) {
  return z.string().transform(parseField).pipe(numberSchema)
}

/** Same as `createDecimalField`, but blank text gives null. */
export function createOptionalDecimalField(numberSchema: z.ZodNumber) {
  return z
    .string()
    .transform((text, context) => (text.trim() === '' ? null : parseField(text, context)))
    .pipe(numberSchema.nullable())
}
