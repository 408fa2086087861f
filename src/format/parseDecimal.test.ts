import { parseDecimal } from './parseDecimal'

it.each([
  ['8.5', 8.5],
  ['8,5', 8.5],
  ['.5', 0.5],
  ['8.', 8],
  ['92%', 92],
  [' 92 % ', 92],
  ['0', 0],
  ['0,125', 0.125],
  ['3.667', 3.667],
])('parses %j as %d', (text, expectedValue) => {
  expect(parseDecimal(text)).toBe(expectedValue)
})

it.each(['', ' ', '.', 'abc', '8a', '1,000', '1.2.3', '8 5', '-5', '1e3', '8/10', '9'.repeat(30)])(
  'returns null for %j',
  (text) => {
    expect(parseDecimal(text)).toBeNull()
  },
)
