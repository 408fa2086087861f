import { matchesAllWords, removeStopWords, splitSearchWords } from '../format/searchText'
import type { ClassDetails, Level } from '../model/course'
import type { SchoolYear } from '../model/term'
import { CATALOG_COURSES, SUBJECTS, type CatalogCourse, type Subject } from './catalogCourses'
import { inferLevel } from './inferLevel'

/** One selectable row of the class picker. */
export interface ClassOption extends Pick<ClassDetails, 'name' | 'level' | 'passFail'> {
  id: string
  /** `name`, with "Honors" in front for that level. */
  label: string
}

export interface CatalogEntry extends ClassOption {
  subject: Subject
  catalogCourse: CatalogCourse
  searchWords: string[]
}

const ARABIC_NUMERALS = new Map([
  ['i', '1'],
  ['ii', '2'],
  ['iii', '3'],
  ['iv', '4'],
])

/** Makes "Algebra II" and "algebra 2" the same words. */
export function splitClassName(name: string): string[] {
  return splitSearchWords(name).map(
    (word, index) => (index > 0 && ARABIC_NUMERALS.get(word)) || word,
  )
}

export function getOptionId({
  name,
  level,
  passFail,
}: Pick<ClassDetails, 'name' | 'level' | 'passFail'>): string {
  return [name.toLowerCase(), level, passFail].join('|')
}

export function createCustomOption(name: string): ClassOption {
  const details = { name, level: inferLevel(name), passFail: false }
  return { ...details, id: getOptionId(details), label: name }
}

function listCourseEntries(catalogCourse: CatalogCourse, subject: Subject): CatalogEntry[] {
  const { name: regularName, hasHonors, hasPassFail, apName, ibName, keywords = '' } = catalogCourse
  function createEntry(name: string, level: Level, passFail = false): CatalogEntry {
    const label = level === 'honors' ? `Honors ${name}` : name
    const searchWords = [...splitClassName(label), ...splitSearchWords(keywords)]
    return {
      id: getOptionId({ name, level, passFail }),
      name,
      level,
      passFail,
      label,
      subject,
      catalogCourse,
      searchWords,
    }
  }

  const entries = []
  if (regularName) entries.push(createEntry(regularName, 'regular'))
  if (regularName && hasPassFail) entries.push(createEntry(regularName, 'regular', true))
  if (regularName && hasHonors) entries.push(createEntry(regularName, 'honors'))
  if (apName) entries.push(createEntry(apName, 'ap'))
  if (ibName) entries.push(createEntry(ibName, 'ib'))
  return entries
}

export const CATALOG: readonly CatalogEntry[] = SUBJECTS.flatMap((subject) =>
  CATALOG_COURSES[subject].flatMap((catalogCourse) => listCourseEntries(catalogCourse, subject)),
)

/** Few schools offer IB, so an IB form is never listed as usual. */
export function isUsualForYear({ level, catalogCourse }: CatalogEntry, year: SchoolYear): boolean {
  return level !== 'ib' && (catalogCourse.years?.includes(year) ?? false)
}

/** A null `subject` searches all subjects. */
export function searchCatalog(query: string, subject: Subject | null): CatalogEntry[] {
  const queryWords = removeStopWords(splitClassName(query))
  return CATALOG.filter(
    (entry) =>
      (subject === null || entry.subject === subject) &&
      matchesAllWords(queryWords, entry.searchWords),
  )
}
