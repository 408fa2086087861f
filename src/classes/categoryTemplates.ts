import { v4 as createId } from 'uuid'
import { formatDecimal } from '../format/numbers'
import { joinDetails } from '../format/text'
import type { CategoryDetails } from '../gradebook/categoryUpdates'
import { dedupeBy } from '../model/lists'
import type { Term } from '../model/term'
import { getTermName } from '../terms/termLabels'
import { compareTerms, listTermCourses, type TermCourse } from '../terms/termQueries'

export interface CategoryTemplate {
  kind: 'typical' | 'totalPoints' | 'copy'
  title: string
  description: string
  categories: Omit<CategoryDetails, 'id'>[]
}

function createTemplate(
  kind: CategoryTemplate['kind'],
  title: string,
  categories: CategoryTemplate['categories'],
): CategoryTemplate {
  const description = joinDetails(
    ...categories.map(({ name, weightPct }) => `${name}\u00a0${formatDecimal(weightPct)}%`),
  )
  return { kind, title, description, categories }
}

const BUILT_IN_TEMPLATES: CategoryTemplate[] = [
  createTemplate('typical', 'A typical split', [
    { name: 'Tests', weightPct: 40, isFinal: false },
    { name: 'Quizzes', weightPct: 20, isFinal: false },
    { name: 'Homework', weightPct: 20, isFinal: false },
    { name: 'Final exam', weightPct: 20, isFinal: true },
  ]),
  {
    kind: 'totalPoints',
    title: 'Total points',
    description: 'Every point counts the same',
    categories: [{ name: 'All work', weightPct: 100, isFinal: false }],
  },
]

/** The class's previous term first, then the built-in splits, then its term's other classes. */
export function listCategoryTemplates(
  terms: Term[],
  { term, course }: TermCourse,
): CategoryTemplate[] {
  const sources = listTermCourses(terms).filter((source) => source.course.categories.length > 0)
  const previousTermTemplates = sources
    .filter(
      (source) => source.course.classId === course.classId && compareTerms(source.term, term) < 0,
    )
    .slice(-1)
    .map((source) =>
      createTemplate('copy', `Same as in ${getTermName(source.term)}`, source.course.categories),
    )
  const otherClassTemplates = sources
    .filter((source) => source.term.id === term.id)
    .map((source) =>
      createTemplate('copy', `Same as ${source.course.name}`, source.course.categories),
    )

  const templates = [...previousTermTemplates, ...BUILT_IN_TEMPLATES, ...otherClassTemplates]
  return dedupeBy(templates, ({ description }) => description)
}

export function instantiateTemplate({ categories }: CategoryTemplate): CategoryDetails[] {
  return categories.map(({ name, weightPct, isFinal }) => ({
    id: createId(),
    name,
    weightPct,
    isFinal,
  }))
}
