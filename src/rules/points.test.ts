import { calculateCourseValue, findNearestLetter, getLetterPoints, getTopLetter } from './points'
import { createRuleSet, DEFAULT_LETTER_POINTS } from './ruleSets'

const plusMinusRules = createRuleSet({ plusMinus: true })

it.each([
  ['A+', 4],
  ['A-', 3.7],
  ['B+', 3.3],
  ['D-', 0.7],
  ['F', 0],
])('gives %s %d points', (letter, expectedPoints) => {
  expect(getLetterPoints(letter, plusMinusRules)).toBe(expectedPoints)
})

describe('calculateCourseValue', () => {
  it.each([
    ['regular', 4],
    ['honors', 4.5],
    ['ap', 5],
    ['ib', 4.75],
    ['dual', 4.25],
  ])('adds the bonus of level %s', (level, expectedValue) => {
    const ruleSet = createRuleSet({ ibBonus: 0.75, dualBonus: 0.25 })

    expect(calculateCourseValue('A', level, ruleSet).weightedValue).toBe(expectedValue)
  })

  it('gives an F no bonus', () => {
    expect(calculateCourseValue('F', 'ap', createRuleSet()).weightedValue).toBe(0)
  })

  it('gives no bonus below minBonusLetter', () => {
    expect(
      calculateCourseValue('D', 'ap', createRuleSet({ minBonusLetter: 'C-' })).weightedValue,
    ).toBe(1)
  })

  it('holds the weighted value to the cap', () => {
    expect(calculateCourseValue('A', 'ap', createRuleSet({ weightedCap: 4.5 }))).toEqual({
      points: 4,
      bonus: 1,
      weightedValue: 4.5,
      isCapped: true,
    })
  })
})

it.each([
  [4, 'A'],
  [4.3, 'A+'],
])('with A+ worth %d takes %s as the top letter', (points, expectedLetter) => {
  const letterPoints = { ...DEFAULT_LETTER_POINTS, 'A+': points }

  expect(getTopLetter({ ...plusMinusRules, letterPoints })).toBe(expectedLetter)
})

it.each([
  [3.66, 'A-'],
  [4, 'A'],
  [3.5, 'B+'],
  [0, 'F'],
])('finds the letter nearest to GPA %d', (gpa, expectedLetter) => {
  expect(findNearestLetter(gpa, plusMinusRules)).toBe(expectedLetter)
})
