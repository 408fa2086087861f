import { v4 as createId } from 'uuid'
import type { Category, Score } from '../../src/model/category'
import type { Course } from '../../src/model/course'
import type { Goal } from '../../src/model/goal'
import type { RuleSet } from '../../src/model/ruleSet'
import type { StudentRecord } from '../../src/model/studentRecord'
import type { Term, TermSystem } from '../../src/model/term'
import { createRuleSet } from '../../src/rules/ruleSets'
import { addSummerTerm, createSchedule } from '../../src/terms/schedule'
import { compareTerms, type TermPosition } from '../../src/terms/termQueries'

// A spec is a record without ids, in which most fields are optional.

export type ScoreSpec = Partial<Score> & Pick<Score, 'earned'>
export type CategorySpec = Partial<Omit<Category, 'scores'>> & { scores?: ScoreSpec[] }
export type CourseSpec = Partial<Omit<Course, 'categories'>> & { categories?: CategorySpec[] }

export interface TermSpec extends TermPosition, Partial<Pick<Term, 'kind' | 'status'>> {
  courses?: CourseSpec[]
}

export interface RecordSpec extends Partial<
  Pick<StudentRecord, 'customColleges' | 'dreamCollegeIds'>
> {
  system?: TermSystem
  /** Defaults to the first term of year 9. */
  current?: TermPosition
  rules?: Partial<RuleSet>
  goal?: Partial<Goal>
  terms?: TermSpec[]
}

const LOCK_DATE = '2026-06-15T12:00:00.000Z'

export function createScore(spec: ScoreSpec): Score {
  return { id: createId(), name: null, possible: 100, excluded: false, ...spec }
}

export function createCategory({ scores = [], ...spec }: CategorySpec): Category {
  return {
    id: createId(),
    name: 'Tests',
    weightPct: 100,
    isFinal: false,
    ...spec,
    scores: scores.map(createScore),
  }
}

export function createCourse({ categories = [], ...spec }: CourseSpec = {}): Course {
  return {
    id: createId(),
    classId: createId(),
    name: 'English',
    level: 'regular',
    credits: 1,
    passFail: false,
    excluded: false,
    finalLetter: null,
    finalPercent: null,
    targetLetter: null,
    ...spec,
    categories: categories.map(createCategory),
  }
}

/** Builds all four years. Courses with the same name in one year become one class. */
export function buildRecord(spec: RecordSpec = {}): StudentRecord {
  const { system = 'semester', current = { year: 9, index: 0 }, terms: termSpecs = [] } = spec
  const classIds = new Map<string, string>()

  function createTermCourse(year: number, courseSpec: CourseSpec): Course {
    const course = createCourse(courseSpec)
    const classKey = `${year} ${course.name}`
    const classId = classIds.get(classKey) ?? course.classId
    classIds.set(classKey, classId)
    return { ...course, classId }
  }

  function fillTerm(term: Term): Term {
    const termSpec = termSpecs.find((candidate) => compareTerms(candidate, term) === 0)
    const courses =
      termSpec?.courses?.map((courseSpec) => createTermCourse(term.year, courseSpec)) ?? []
    return termSpec?.status === 'locked'
      ? { ...term, courses, status: 'locked', lockedAt: LOCK_DATE }
      : { ...term, courses }
  }

  const summerYears = termSpecs.filter(({ kind }) => kind === 'summer').map(({ year }) => year)
  return {
    ruleSet: createRuleSet(spec.rules),
    goal: { weightedTarget: null, unweightedTarget: null, ...spec.goal },
    terms: summerYears.reduce(addSummerTerm, createSchedule(system, current)).map(fillTerm),
    customColleges: spec.customColleges ?? [],
    dreamCollegeIds: spec.dreamCollegeIds ?? [],
  }
}

/** A freshman in the first semester, which holds `courses`. */
export function buildFirstTermRecord(courses: CourseSpec[], spec: RecordSpec = {}): StudentRecord {
  return buildRecord({ ...spec, terms: [{ year: 9, index: 0, courses }, ...(spec.terms ?? [])] })
}
