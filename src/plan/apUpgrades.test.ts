import * as fc from 'fast-check'
import { buildRecord } from '../../dev/records/buildRecord'
import { buildSampleRecord } from '../../dev/records/sampleStudent'
import sampleStudent from '../../dev/records/sampleStudent.json'
import { PROPERTY_OPTIONS } from '../../test/propertyOptions'
import { recordArbitrary } from '../../test/recordArbitrary'
import { isAtLeast } from '../format/rounding'
import { findApUpgrades } from './apUpgrades'
import { buildPlan, EMPTY_DRAFT } from './plan'
import { applyDraftToTerms, updateDraft } from './whatIfDraft'

function listUpgradeNames(record, targetGpa) {
  return findApUpgrades(buildPlan(record), targetGpa)?.map(({ name }) => name) ?? null
}

function buildPlannedRecord(courses, rules?) {
  return buildRecord({ rules, terms: [{ year: 10, index: 0, courses }] })
}

it('names the expected classes of the sample student', () => {
  const { weightedTarget, classes } = sampleStudent.expected.apUpgrades

  expect(listUpgradeNames(buildSampleRecord(), weightedTarget)).toEqual(classes)
})

it('skips a class that gains nothing', () => {
  const record = buildPlannedRecord([
    { name: 'Dual', level: 'dual', credits: 2 },
    { name: 'Regular' },
  ])

  expect(listUpgradeNames(record, 5)).toEqual(['Regular'])
})

it('orders by credits, then by gain', () => {
  const record = buildPlannedRecord([
    { name: 'Honors', level: 'honors' },
    { name: 'Regular' },
    { name: 'Large', level: 'honors', credits: 1.5 },
  ])

  expect(listUpgradeNames(record, 5)).toEqual(['Large', 'Regular', 'Honors'])
})

it('returns null when a cap of 4.0 removes every gain', () => {
  expect(listUpgradeNames(buildPlannedRecord([{}], { weightedCap: 4 }), 4.1)).toBeNull()
})

describe('the named upgrades', () => {
  function assertForUpgrades(check) {
    const property = fc.property(
      recordArbitrary,
      fc.integer({ min: 1, max: 30 }),
      (record, hundredths) => {
        const plan = buildPlan(record)
        fc.pre(plan.ceiling !== null)
        const targetGpa = plan.ceiling.weighted + hundredths / 100
        const upgrades = findApUpgrades(plan, targetGpa)
        fc.pre(upgrades !== null)

        return check(upgrades, (appliedUpgrades) => {
          const draft = updateDraft(
            EMPTY_DRAFT,
            appliedUpgrades.flatMap(({ courses }) => courses),
            { level: 'ap' },
          )
          const { ceiling } = buildPlan({
            ...record,
            terms: applyDraftToTerms(record.terms, draft),
          })
          return isAtLeast(ceiling.weighted, targetGpa)
        })
      },
    )
    fc.assert(property, PROPERTY_OPTIONS)
  }

  it('reach the goal', () => {
    assertForUpgrades((upgrades, reachesGoal) => reachesGoal(upgrades))
  })

  it('miss the goal without the last one', () => {
    assertForUpgrades((upgrades, reachesGoal) => !reachesGoal(upgrades.slice(0, -1)))
  })
})
