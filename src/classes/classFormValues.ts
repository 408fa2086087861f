import { z } from 'zod'
import { createDecimalField } from '../format/decimalField'
import { classDetailsSchema, type ClassDetails } from '../model/course'
import type { Term } from '../model/term'
import type { TermCourse } from '../terms/termQueries'
import type { ClassRow } from './classRows'
import type { ClassEdit } from './classUpdates'

export const classFormSchema = classDetailsSchema.extend({
  credits: createDecimalField(classDetailsSchema.shape.credits),
  /** The ticked terms, locked ones included. */
  termIds: z.array(z.string()).min(1, 'Pick at least one term, or delete the class.'),
})

type ClassFormInput = z.input<typeof classFormSchema>
export type ClassFormOutput = z.output<typeof classFormSchema>

function listUnlockedCourses(row: ClassRow): TermCourse[] {
  return row.termCourses.filter(({ term }) => term.status !== 'locked')
}

export function listUnlockedTermIds(row: ClassRow): string[] {
  return listUnlockedCourses(row).map(({ term }) => term.id)
}

/** The form starts from the course with `courseId`, or else from the last one that it can change. */
export function getInitialDetails(row: ClassRow, courseId?: string): ClassDetails {
  const courses = listUnlockedCourses(row).map(({ course }) => course)
  const { name, level, credits, passFail, excluded } =
    courses.find(({ id }) => id === courseId) ?? courses.at(-1) ?? row.lastCourse
  return { name, level, credits, passFail, excluded }
}

export function createClassFormInput(row: ClassRow, details: ClassDetails): ClassFormInput {
  return {
    ...details,
    credits: String(details.credits),
    termIds: row.termCourses.map(({ term }) => term.id),
  }
}

/** Compares the submitted form with `row`. Locked terms are in none of the edit's term lists. */
export function createClassEdit(
  row: ClassRow,
  terms: Term[],
  initialDetails: ClassDetails,
  { termIds, ...details }: ClassFormOutput,
): ClassEdit {
  const changedFields = classDetailsSchema
    .keyof()
    .options.filter((field) => details[field] !== initialDetails[field])
  const previousIds = listUnlockedTermIds(row)
  const nextIds = terms
    .filter((term) => term.status !== 'locked' && termIds.includes(term.id))
    .map((term) => term.id)
  return {
    classId: row.classId,
    details,
    changedDetails: Object.fromEntries(changedFields.map((field) => [field, details[field]])),
    keptTermIds: nextIds.filter((id) => previousIds.includes(id)),
    addedTermIds: nextIds.filter((id) => !previousIds.includes(id)),
    removedTermIds: previousIds.filter((id) => !nextIds.includes(id)),
  }
}
