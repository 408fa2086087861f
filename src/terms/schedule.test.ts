import { buildRecord } from '../../dev/records/buildRecord'
import {
  addSummerTerm,
  changeTermSystem,
  createSchedule,
  moveCurrentTerm,
  removeSummerTerm,
} from './schedule'
import { getTermLabel } from './termLabels'
import { findSummerTerm, getCurrentTerm, listYearTerms } from './termQueries'

const SOPHOMORE_FALL = { year: 10, index: 0 }
const JANUARY_8 = new Date(2027, 0, 8)
const semesters = createSchedule('semester', SOPHOMORE_FALL)

function buildSophomoreTerms(courseSpec) {
  return buildRecord({
    current: SOPHOMORE_FALL,
    terms: [{ ...SOPHOMORE_FALL, courses: [courseSpec] }],
  }).terms
}

describe('createSchedule', () => {
  it.each([
    ['semester', 8],
    ['trimester', 12],
    ['quarter', 16],
  ])('creates four years of system %s', (system, expectedCount) => {
    expect(createSchedule(system, SOPHOMORE_FALL)).toHaveLength(expectedCount)
  })

  it('makes the current term and the earlier ones active', () => {
    expect(semesters.filter((term) => term.status === 'active').map(getTermLabel)).toEqual([
      'Fall 9',
      'Spring 9',
      'Fall 10',
    ])
  })
})

describe('summer terms', () => {
  it.each([
    [9, 'active'],
    [10, 'planned'],
  ])('gives the summer after year %d status %s', (year, expectedStatus) => {
    expect(findSummerTerm(addSummerTerm(semesters, year), year).status).toBe(expectedStatus)
  })

  it('adds at most one summer term to a year', () => {
    expect(addSummerTerm(addSummerTerm(semesters, 9), 9)).toHaveLength(9)
  })

  it('removes an empty summer term', () => {
    const terms = addSummerTerm(semesters, 9)

    expect(removeSummerTerm(terms, findSummerTerm(terms, 9).id)).toEqual(semesters)
  })

  it('refuses to remove a summer term that has a course', () => {
    const { terms } = buildRecord({ terms: [{ year: 9, index: 2, kind: 'summer', courses: [{}] }] })

    expect(() => removeSummerTerm(terms, findSummerTerm(terms, 9).id)).toThrow('it has 1 courses')
  })
})

describe('moveCurrentTerm', () => {
  it('activates every term up to the new current term', () => {
    expect(
      moveCurrentTerm(semesters, semesters[5].id).filter((term) => term.status === 'active'),
    ).toHaveLength(6)
  })

  it('moves backward across a term whose courses have no grades', () => {
    const terms = buildSophomoreTerms({ targetLetter: 'A' })

    expect(getTermLabel(getCurrentTerm(moveCurrentTerm(terms, terms[0].id)))).toBe('Fall 9')
  })

  it.each([
    ['a final letter', { finalLetter: 'A' }],
    ['a final percent of 0', { finalPercent: 0 }],
    ['a score', { categories: [{ scores: [{ earned: 90 }] }] }],
  ])('refuses to move backward across %s', (_description, courseSpec) => {
    const terms = buildSophomoreTerms(courseSpec)

    expect(() => moveCurrentTerm(terms, terms[0].id)).toThrow('holds grades or scores')
  })
})

describe('changeTermSystem', () => {
  it('keeps the summer term after the new regular terms', () => {
    const terms = changeTermSystem(addSummerTerm(semesters, 9), 9, 'trimester', JANUARY_8)

    expect(listYearTerms(terms, 9).map(getTermLabel)).toEqual([
      'Fall 9',
      'Winter 9',
      'Spring 9',
      'Summer 9',
    ])
  })

  it('selects the new current term by date', () => {
    expect(
      getTermLabel(getCurrentTerm(changeTermSystem(semesters, 10, 'quarter', JANUARY_8))),
    ).toBe('Q2 10')
  })

  it('refuses a year that has classes', () => {
    expect(() => changeTermSystem(buildSophomoreTerms({}), 10, 'quarter', JANUARY_8)).toThrow(
      'it has courses',
    )
  })
})
