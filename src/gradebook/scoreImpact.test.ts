import { createCategory } from '../../dev/records/buildRecord'
import { calculateScoreImpacts } from './scoreImpact'

it('measures each score against the class percent without it', () => {
  const category = createCategory({
    scores: [
      { id: 'high', earned: 100 },
      { id: 'low', earned: 50 },
    ],
  })

  expect(Object.fromEntries(calculateScoreImpacts([category]))).toEqual({ high: 25, low: -25 })
})

it('has no entry for the only score that counts', () => {
  const category = createCategory({ scores: [{ earned: 100 }, { earned: 50, excluded: true }] })

  expect(calculateScoreImpacts([category]).size).toBe(0)
})
