import { buildFirstTermRecord } from '../../records/buildRecord'
import { buildSampleRecord } from '../../records/sampleStudent'
import { tapControl, type Scenario } from '../scenario'

const openBreakdown = tapControl('How we got this')

export const GPA_SCENARIOS: Scenario[] = [
  { name: 'breakdown-main', record: buildSampleRecord(), steps: [openBreakdown] },
  {
    name: 'breakdown-cap-applied',
    record: buildSampleRecord({ rules: { plusMinus: true, weightedCap: 4.5 } }),
    steps: [openBreakdown],
  },
  {
    name: 'breakdown-left-out',
    record: buildFirstTermRecord(
      [
        { name: 'English 9', finalLetter: 'A' },
        { name: 'Physical Education', passFail: true, finalLetter: 'P' },
        { name: 'Algebra I', excluded: true, finalLetter: 'D' },
        { name: 'Biology' },
      ],
      { current: { year: 9, index: 1 } },
    ),
    steps: [openBreakdown],
  },
]
