import { buildSampleRecord } from '../../records/sampleStudent'
import { tapControl, type Scenario } from '../scenario'

const record = buildSampleRecord()
const gradeOneClass = [tapControl('Wrap up term'), tapControl(/^Use B plus/)]
const requestLock = [...gradeOneClass, tapControl(/^Use A minus/), tapControl('Lock Term')]
const confirmLock = [...requestLock, tapControl('Lock Fall')]

export const WRAP_UP_SCENARIOS: Scenario[] = [
  { name: 'wrap-up-refused', record, steps: [...gradeOneClass, tapControl('Lock Term')] },
  { name: 'wrap-up-confirmation', record, steps: requestLock },
  { name: 'wrap-up-locked', record, steps: confirmLock },
  { name: 'wrap-up-unlock-confirmation', record, steps: [...confirmLock, tapControl('Unlock')] },
]
