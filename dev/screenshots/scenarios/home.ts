import { buildFirstTermRecord, buildRecord } from '../../records/buildRecord'
import { generateRecord } from '../../records/generateRecord'
import { buildSampleRecord } from '../../records/sampleStudent'
import { tapControl, type Scenario } from '../scenario'

const touchChart = tapControl(/^GPA by term/, 'img')

export const HOME_SCENARIOS: Scenario[] = [
  { name: 'home-main', record: buildSampleRecord() },
  { name: 'home-full-length', record: buildSampleRecord(), height: 1400 },
  { name: 'home-chart-touched', record: buildSampleRecord(), steps: [touchChart] },
  { name: 'home-empty', record: buildRecord() },
  {
    name: 'home-no-grades',
    record: buildFirstTermRecord([{ name: 'English 9' }, { name: 'Biology', level: 'honors' }]),
  },
  {
    name: 'home-one-term',
    record: generateRecord({ current: { year: 9, index: 0 }, classesPerYear: 6 }),
  },
  {
    name: 'home-sixteen-quarters',
    record: generateRecord({
      system: 'quarter',
      current: { year: 12, index: 3 },
      classesPerYear: 6,
    }),
  },
  {
    name: 'home-all-locked',
    record: generateRecord({
      current: { year: 12, index: 1 },
      classesPerYear: 6,
      isCurrentTermLocked: true,
      goal: { weightedTarget: 3.9 },
    }),
  },
]
