import { buildFirstTermRecord } from '../../dev/records/buildRecord'
import { buildSampleRecord } from '../../dev/records/sampleStudent'
import { formatRequiredAverage } from '../format/numbers'
import { calculateGoalStatus, calculateRequiredAverage } from './goalStatus'
import { buildPlan } from './plan'

it('returns no required average when no credits remain', () => {
  expect(
    calculateRequiredAverage({
      targetGpa: 3.5,
      earnedPoints: 30,
      earnedCredits: 10,
      remainingCredits: 0,
    }),
  ).toBeNull()
})

it('requires an average of 4.40 of the sample student', () => {
  const { requiredAverage } = calculateGoalStatus(buildPlan(buildSampleRecord()), 'weighted', 4.15)

  expect(formatRequiredAverage(requiredAverage)).toBe('4.40')
})

it('uses unweighted points for an unweighted goal', () => {
  // 3.2 unweighted and 3.7 weighted over 12 credits, with 12 credits left.
  const record = buildFirstTermRecord([
    { level: 'honors', finalLetter: 'A', credits: 2.4 },
    { level: 'honors', finalLetter: 'B', credits: 9.6 },
    { credits: 12 },
  ])

  expect(
    formatRequiredAverage(
      calculateGoalStatus(buildPlan(record), 'unweighted', 3.5).requiredAverage,
    ),
  ).toBe('3.80')
})

it.each([
  [1, 'secured'],
  [1.5, 'secured'],
  [1.51, 'reachable'],
  [3.5, 'reachable'],
  [3.51, 'aboveCeiling'],
])(
  'with one B earned and one course left gives the goal %d the state %s',
  (targetGpa, expectedState) => {
    const plan = buildPlan(buildFirstTermRecord([{ finalLetter: 'B' }, { name: 'Art' }]))

    expect(calculateGoalStatus(plan, 'unweighted', targetGpa).state).toBe(expectedState)
  },
)
