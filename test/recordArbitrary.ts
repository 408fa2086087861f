import * as fc from 'fast-check'
import { buildRecord } from '../dev/records/buildRecord'
import { LEVELS } from '../src/model/course'
import { LETTERS } from '../src/model/letter'
import { SCHOOL_YEARS, TERM_SYSTEMS } from '../src/model/term'
import { compareTerms } from '../src/terms/termQueries'

const rarelyTrue = fc.constantFrom(false, false, false, false, true)
const letter = fc.constantFrom(...LETTERS)
const percent = fc.integer({ min: 0, max: 1050 }).map((tenths) => tenths / 10)
const termPosition = fc.record({ year: fc.constantFrom(...SCHOOL_YEARS), index: fc.nat(1) })

const category = fc.record({
  weightPct: fc.nat(100),
  scores: fc.array(fc.record({ earned: percent, excluded: rarelyTrue }), { maxLength: 3 }),
})

const course = fc.record({
  details: fc.record({
    name: fc.constantFrom('English', 'Math', 'Español "II"', '日本語', 'Art & <Design>', 'Band 🎺'),
    level: fc.constantFrom(...LEVELS),
    credits: fc.constantFrom(0.25, 0.33, 0.5, 1, 2),
    passFail: rarelyTrue,
    excluded: rarelyTrue,
    targetLetter: fc.option(letter),
  }),
  grade: fc.oneof(
    fc.record({ finalLetter: letter }),
    fc.record({ finalPercent: percent }),
    fc.record({ categories: fc.array(category, { maxLength: 3 }) }),
  ),
})

const term = fc.record({
  position: termPosition,
  courses: fc.uniqueArray(course, { maxLength: 5, selector: ({ details }) => details.name }),
})

function createTermSpec({ position, courses }, current) {
  const isPlanned = compareTerms(position, current) > 0
  const isLockable =
    compareTerms(position, current) < 0 && courses.every(({ grade }) => !grade.categories)
  return {
    ...position,
    status: isLockable ? 'locked' : undefined,
    courses: courses.map(({ details, grade }) => (isPlanned ? details : { ...details, ...grade })),
  }
}

/** Any valid student record. */
export const recordArbitrary = fc
  .record({
    system: fc.constantFrom(...TERM_SYSTEMS),
    current: termPosition,
    rules: fc.record({
      scale: fc.constantFrom('10pt', '7pt'),
      plusMinus: fc.boolean(),
      dualBonus: fc.constantFrom(0.5, 1, 1.5),
      weightedCap: fc.constantFrom(null, 4, 4.5, 5),
    }),
    goal: fc.record({ weightedTarget: fc.constantFrom(null, 3.5, 4.25) }),
    terms: fc.array(term, { minLength: 2, maxLength: 8 }),
    customColleges: fc.subarray([
      { id: 'custom', name: 'Université Laval', state: 'Québec', avgAdmittedGpa: 3.4 },
    ]),
  })
  .map((spec) =>
    buildRecord({
      ...spec,
      terms: spec.terms.map((termSpec) => createTermSpec(termSpec, spec.current)),
      dreamCollegeIds: ['170976', ...spec.customColleges.map(({ id }) => id)],
    }),
  )
