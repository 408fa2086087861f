import type { SqlValue } from '../model/services'
import type { StudentRecord } from '../model/studentRecord'
import {
  createCategoryRows,
  createCourseRows,
  createCustomCollegeRows,
  createDreamEntryRows,
  createGoalRow,
  createRuleSetRow,
  createScoreRows,
  createTermRows,
} from './recordRows'

export type Row = Record<string, SqlValue> & { id: string }

export interface TableChanges {
  table: string
  deletedIds: string[]
  upsertedRows: Row[]
}

/** The nodes of one tree level that exist in only one of the two records, by reference. */
interface ChangedNodes<Node> {
  previous: Node[]
  next: Node[]
}

function findChangedChildren<Parent, Child>(
  parents: ChangedNodes<Parent>,
  getChildren: (parent: Parent) => Child[],
): ChangedNodes<Child> {
  const previous = new Set(parents.previous.flatMap(getChildren))
  const next = new Set(parents.next.flatMap(getChildren))
  return {
    previous: [...previous].filter((child) => !next.has(child)),
    next: [...next].filter((child) => !previous.has(child)),
  }
}

function isRowChanged(row: Row, previousRow: Row | undefined): boolean {
  return Object.keys(row).some((column) => row[column] !== previousRow?.[column])
}

function diffTable<Parent>(
  table: string,
  parents: ChangedNodes<Parent>,
  createRows: (parent: Parent) => Row[],
): TableChanges {
  const previousRows = new Map(parents.previous.flatMap(createRows).map((row) => [row.id, row]))
  const nextRows = parents.next.flatMap(createRows)
  const nextIds = new Set(nextRows.map((row) => row.id))
  return {
    table,
    deletedIds: [...previousRows.keys()].filter((id) => !nextIds.has(id)),
    upsertedRows: nextRows.filter((row) => isRowChanged(row, previousRows.get(row.id))),
  }
}

/**
 * Lists the row changes from `previous` to `next`, parent tables first. It skips subtrees that
 * both records share, so the cost follows the size of the change.
 */
export function diffRecords(previous: StudentRecord, next: StudentRecord): TableChanges[] {
  // A record without terms precedes onboarding: none of its rows are stored yet.
  const records = { previous: previous.terms.length > 0 ? [previous] : [], next: [next] }
  const terms = findChangedChildren(records, (record) => record.terms)
  const courses = findChangedChildren(terms, (term) => term.courses)
  const categories = findChangedChildren(courses, (course) => course.categories)
  return [
    diffTable('rule_sets', records, (record) => [createRuleSetRow(record)]),
    diffTable('goals', records, (record) => [createGoalRow(record)]),
    diffTable('terms', records, createTermRows),
    diffTable('courses', terms, createCourseRows),
    diffTable('categories', courses, createCategoryRows),
    diffTable('scores', categories, createScoreRows),
    diffTable('custom_colleges', records, createCustomCollegeRows),
    diffTable('dream_entries', records, createDreamEntryRows),
  ].filter(({ deletedIds, upsertedRows }) => deletedIds.length + upsertedRows.length > 0)
}
