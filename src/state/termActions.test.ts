import { buildFirstTermRecord, buildRecord } from '../../dev/records/buildRecord'
import { createTestStore } from '../../test/testStore'
import { buildGpaBreakdown } from '../gpa/gpaBreakdown'
import { lockTerm, unlockTerm } from './termActions'

it('counts a term once through lock, unlock and lock', async () => {
  const record = buildRecord({
    current: { year: 9, index: 1 },
    terms: [
      { year: 9, index: 0, status: 'locked', courses: [{ finalLetter: 'A' }] },
      { year: 9, index: 1, courses: [{ finalLetter: 'C' }] },
    ],
  })
  const { store } = await createTestStore(record)
  const gpas = []

  for (const action of [lockTerm, unlockTerm, lockTerm]) {
    await action(store, record.terms[1].id)
    gpas.push(buildGpaBreakdown(store.getState().record).currentGpa.unweighted)
  }

  expect(gpas).toEqual([3, 3, 3])
})

it.each([
  ['only a live grade', false, { categories: [{ scores: [{ earned: 90 }] }] }],
  ['a P but no pass/fail', false, { finalLetter: 'P' }],
  ['a final percent of 0', true, { finalPercent: 0 }],
  ['no grade but pass/fail', true, { passFail: true }],
])(
  'for a course with %s resolves lockTerm to %s',
  async (_description, expectedIsLocked, courseSpec) => {
    const record = buildFirstTermRecord([courseSpec])
    const { store } = await createTestStore(record)

    expect(await lockTerm(store, record.terms[0].id)).toBe(expectedIsLocked)
  },
)
