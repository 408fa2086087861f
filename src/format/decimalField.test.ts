import { z } from 'zod'
import { createDecimalField, createOptionalDecimalField } from './decimalField'

it.each([
  ['', 'Enter a number.'],
  ['-5', 'Enter a number that isn’t negative.'],
  ['1,000', 'Leave out the comma, or use a period for decimals.'],
  ['ten', 'Use digits only, like 8 or 8.5.'],
])('names the cause for the invalid text %j', (text, expectedMessage) => {
  expect(createDecimalField(z.number()).safeParse(text).error.issues[0].message).toBe(
    expectedMessage,
  )
})

it('parses blank text as null in an optional field', () => {
  expect(createOptionalDecimalField(z.number()).parse('  ')).toBeNull()
})
