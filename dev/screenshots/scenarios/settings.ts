import { buildFirstTermRecord } from '../../records/buildRecord'
import { buildSampleRecord } from '../../records/sampleStudent'
import { tapControl, typeText, type Scenario } from '../scenario'

const record = buildSampleRecord()
const openSettings = tapControl('Settings')
const openRules = [openSettings, tapControl(/^Grading rules/)]

export const SETTINGS_SCENARIOS: Scenario[] = [
  { name: 'settings-main', record, steps: [openSettings] },
  { name: 'settings-data-sources', record, steps: [openSettings, tapControl('Data sources')] },
  { name: 'settings-rules', record, steps: openRules },
  {
    name: 'settings-rules-errors',
    record,
    steps: [
      ...openRules,
      typeText('AP bonus', 'one'),
      tapControl(/^Advanced/),
      tapControl('Use A plus', 'switch'),
      typeText('B plus starts at', '101'),
    ],
    height: 1900,
  },
  {
    name: 'settings-school-year',
    record: buildFirstTermRecord([{ finalLetter: 'A' }]),
    steps: [openSettings, tapControl(/^School year/)],
    height: 1000,
  },
]
