import { buildRecord } from '../../records/buildRecord'
import { generateRecord } from '../../records/generateRecord'
import { buildSampleRecord } from '../../records/sampleStudent'
import { openTab, tapControl, typeText, type Scenario } from '../scenario'

const openPlan = openTab('Plan')
const tryUpgrades = tapControl('Try it in What if')

function buildGoalRecord(weightedTarget: number | null) {
  return buildSampleRecord({ goal: { weightedTarget } })
}

const sampleRecord = buildSampleRecord()
const withoutSeniorYear = {
  ...sampleRecord,
  terms: sampleRecord.terms.map((term) => (term.year === 12 ? { ...term, courses: [] } : term)),
}

export const PLAN_SCENARIOS: Scenario[] = [
  { name: 'home-no-goal', record: buildGoalRecord(null) },
  { name: 'home-goal-above-ceiling', record: buildGoalRecord(4.3), height: 1000 },
  { name: 'plan-no-goal', record: buildGoalRecord(null), steps: [openPlan] },
  {
    name: 'plan-nothing-planned',
    record: buildRecord({ goal: { weightedTarget: 3.8 } }),
    steps: [openPlan],
  },
  { name: 'plan-within-reach', record: sampleRecord, steps: [openPlan] },
  { name: 'plan-secured', record: buildGoalRecord(2), steps: [openPlan] },
  { name: 'plan-ap-count', record: buildGoalRecord(4.3), steps: [openPlan] },
  { name: 'plan-not-reachable', record: buildGoalRecord(4.8), steps: [openPlan] },
  { name: 'plan-goal-error', record: sampleRecord, steps: [openPlan, typeText('Goal GPA', '45')] },
  {
    name: 'plan-last-term',
    record: generateRecord({
      current: { year: 12, index: 1 },
      classesPerYear: 6,
      goal: { weightedTarget: 4.2 },
    }),
    steps: [openPlan],
  },
  {
    name: 'plan-suggestions',
    record: withoutSeniorYear,
    steps: [
      openPlan,
      tapControl(/^Senior year/),
      tapControl('Add a class'),
      tapControl('Select all'),
    ],
  },
  {
    name: 'what-if-nothing-planned',
    record: buildRecord(),
    steps: [openPlan, tapControl('What if')],
  },
  { name: 'what-if-unchanged', record: sampleRecord, steps: [tapControl('What if')] },
  { name: 'what-if-changed', record: buildGoalRecord(4.3), steps: [tryUpgrades] },
  {
    name: 'what-if-leaving',
    record: buildGoalRecord(4.3),
    steps: [tryUpgrades, (page) => page.getByLabel(/back$/).click()],
  },
]
