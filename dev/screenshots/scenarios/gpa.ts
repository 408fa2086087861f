import { buildFirstTermRecord } from '../../records/buildRecord'
import { buildSampleRecord } from '../../records/sampleStudent'
import { tapControl, typeText, type Scenario } from '../scenario'

const openBreakdown = tapControl('How we got this')

const openMatch = tapControl('Match my school')
const ungradedRecord = buildFirstTermRecord([{ name: 'English 9' }])

export const GPA_SCENARIOS: Scenario[] = [
  { name: 'match-before-input', record: buildSampleRecord(), steps: [openMatch] },
  {
    name: 'match-matches',
    record: buildSampleRecord(),
    steps: [openMatch, typeText(/portal/, '3.89'), tapControl(/^10-point, plus.*no cap/, 'radio')],
  },
  {
    name: 'match-closest-only',
    record: buildSampleRecord(),
    steps: [openMatch, typeText(/portal/, '3.2')],
  },
  { name: 'match-nothing-graded', record: ungradedRecord, steps: [openMatch] },
  { name: 'breakdown-nothing-graded', record: ungradedRecord, steps: [openBreakdown] },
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
