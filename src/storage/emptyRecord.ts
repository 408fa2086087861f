import type { StudentRecord } from '../model/studentRecord'
import { createRuleSet } from '../rules/ruleSets'

/** The record of a database without rows, before onboarding. */
export const EMPTY_RECORD: StudentRecord = {
  ruleSet: createRuleSet(),
  goal: { weightedTarget: null, unweightedTarget: null },
  terms: [],
  customColleges: [],
  dreamCollegeIds: [],
}
