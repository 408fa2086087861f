import type { Scenario } from '../scenario'
import { GPA_SCENARIOS } from './gpa'
import { GRADEBOOK_SCENARIOS } from './gradebook'
import { GRID_SCENARIOS } from './grid'
import { HOME_SCENARIOS } from './home'
import { LAUNCH_SCENARIOS } from './launch'
import { PAYWALL_SCENARIOS } from './paywall'
import { PLAN_SCENARIOS } from './plan'
import { REPORT_SCENARIOS } from './report'
import { SCHOOL_SCENARIOS } from './schools'
import { SETTINGS_SCENARIOS } from './settings'
import { WRAP_UP_SCENARIOS } from './wrapUp'

export const SCENARIOS: Scenario[] = [
  ...LAUNCH_SCENARIOS,
  ...GRID_SCENARIOS,
  ...HOME_SCENARIOS,
  ...GPA_SCENARIOS,
  ...GRADEBOOK_SCENARIOS,
  ...WRAP_UP_SCENARIOS,
  ...PLAN_SCENARIOS,
  ...PAYWALL_SCENARIOS,
  ...SCHOOL_SCENARIOS,
  ...REPORT_SCENARIOS,
  ...SETTINGS_SCENARIOS,
]
