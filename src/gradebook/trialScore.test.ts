import { createCategory } from '../../dev/records/buildRecord'
import { describeRequiredPoints } from './trialScore'

const categories = [
  createCategory({ id: 'tests', scores: [{ earned: 79 }] }),
  createCategory({ id: 'practice', weightPct: 0 }),
]

it.each([
  ['B', 80, 'You need 21 out of 25 for a B.'],
  ['A', 90, 'An A is out of reach on this one. Full points give you 83.2%.'],
  ['D', 60, 'Any score leaves you with a D or better.'],
])('describes the points that the letter %s requires', (letter, cutoffPct, expectedText) => {
  expect(
    describeRequiredPoints(
      categories,
      { categoryId: 'tests', possible: 25 },
      { letter, cutoffPct },
    ),
  ).toBe(expectedText)
})

it('says that a category with weight 0 has no effect', () => {
  expect(
    describeRequiredPoints(
      categories,
      { categoryId: 'practice', possible: 25 },
      { letter: 'B', cutoffPct: 80 },
    ),
  ).toMatch(/has no weight/)
})
