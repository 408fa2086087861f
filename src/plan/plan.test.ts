import * as fc from 'fast-check'
import { buildFirstTermRecord } from '../../dev/records/buildRecord'
import { buildSampleRecord } from '../../dev/records/sampleStudent'
import sampleStudent from '../../dev/records/sampleStudent.json'
import { PROPERTY_OPTIONS } from '../../test/propertyOptions'
import { recordArbitrary } from '../../test/recordArbitrary'
import { roundGpa } from '../../test/roundGpa'
import { isAtLeast } from '../format/rounding'
import { buildPlan, calculateProjection } from './plan'

const SPRING = { current: { year: 9, index: 1 } }
const LIVE_B = { categories: [{ scores: [{ earned: 85 }] }] }

describe('the sample student', () => {
  const plan = buildPlan(buildSampleRecord())

  it('has the expected remaining credits', () => {
    expect(plan.remainingCredits).toBe(sampleStudent.expected.remainingCredits)
  })

  it('has the expected ceiling', () => {
    expect(roundGpa(plan.ceiling)).toMatchObject(sampleStudent.expected.ceiling)
  })

  it('has the expected projection', () => {
    expect(roundGpa(calculateProjection(plan))).toEqual(sampleStudent.expected.projectedGpa)
  })
})

it('counts a course of an earlier term as earned at its live letter', () => {
  expect(buildPlan(buildFirstTermRecord([LIVE_B], SPRING)).earnedGpa.unweighted).toBe(3)
})

it('leaves out a course of an earlier term that has no grade and no scores', () => {
  expect(buildPlan(buildFirstTermRecord([{}], SPRING)).ceiling).toBeNull()
})

it('holds the ceiling to the cap', () => {
  expect(
    buildPlan(buildFirstTermRecord([{ level: 'ap' }], { rules: { weightedCap: 4.5 } })).ceiling
      .weighted,
  ).toBe(4.5)
})

it.each([
  ['the live letter before the target', [{ ...LIVE_B, targetLetter: 'A' }], 3],
  ['the target without scores', [{ targetLetter: 'C' }], 2],
  ['the letter nearest the GPA without a target', [{}, { name: 'Art', finalLetter: 'D' }], 1],
  ['an A without any grade', [{}], 4],
])('projects %s', (_description, courses, expectedGpa) => {
  expect(calculateProjection(buildPlan(buildFirstTermRecord(courses))).unweighted).toBe(expectedGpa)
})

it('never projects above the ceiling', () => {
  const property = fc.property(
    recordArbitrary,
    fc.constantFrom('weighted', 'unweighted'),
    (record, kind) => {
      const plan = buildPlan(record)
      fc.pre(plan.ceiling !== null)
      return isAtLeast(plan.ceiling[kind], calculateProjection(plan)[kind])
    },
  )

  fc.assert(property, PROPERTY_OPTIONS)
})
