import { createCourse } from '../../dev/records/buildRecord'
import { formatPercent } from '../format/numbers'
import { createRuleSet } from '../rules/ruleSets'
import { getCurrentGrade } from './courseGrade'

function getGrade(courseSpec, ruleOverrides?) {
  return getCurrentGrade(createCourse(courseSpec), createRuleSet(ruleOverrides))
}

it('shows 2249/2500 as 89.9% and a B', () => {
  const { percent, letter } = getGrade({
    categories: [{ scores: [{ earned: 2249, possible: 2500 }] }],
  })

  expect([formatPercent(percent), letter]).toEqual(['89.9%', 'B'])
})

it('shows a weighted mean exactly on the cutoff as 90% and an A', () => {
  const { percent, letter } = getGrade({
    categories: [
      { weightPct: 80, scores: [{ earned: 94 }] },
      { weightPct: 20, scores: [{ earned: 74 }] },
    ],
  })

  expect([formatPercent(percent), letter]).toEqual(['90%', 'A'])
})

it('prefers the final grade to the live grade', () => {
  expect(getGrade({ finalLetter: 'C', categories: [{ scores: [{ earned: 95 }] }] }).letter).toBe(
    'C',
  )
})

it.each([
  ['10pt', 'A'],
  ['7pt', 'B'],
])('on the %s scale reads a final percent of 91 as %s', (scale, expectedLetter) => {
  expect(getGrade({ finalPercent: 91 }, { scale }).letter).toBe(expectedLetter)
})

it('reads a P as no grade when the course is not pass/fail', () => {
  expect(getGrade({ finalLetter: 'P' })).toBeNull()
})

it('reads a passing letter as P when the course is pass/fail', () => {
  expect(getGrade({ finalLetter: 'B', passFail: true }).letter).toBe('P')
})
