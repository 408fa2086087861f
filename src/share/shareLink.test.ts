import * as fc from 'fast-check'
import { createFriendLink } from '../../dev/records/sampleColleges'
import { PROPERTY_OPTIONS } from '../../test/propertyOptions'
import { normalizeName } from '../model/fields'
import { decodeShareLink, encodeShareLink } from './shareLink'

const gpa = fc.nat(500).map((hundredths) => hundredths / 100)
const name = fc
  .string({ unit: 'grapheme', maxLength: 20 })
  .map(normalizeName)
  .filter((text) => text.length > 0 && text.length <= 100)

it('round-trips any payload, with names in any script', () => {
  const payloadArbitrary = fc.record({
    v: fc.constant(1),
    collegeIds: fc.array(fc.nat(999_999).map(String), { maxLength: 50 }),
    custom: fc.array(fc.record({ name, avgAdmittedGpa: gpa }), { maxLength: 50 }),
    gpa: fc.option(fc.record({ w: gpa, uw: gpa })),
  })
  const property = fc.property(payloadArbitrary, (payload) => {
    expect(decodeShareLink(encodeShareLink(payload))).toEqual({ ok: true, payload })
  })

  fc.assert(property, PROPERTY_OPTIONS)
})

it('does not throw for any string', () => {
  const text = fc.oneof(
    fc.string({ unit: 'binary' }),
    fc.stringMatching(/^[\w-]*$/).map((data) => `capward://share?data=${data}`),
    fc.jsonValue().map(encodeShareLink),
  )
  const property = fc.property(text, (shareText) => {
    expect(() => decodeShareLink(shareText)).not.toThrow()
  })

  fc.assert(property, { ...PROPERTY_OPTIONS, numRuns: 2000 })
})

it('reads the largest valid list within the size limit', () => {
  const custom = Array(100).fill({ name: '大'.repeat(100), avgAdmittedGpa: 3.33 })

  expect(decodeShareLink(createFriendLink({ collegeIds: [], custom })).ok).toBe(true)
})

it('finds the link within a message', () => {
  expect(decodeShareLink(`look!\n(${createFriendLink()}). what’s yours?`).ok).toBe(true)
})

it.each([
  ['text without a link', 'see you at lunch', 'noLink'],
  ['a link without data', 'capward://share', 'malformed'],
  ['a truncated link', createFriendLink().slice(0, -9), 'malformed'],
  ['a wrongly typed field', createFriendLink({ collegeIds: [170976] }), 'malformed'],
  ['a GPA out of range', createFriendLink({ gpa: { w: 40, uw: 4 } }), 'malformed'],
  ['101 colleges', createFriendLink({ collegeIds: Array(101).fill('170976') }), 'malformed'],
  ['a higher version', createFriendLink({ v: 2 }), 'newerVersion'],
  ['text over 64 KB', createFriendLink().padEnd(65_537), 'tooLarge'],
])('rejects %s', (_description, text, reason) => {
  expect(decodeShareLink(text)).toEqual({ ok: false, reason })
})
