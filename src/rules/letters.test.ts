import { getLetterForPercent, resolveLetter } from './letters'
import { createRuleSet } from './ruleSets'

describe('getLetterForPercent', () => {
  it.each([
    ['10pt', false, 90, 'A'],
    ['10pt', false, 89.96, 'B'],
    ['10pt', false, 60, 'D'],
    ['10pt', false, 59.9, 'F'],
    ['7pt', false, 93, 'A'],
    ['7pt', false, 85, 'B'],
    ['7pt', false, 77, 'C'],
    ['7pt', false, 69.9, 'F'],
    ['10pt', true, 104, 'A+'],
    ['10pt', true, 90, 'A-'],
    ['10pt', true, 87, 'B+'],
    ['7pt', true, 94.9, 'A-'],
    ['7pt', true, 72, 'D'],
  ])('on %s with plusMinus %s maps %d to %s', (scale, plusMinus, percent, expectedLetter) => {
    expect(getLetterForPercent(percent, createRuleSet({ scale, plusMinus }))).toBe(expectedLetter)
  })

  it('ignores floating-point noise below a cutoff', () => {
    expect(getLetterForPercent(89.99999999999999, createRuleSet())).toBe('A')
  })

  it('skips a letter that is switched off', () => {
    expect(getLetterForPercent(65, createRuleSet({ letterCutoffs: { A: 90, B: 80, C: 70 } }))).toBe(
      'F',
    )
  })
})

it.each([
  [false, 'B'],
  [true, 'B+'],
])('resolves a stored B+ with plusMinus %s to %s', (plusMinus, expectedLetter) => {
  expect(resolveLetter('B+', createRuleSet({ plusMinus }))).toBe(expectedLetter)
})
