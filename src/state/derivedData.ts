import { useMemo } from 'react'
import { listDreamColleges } from '../colleges/collegeLookup'
import { buildGpaBreakdown } from '../gpa/gpaBreakdown'
import type { StudentRecord } from '../model/studentRecord'
import { buildPlan } from '../plan/plan'

export function useGpaBreakdown({ terms, ruleSet }: StudentRecord) {
  return useMemo(() => buildGpaBreakdown({ terms, ruleSet }), [terms, ruleSet])
}

export function usePlan({ terms, ruleSet }: StudentRecord) {
  return useMemo(() => buildPlan({ terms, ruleSet }), [terms, ruleSet])
}

export function useDreamColleges({ dreamCollegeIds, customColleges }: StudentRecord) {
  return useMemo(
    () => listDreamColleges({ dreamCollegeIds, customColleges }),
    [dreamCollegeIds, customColleges],
  )
}
