import { formatPercent } from '../format/numbers'
import { joinSpokenParts } from '../format/text'
import { formatSpokenLetter } from '../rules/letterLabels'
import type { CourseGrade } from './courseGrade'

export function formatSpokenGrade(grade: CourseGrade | null): string {
  if (!grade) return 'no grade'
  const letter = formatSpokenLetter(grade.letter)
  if (grade.source === 'target') return `target ${letter}`
  return joinSpokenParts(letter, grade.percent !== null && formatPercent(grade.percent))
}
