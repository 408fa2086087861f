import { createCategory, createCourse } from '../../dev/records/buildRecord'
import { buildSampleRecord } from '../../dev/records/sampleStudent'
import sampleStudent from '../../dev/records/sampleStudent.json'
import { roundUp } from '../format/rounding'
import { createRuleSet } from '../rules/ruleSets'
import { getCurrentTerm } from '../terms/termQueries'
import {
  describeAlternativeScore,
  describeFinalOutlook,
  getFinalExamInputs,
  listLetterRequirements,
} from './finalExam'

function mapRequiredScores(categories, ruleSet) {
  const requirements = listLetterRequirements(getFinalExamInputs(categories), ruleSet)
  return Object.fromEntries(
    requirements.map(({ letter, requiredPct }) => [letter, roundUp(requiredPct, 1)]),
  )
}

function createExamCourse(currentPct, finalScores = []) {
  return createCourse({
    categories: [
      { weightPct: 80, scores: [{ earned: currentPct }] },
      { weightPct: 20, isFinal: true, scores: finalScores },
    ],
  })
}

it('gives the expected required scores for the AP Biology of the sample student', () => {
  const { terms, ruleSet } = buildSampleRecord()

  expect(mapRequiredScores(getCurrentTerm(terms).courses[0].categories, ruleSet)).toEqual(
    sampleStudent.expected.apBiology.requiredFinalPct,
  )
})

it('leaves the scores of the final out of currentPct', () => {
  expect(getFinalExamInputs(createExamCourse(80, [{ earned: 10 }]).categories).currentPct).toBe(80)
})

describe('with an empty category', () => {
  const categories = [
    { name: 'Tests', weightPct: 50, scores: [{ earned: 90 }] },
    { name: 'Homework', weightPct: 10, scores: [{ earned: 100 }] },
    { name: 'Labs', weightPct: 20 },
    { name: 'Final', weightPct: 20, isFinal: true },
  ].map(createCategory)

  it('assumes that it comes in at the current percent', () => {
    expect(mapRequiredScores(categories, createRuleSet()).A).toBe(83.4)
  })

  it('describes the score that is required if it stays empty', () => {
    expect(describeAlternativeScore(categories, 90)).toBe('If Labs stays empty, you need 85%.')
  })
})

it('describes no alternative when every category has a score', () => {
  expect(describeAlternativeScore(createExamCourse(88).categories, 90)).toBeNull()
})

it.each([
  [88, '98% on the final gets an A'],
  [82, '72% on the final keeps a B'],
  [30, null],
])('at %d percent describes the outlook as %j', (currentPct, expectedText) => {
  expect(describeFinalOutlook(createExamCourse(currentPct), createRuleSet())).toBe(expectedText)
})

it('names the higher required score in the outlook when a category is empty', () => {
  const course = createCourse({
    categories: [
      { weightPct: 40, scores: [{ earned: 100 }] },
      { weightPct: 50 },
      { weightPct: 10, isFinal: true },
    ],
  })

  expect(describeFinalOutlook(course, createRuleSet())).toBe('50% on the final keeps an A')
})
