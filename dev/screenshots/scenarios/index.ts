import type { Scenario } from '../scenario'
import { GPA_SCENARIOS } from './gpa'
import { GRID_SCENARIOS } from './grid'
import { HOME_SCENARIOS } from './home'
import { LAUNCH_SCENARIOS } from './launch'
import { SETTINGS_SCENARIOS } from './settings'

export const SCENARIOS: Scenario[] = [
  ...LAUNCH_SCENARIOS,
  ...GRID_SCENARIOS,
  ...HOME_SCENARIOS,
  ...GPA_SCENARIOS,
  ...SETTINGS_SCENARIOS,
]
