import type { RuleSet } from '../../../src/model/ruleSet'
import { buildSampleRecord } from '../../records/sampleStudent'
import { tapControl, type Scenario } from '../scenario'

// Valid JSON for the database, but it makes the GPA calculation throw during a render.
const CORRUPT_RULES = { letterPoints: null } as unknown as Partial<RuleSet>

const tapContinue = tapControl('Continue')

export const LAUNCH_SCENARIOS: Scenario[] = [
  { name: 'launch-database-error', faults: ['databaseOpen'] },
  { name: 'launch-newer-version', faults: ['newerSchema'] },
  {
    name: 'launch-unexpected-error',
    record: buildSampleRecord({ rules: CORRUPT_RULES }),
    isErrorExpected: true,
  },
  { name: 'onboarding-1-grade' },
  { name: 'onboarding-2-terms', steps: [tapContinue] },
  {
    name: 'onboarding-3-rules',
    steps: [tapContinue, tapContinue, tapControl(/^10-point, plus/, 'radio')],
  },
  { name: 'grid-first-run', steps: [tapContinue, tapContinue, tapControl('Add my classes')] },
]
