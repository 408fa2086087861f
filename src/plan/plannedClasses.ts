import type { Course } from '../model/course'
import { groupBy } from '../model/lists'
import type { SchoolYear } from '../model/term'
import type { Plan } from './plan'

/** The counted courses that one class has in planned terms. */
export interface PlannedClass {
  classId: string
  year: SchoolYear
  courses: Course[]
  /** Provides the name, level and target that the class shows. */
  lastCourse: Course
}

/** Ordered by each class's earliest planned term. */
export function listPlannedClasses({ remainingCourses }: Plan): PlannedClass[] {
  const plannedCourses = remainingCourses.filter(({ term }) => term.status === 'planned')
  return [...groupBy(plannedCourses, ({ course }) => course.classId)].flatMap(
    ([classId, termCourses]) => {
      const last = termCourses.at(-1)
      if (!last) return []
      return {
        classId,
        year: last.term.year,
        courses: termCourses.map(({ course }) => course),
        lastCourse: last.course,
      }
    },
  )
}
