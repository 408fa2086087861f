import { findRowCourse, listClassRows, type ClassRow } from '../classes/classRows'
import { formatGpa, formatOptionalGpa, NO_VALUE } from '../format/numbers'
import { formatCount, joinDetails } from '../format/text'
import { listChartPoints, type ChartPoint } from '../gpa/chartLayout'
import { buildGpaBreakdown } from '../gpa/gpaBreakdown'
import { GPA_KIND_LABELS } from '../gpa/gpaLabels'
import { getDisplayedGrade, isCountedInGpa } from '../gradebook/courseGrade'
import type { Course } from '../model/course'
import { GPA_KINDS } from '../model/goal'
import type { RuleSet } from '../model/ruleSet'
import type { StudentRecord } from '../model/studentRecord'
import { SCHOOL_YEARS, type SchoolYear, type Term } from '../model/term'
import { getGoalTarget } from '../plan/goalStatus'
import { formatLetter } from '../rules/letterLabels'
import {
  describeCustomPoints,
  describePreset,
  describeWeighting,
  LEVEL_ABBREVIATIONS,
} from '../rules/ruleLabels'
import { formatGradeLevel, formatYearName, getTermShortName } from '../terms/termLabels'
import { getCurrentTerm, listYearTerms } from '../terms/termQueries'
import { MAX_ROWS_PER_YEAR } from './pageLayout'

// The marks are characters rather than colors, so they survive black-and-white printing.
export const GRADE_LEGEND =
  'Bold: locked, on the transcript · A*: not locked yet · (A): planned target · Excl and P/F: not in the GPA'

export interface ReportYear {
  title: string
  termNames: string[]
  rows: {
    id: string
    name: string
    level: string
    grades: { text: string; isLocked: boolean }[]
  }[]
  omittedCount: number
}

export interface ReportContent {
  yearName: string
  figures: { label: string; value: string; details: string }[]
  creditsText: string
  chartPoints: ChartPoint[]
  years: ReportYear[]
  rulesText: string
}

function formatGrade(term: Term, course: Course | undefined, ruleSet: RuleSet): string {
  if (!course) return ''
  const grade = getDisplayedGrade(course, term.status, ruleSet)
  if (!grade) return NO_VALUE
  const letter = formatLetter(grade.letter)
  return { locked: letter, active: `${letter}*`, planned: `(${letter})` }[term.status]
}

function formatLevel({ termCourses, lastCourse }: ClassRow): string {
  if (lastCourse.passFail) return 'P/F'
  if (lastCourse.excluded) return 'Excl'
  return termCourses.every(({ course }) => course.level === lastCourse.level)
    ? LEVEL_ABBREVIATIONS[lastCourse.level]
    : 'Mix'
}

function buildReportYear({ terms, ruleSet }: StudentRecord, year: SchoolYear): ReportYear {
  const yearTerms = listYearTerms(terms, year)
  // A class gets a second row when only some of its terms count, so that each mark is true.
  const classRows = listClassRows(
    yearTerms,
    (course) => `${course.classId} ${isCountedInGpa(course)}`,
  )
  const visibleRows =
    classRows.length > MAX_ROWS_PER_YEAR ? classRows.slice(0, MAX_ROWS_PER_YEAR - 1) : classRows
  return {
    title: formatGradeLevel(year),
    termNames: yearTerms.map(getTermShortName),
    rows: visibleRows.map((row) => ({
      id: row.lastCourse.id,
      name: row.lastCourse.name,
      level: formatLevel(row),
      grades: yearTerms.map((term) => ({
        text: formatGrade(term, findRowCourse(row, term.id), ruleSet),
        isLocked: term.status === 'locked',
      })),
    })),
    omittedCount: classRows.length - visibleRows.length,
  }
}

export function buildReportContent(record: StudentRecord): ReportContent {
  const { ruleSet, goal } = record
  const { currentGpa, transcriptGpa, termResults } = buildGpaBreakdown(record)
  return {
    yearName: formatYearName(getCurrentTerm(record.terms).year),
    figures: GPA_KINDS.map((kind) => {
      const targetGpa = getGoalTarget(goal, kind)
      return {
        label: `${GPA_KIND_LABELS[kind]} GPA`,
        value: formatOptionalGpa(currentGpa?.[kind]),
        details: joinDetails(
          transcriptGpa ? `Transcript ${formatGpa(transcriptGpa[kind])}` : 'No locked term yet',
          targetGpa !== null && `goal ${formatGpa(targetGpa)}`,
        ),
      }
    }),
    creditsText: `${formatCount(currentGpa?.credits ?? 0, 'credit')} counted`,
    chartPoints: listChartPoints(termResults),
    years: SCHOOL_YEARS.map((year) => buildReportYear(record, year)),
    rulesText: `Rules: ${joinDetails(describePreset(ruleSet), ...describeWeighting(ruleSet), ...describeCustomPoints(ruleSet))}`,
  }
}
