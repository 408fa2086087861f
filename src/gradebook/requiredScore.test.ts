import * as fc from 'fast-check'
import { PROPERTY_OPTIONS } from '../../test/propertyOptions'
import { formatRequiredPercent } from '../format/numbers'
import { isAtLeast } from '../format/rounding'
import { calculateCoursePercent } from './coursePercent'
import { calculateRequiredFinalScore } from './requiredScore'

it('returns unreachable with the best class percent when the score exceeds 100', () => {
  expect(
    calculateRequiredFinalScore({ currentPct: 85, finalWeightPct: 20, cutoffPct: 90 }),
  ).toEqual({ status: 'unreachable', requiredPct: expect.closeTo(110), maxPct: 88 })
})

it.each([
  [100, 10, 'secured'],
  [87.5, 20, 'reachable'],
])(
  'with currentPct %d and weight %d exactly on a boundary returns %s',
  (currentPct, finalWeightPct, expectedStatus) => {
    expect(calculateRequiredFinalScore({ currentPct, finalWeightPct, cutoffPct: 90 }).status).toBe(
      expectedStatus,
    )
  },
)

it('shows 92.4% for currentPct 89, weight 30 and cutoff 90', () => {
  const { requiredPct } = calculateRequiredFinalScore({
    currentPct: 89,
    finalWeightPct: 30,
    cutoffPct: 90,
  })

  expect(formatRequiredPercent(requiredPct)).toBe('92.4%')
})

describe('the displayed required score', () => {
  const reachableInputs = fc
    .record({
      currentPct: fc.integer({ min: 4000, max: 11_000 }).map((hundredths) => hundredths / 100),
      finalWeightPct: fc.integer({ min: 1, max: 100 }),
      cutoffPct: fc.constantFrom(60, 70, 77, 85, 89.5, 90, 93, 97),
    })
    .filter((inputs) => calculateRequiredFinalScore(inputs).status === 'reachable')

  function reachesCutoff(inputs, scoreOffset) {
    const displayedPct = parseFloat(
      formatRequiredPercent(calculateRequiredFinalScore(inputs).requiredPct),
    )
    const coursePct = calculateCoursePercent([
      {
        weightPct: 100 - inputs.finalWeightPct,
        scores: [{ earned: inputs.currentPct, possible: 100 }],
      },
      {
        weightPct: inputs.finalWeightPct,
        scores: [{ earned: displayedPct + scoreOffset, possible: 100 }],
      },
    ])
    return isAtLeast(coursePct, inputs.cutoffPct)
  }

  it('reaches the cutoff', () => {
    fc.assert(
      fc.property(reachableInputs, (inputs) => reachesCutoff(inputs, 0)),
      PROPERTY_OPTIONS,
    )
  })

  it('misses the cutoff when reduced by 0.1', () => {
    fc.assert(
      fc.property(reachableInputs, (inputs) => !reachesCutoff(inputs, -0.1)),
      PROPERTY_OPTIONS,
    )
  })
})
