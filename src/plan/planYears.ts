import { listClassRows } from '../classes/classRows'
import { formatClassCount, formatCount, joinDetails } from '../format/text'
import { sumBy } from '../model/lists'
import { SCHOOL_YEARS, type SchoolYear, type Term } from '../model/term'
import { formatYearName, getTermName, YEAR_NAMES } from '../terms/termLabels'
import { getCurrentTerm, listTermCourses, listYearTerms } from '../terms/termQueries'

interface PlanYear {
  year: SchoolYear
  title: string
  subtitle: string
  /** The planned terms of `year`. */
  terms: Term[]
}

function getPartialYearTitle(year: SchoolYear, [firstTerm, ...laterTerms]: Term[]): string {
  if (!firstTerm || laterTerms.length > 0) return `Rest of ${formatYearName(year).toLowerCase()}`
  const termName = getTermName(firstTerm)
  return `${YEAR_NAMES[year]} ${firstTerm.kind === 'quarter' ? termName : termName.toLowerCase()}`
}

function describeWorkload(terms: Term[]): string {
  const classCount = listClassRows(terms).length
  const credits = sumBy(listTermCourses(terms), ({ course }) => course.credits)
  return classCount > 0
    ? joinDetails(formatClassCount(classCount), formatCount(credits, 'credit'))
    : 'Nothing planned yet'
}

/** The years that have planned terms. */
export function listPlanYears(allTerms: Term[]): PlanYear[] {
  const currentYear = getCurrentTerm(allTerms).year
  return SCHOOL_YEARS.flatMap((year) => {
    const terms = listYearTerms(allTerms, year).filter((term) => term.status === 'planned')
    if (terms.length === 0) return []
    const title = year === currentYear ? getPartialYearTitle(year, terms) : formatYearName(year)
    return { year, title, subtitle: describeWorkload(terms), terms }
  })
}
