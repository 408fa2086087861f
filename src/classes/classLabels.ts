import type { ClassDetails } from '../model/course'
import { LEVEL_LABELS } from '../rules/ruleLabels'

/** The line under a class name: why the class does not count, or else its level. */
export function describeClass({ level, passFail, excluded }: ClassDetails): string {
  if (passFail) return 'Pass/fail'
  return excluded ? 'Not in GPA' : LEVEL_LABELS[level]
}
