import * as fc from 'fast-check'
import { buildFirstTermRecord } from '../../dev/records/buildRecord'
import { buildSampleRecord } from '../../dev/records/sampleStudent'
import { PROPERTY_OPTIONS } from '../../test/propertyOptions'
import { recordArbitrary } from '../../test/recordArbitrary'
import { roundHalfUp } from '../format/rounding'
import { applyRulePreset, DEFAULT_LETTER_POINTS, RULE_PRESETS } from '../rules/ruleSets'
import { listUncommonVariants, listWeightingVariants } from './candidateRuleSets'
import { buildGpaBreakdown } from './gpaBreakdown'
import { findMatchingRuleSets } from './matchRuleSets'

function buildLetterRecord(letters, rules?) {
  return buildFirstTermRecord(
    letters.map((finalLetter, index) => ({ name: `Class ${index}`, finalLetter })),
    { rules },
  )
}

function matchGpa(record, gpa, kind = 'weighted') {
  return findMatchingRuleSets(record, { gpa, kind, decimalCount: 2 })
}

it.each([3.66, 3.67])('matches A, A, B to the portal GPA %d', (gpa) => {
  expect(matchGpa(buildLetterRecord(['A', 'A', 'B']), gpa).isMatch).toBe(true)
})

it.each([
  [3.99, 'included'],
  [3.89, 'omitted'],
])('matches the sample student to %d with the current term %s', (gpa, currentTerm) => {
  const record = buildSampleRecord()

  expect(matchGpa(record, gpa).candidates[0]).toMatchObject({
    ruleSet: record.ruleSet,
    currentTerm,
  })
})

it('ranks a change of scale before another single change', () => {
  expect(matchGpa(buildSampleRecord(), 3.89).candidates[1].ruleSet).toMatchObject({
    scale: '7pt',
    weightedCap: 5,
  })
})

it('keeps the bonuses and the cap for an unweighted portal GPA', () => {
  const { candidates } = matchGpa(
    buildLetterRecord(['A'], { apBonus: 0.8, weightedCap: 4.7 }),
    4,
    'unweighted',
  )

  expect(candidates.map(({ ruleSet }) => [ruleSet.apBonus, ruleSet.weightedCap])).toEqual(
    Array(4).fill([0.8, 4.7]),
  )
})

it('keeps custom cutoffs while the scale and plus/minus stay', () => {
  const letterCutoffs = { A: 89.5, B: 79.5 }

  expect(
    matchGpa(buildLetterRecord(['A'], { letterCutoffs }), 4).candidates[0].ruleSet.letterCutoffs,
  ).toEqual(letterCutoffs)
})

it('tries A+ at 4.3 when no common rule set matches', () => {
  expect(matchGpa(buildLetterRecord(['A+']), 4.3).candidates[0].ruleSet.letterPoints['A+']).toBe(
    4.3,
  )
})

it('returns to the default points from a custom table', () => {
  const letterPoints = { ...DEFAULT_LETTER_POINTS, 'A+': 4.3 }

  const { candidates } = matchGpa(
    buildLetterRecord(['A+', 'B+'], { plusMinus: true, letterPoints }),
    3.65,
  )

  expect(candidates[0].ruleSet.letterPoints).toEqual(DEFAULT_LETTER_POINTS)
})

it('offers no plus/minus rule set whose points would be out of order', () => {
  const { candidates } = matchGpa(
    buildLetterRecord(['A'], { letterPoints: { ...DEFAULT_LETTER_POINTS, A: 5 } }),
    5,
    'unweighted',
  )

  expect(candidates.map(({ ruleSet }) => ruleSet.plusMinus)).toEqual([false, false])
})

it('returns the closest rule set and its difference when none matches', () => {
  expect(matchGpa(buildLetterRecord(['B']), 3.25)).toMatchObject({
    isMatch: false,
    candidates: [{ gpa: 3, difference: 0.25 }],
  })
})

describe('a GPA computed under a candidate rule set', () => {
  function assertForCandidates(listVariants, check) {
    const property = fc.property(
      recordArbitrary,
      fc.constantFrom(...RULE_PRESETS),
      fc.constantFrom('weighted', 'unweighted'),
      fc.nat(),
      (record, preset, kind, index) => {
        const variants = listVariants(applyRulePreset(record.ruleSet, preset), kind)
        const ruleSet = variants[index % variants.length]
        const { currentGpa } = buildGpaBreakdown({ ...record, ruleSet })
        fc.pre(currentGpa !== null)
        check(matchGpa(record, roundHalfUp(currentGpa[kind], 2), kind), ruleSet)
      },
    )
    fc.assert(property, PROPERTY_OPTIONS)
  }

  it('lists that rule set when it is a common one', () => {
    assertForCandidates(listWeightingVariants, ({ candidates }, ruleSet) => {
      expect(candidates.map((candidate) => candidate.ruleSet)).toContainEqual(ruleSet)
    })
  })

  it('is matched when it is an uncommon one', () => {
    assertForCandidates(listUncommonVariants, ({ isMatch }) => expect(isMatch).toBe(true))
  })
})
