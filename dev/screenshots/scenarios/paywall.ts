import { buildSampleRecord } from '../../records/sampleStudent'
import { tapControl, type Scenario } from '../scenario'

const record = buildSampleRecord()
const tapSubscribe = tapControl(/^Subscribe/)
const restoreInSettings = [tapControl('Settings'), tapControl('Restore purchases')]

const UNPAID_SCENARIOS: Scenario[] = [
  { name: 'paywall-main' },
  { name: 'paywall-loading', billing: { mode: 'slow' } },
  { name: 'paywall-purchasing', billing: { paymentDurationMs: 60_000 }, steps: [tapSubscribe] },
  { name: 'paywall-unavailable', billing: { mode: 'offline' } },
  { name: 'paywall-refused', billing: { mode: 'refuse' }, steps: [tapSubscribe] },
  { name: 'paywall-pending', billing: { mode: 'pending' }, steps: [tapSubscribe] },
  { name: 'paywall-nothing-to-restore', steps: [tapControl('Restore')] },
  { name: 'paywall-lapsed', record },
  { name: 'paywall-cache-expired', record, billing: { mode: 'offline' }, cacheAgeDays: 31 },
]

export const PAYWALL_SCENARIOS: Scenario[] = [
  ...UNPAID_SCENARIOS.map((scenario) => ({ ...scenario, ownedProduct: null })),
  { name: 'settings-restore-done', record, steps: restoreInSettings },
  {
    name: 'settings-restore-unavailable',
    record,
    billing: { mode: 'offline' },
    cacheAgeDays: 1,
    steps: restoreInSettings,
  },
  { name: 'settings-privacy', record, steps: [tapControl('Settings'), tapControl('Privacy')] },
  { name: 'settings-terms', record, steps: [tapControl('Settings'), tapControl('Terms')] },
]
