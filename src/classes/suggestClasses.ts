import { matchesAllWords } from '../format/searchText'
import type { Course, Level } from '../model/course'
import type { SchoolYear, Term } from '../model/term'
import { CATALOG, splitClassName, type CatalogEntry } from './catalog'
import type { CatalogCourse } from './catalogCourses'
import { listClassRows } from './classRows'

const LEVEL_WORDS = new Set(['honors', 'hon', 'h', 'dual', 'enrollment', 'de'])

/** The levels to try for the next class, nearest to the current level first. */
const LEVEL_PREFERENCES: Record<Level, Level[]> = {
  regular: ['regular', 'honors', 'ap'],
  honors: ['honors', 'ap', 'regular'],
  ap: ['ap', 'honors', 'regular'],
  ib: ['ib', 'ap', 'honors', 'regular'],
  dual: ['ap', 'honors', 'regular'],
}

/** Matches a typed name such as "Spanish 3" or "Chem H" too. An exact name wins over a prefix. */
function findCatalogCourse({ name }: Course): CatalogCourse | undefined {
  const words = splitClassName(name).filter((word) => !LEVEL_WORDS.has(word))
  if (words.length === 0) return undefined
  const matches = CATALOG.filter(({ searchWords }) => matchesAllWords(words, searchWords))
  const exactMatch = matches.find((entry) => splitClassName(entry.name).join() === words.join())
  return (exactMatch ?? matches[0])?.catalogCourse
}

function findNextCatalogCourse(
  course: CatalogCourse,
  takenCourses: Set<CatalogCourse | undefined>,
): CatalogCourse | undefined {
  const next = CATALOG.find((entry) => entry.name === course.next)?.catalogCourse
  // A course such as Band follows itself. Any other course that is already taken is skipped.
  if (!next || next === course || !takenCourses.has(next)) return next
  return findNextCatalogCourse(next, takenCourses)
}

/** Suggests, for `year`, the class that follows each class of the year before. */
export function suggestClasses(terms: readonly Term[], year: SchoolYear): CatalogEntry[] {
  const listClasses = (isIncluded: (term: Term) => boolean) =>
    listClassRows(terms.filter(isIncluded)).map((row) => row.lastCourse)
  const takenCourses = new Set(listClasses((term) => term.year < year).map(findCatalogCourse))
  const scheduledCourses = new Set(listClasses((term) => term.year === year).map(findCatalogCourse))

  const suggestions: CatalogEntry[] = []
  for (const previousClass of listClasses((term) => term.year === year - 1)) {
    const previousCourse = findCatalogCourse(previousClass)
    const nextCourse = previousCourse && findNextCatalogCourse(previousCourse, takenCourses)
    if (!nextCourse || scheduledCourses.has(nextCourse)) continue
    scheduledCourses.add(nextCourse)
    const [entry] = LEVEL_PREFERENCES[previousClass.level].flatMap((level) =>
      CATALOG.filter(
        (candidate) => candidate.catalogCourse === nextCourse && candidate.level === level,
      ),
    )
    if (entry) suggestions.push(entry)
  }
  return suggestions
}
