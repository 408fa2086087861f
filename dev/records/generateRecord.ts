import { CATALOG, isUsualForYear } from '../../src/classes/catalog'
import type { Letter } from '../../src/model/letter'
import type { StudentRecord } from '../../src/model/studentRecord'
import { SCHOOL_YEARS, type SchoolYear } from '../../src/model/term'
import { listTermIndexes } from '../../src/terms/calendar'
import { compareTerms, type TermPosition } from '../../src/terms/termQueries'
import {
  buildRecord,
  type CategorySpec,
  type CourseSpec,
  type RecordSpec,
  type TermSpec,
} from './buildRecord'

const GRADE_POOL: Letter[] = ['A', 'A', 'A-', 'A-', 'B+', 'B', 'B-', 'C+']
const CATEGORY_WEIGHTS = { Tests: 40, Homework: 20, Labs: 20 }

interface GeneratorOptions extends Omit<RecordSpec, 'terms'> {
  current: TermPosition
  classesPerYear: number
  /** Above 0, each started course gets three categories of this many scores, and a final. */
  scoresPerCategory?: number
  isCurrentTermLocked?: boolean
  seed?: number
}

/** The Park-Miller generator. The returned function yields integers from 0 to `count` - 1. */
export function createRandomIndexGenerator(seed: number): (count: number) => number {
  let state = seed
  return (count) => {
    state = (state * 48_271) % 2_147_483_647
    return state % count
  }
}

/** Fills all four years. Terms before `current` are locked, and later ones have targets. */
export function generateRecord({
  classesPerYear,
  scoresPerCategory = 0,
  isCurrentTermLocked = false,
  seed = 1,
  ...spec
}: GeneratorOptions): StudentRecord {
  const getRandomIndex = createRandomIndexGenerator(seed)

  function generateCategories(): CategorySpec[] {
    const categories = Object.entries(CATEGORY_WEIGHTS).map(([name, weightPct]) => ({
      name,
      weightPct,
      scores: Array.from({ length: scoresPerCategory }, () => ({
        earned: 70 + getRandomIndex(31),
      })),
    }))
    return [...categories, { name: 'Final exam', weightPct: 20, isFinal: true }]
  }

  function generateClasses(year: SchoolYear): CourseSpec[] {
    const usualEntries = CATALOG.filter((entry) => isUsualForYear(entry, year))
    const entries = [...new Map(usualEntries.map((entry) => [entry.name, entry])).values()]
    return Array.from({ length: classesPerYear }, (_item, index) => ({
      name: entries[index]?.name ?? `Elective ${index + 1}`,
      level: entries[index]?.level ?? 'regular',
      credits: spec.system === 'quarter' ? 0.25 : 0.5,
    }))
  }

  function generateTerm(position: TermPosition): TermSpec {
    const order = compareTerms(position, spec.current)
    const isLocked = order < 0 || (order === 0 && isCurrentTermLocked)
    const hasFinalGrade = isLocked || (order === 0 && scoresPerCategory === 0)
    const courses = generateClasses(position.year).map((course) => ({
      ...course,
      [hasFinalGrade ? 'finalLetter' : 'targetLetter']:
        GRADE_POOL[getRandomIndex(GRADE_POOL.length)],
      categories: order <= 0 && scoresPerCategory > 0 ? generateCategories() : [],
    }))
    return { ...position, status: isLocked ? 'locked' : undefined, courses }
  }

  const termIndexes = listTermIndexes(spec.system ?? 'semester')
  return buildRecord({
    rules: { plusMinus: true },
    ...spec,
    terms: SCHOOL_YEARS.flatMap((year) =>
      termIndexes.map((index) => generateTerm({ year, index })),
    ),
  })
}
