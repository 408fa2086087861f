import { z } from 'zod'

export const idSchema = z.string().min(1).max(64)

/** Accepts any RFC 3339 form, since some JSON tools rewrite timestamps, and converts it to UTC. */
export const timestampSchema = z
  .string()
  .overwrite((text) => text.replace(' ', 'T'))
  .pipe(z.iso.datetime({ offset: true }))
  .transform((text) => new Date(text).toISOString())

/** Pasted names can hold line breaks, tabs and control characters; each run becomes one space. */
export function normalizeName(name: string): string {
  return name.replace(/[\s\u0000-\u001f]+/g, ' ').trim()
}

export function createNameSchema(maxLength: number) {
  return z
    .string()
    .overwrite(normalizeName)
    .min(1, 'Enter a name.')
    .max(maxLength, `Keep the name to ${maxLength} characters or fewer.`)
}

/** `userMessage` is the inline error for a value outside `min`..`max`, both inclusive. */
export function createRangeSchema(min: number, max: number, userMessage: string) {
  return z.number().min(min, userMessage).max(max, userMessage)
}
