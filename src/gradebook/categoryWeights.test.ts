import { getWeightTotalError } from './categoryWeights'

it.each([
  [[33.4, 33.3, 33.3], null],
  [[33, 33, 33], 'Weights add up to 99%, not 100%.'],
])('for the weights %j returns %j', (weights, expectedError) => {
  expect(getWeightTotalError(weights.map((weightPct) => ({ weightPct })))).toBe(expectedError)
})
