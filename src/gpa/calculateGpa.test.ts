import { createRuleSet } from '../rules/ruleSets'
import { calculateGpa } from './calculateGpa'

function calculateDefaultGpa(...overrides) {
  const courses = overrides.map((override) => ({
    level: 'regular',
    credits: 1,
    passFail: false,
    excluded: false,
    ...override,
  }))
  return calculateGpa(courses, createRuleSet())
}

it('adds the level bonus to the weighted GPA only', () => {
  expect(calculateDefaultGpa({ letter: 'A', level: 'ap' }, { letter: 'B' })).toMatchObject({
    unweighted: 3.5,
    weighted: 4,
  })
})

it('weights each course by its credits', () => {
  expect(
    calculateDefaultGpa({ letter: 'A', credits: 1.5 }, { letter: 'C', credits: 0.5 }).unweighted,
  ).toBe(3.5)
})

it('returns a GPA of 0 for one F', () => {
  expect(calculateDefaultGpa({ letter: 'F' })).toMatchObject({ unweighted: 0, weighted: 0 })
})

it.each([
  ['pass/fail', { letter: 'F', passFail: true }],
  ['excluded', { letter: 'F', excluded: true }],
  ['ungraded', { letter: null }],
])('leaves out a course that is %s', (_description, course) => {
  expect(calculateDefaultGpa({ letter: 'B' }, course).unweighted).toBe(3)
})

it('returns null when no course counts', () => {
  expect(calculateDefaultGpa({ letter: 'P', passFail: true })).toBeNull()
})
