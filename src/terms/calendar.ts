import type { TermSystem } from '../model/term'

type MonthAndDay = [month: number, day: number]

const FIRST_MONTH = 7

/** The last day of each term except the final one, which ends with the school year on 30 June. */
// prettier-ignore
const TERM_END_DATES: Record<TermSystem, MonthAndDay[]> = {
  semester: [[1, 20]],
  trimester: [[11, 30], [3, 10]],
  quarter: [[10, 31], [1, 20], [3, 31]],
}

/** A sort key for dates within a school year, which starts on 1 July. */
function getSortKey([month, day]: MonthAndDay): number {
  return ((month - FIRST_MONTH + 12) % 12) * 100 + day
}

export function getTermCount(system: TermSystem): number {
  return TERM_END_DATES[system].length + 1
}

export function listTermIndexes(system: TermSystem): number[] {
  return Array.from({ length: getTermCount(system) }, (_item, index) => index)
}

export function getTermIndexForDate(system: TermSystem, date: Date): number {
  const sortKey = getSortKey([date.getMonth() + 1, date.getDate()])
  return TERM_END_DATES[system].filter((endDate) => getSortKey(endDate) < sortKey).length
}
