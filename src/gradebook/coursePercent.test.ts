import { createCategory } from '../../dev/records/buildRecord'
import { calculateCoursePercent } from './coursePercent'

function calculatePercent(...categorySpecs) {
  return calculateCoursePercent(categorySpecs.map(createCategory))
}

const PRACTICE = { weightPct: 0, scores: [{ earned: 0, possible: 50 }] }

it('returns null when no category has a score', () => {
  expect(calculatePercent({ weightPct: 100 })).toBeNull()
})

it('pools the points within a category', () => {
  expect(
    calculatePercent({
      scores: [
        { earned: 10, possible: 10 },
        { earned: 70, possible: 90 },
      ],
    }),
  ).toBeCloseTo(80)
})

it('divides by the weights of the categories that have scores', () => {
  expect(
    calculatePercent(
      { weightPct: 30, scores: [{ earned: 80 }] },
      { weightPct: 10, scores: [{ earned: 100 }] },
      { weightPct: 60 },
    ),
  ).toBeCloseTo(85)
})

it('counts a score of zero', () => {
  expect(
    calculatePercent({
      scores: [
        { earned: 0, possible: 20 },
        { earned: 20, possible: 20 },
      ],
    }),
  ).toBe(50)
})

it('skips an excluded score', () => {
  expect(calculatePercent({ scores: [{ earned: 90 }, { earned: 10, excluded: true }] })).toBe(90)
})

it('lets extra credit exceed 100', () => {
  expect(calculatePercent({ scores: [{ earned: 105 }] })).toBe(105)
})

it('ignores a category with weight 0', () => {
  expect(calculatePercent({ scores: [{ earned: 88 }] }, PRACTICE)).toBe(88)
})

it('returns null when only a category with weight 0 has scores', () => {
  expect(calculatePercent({ weightPct: 100 }, PRACTICE)).toBeNull()
})
