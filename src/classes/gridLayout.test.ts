import { calculateGridLayout } from './gridLayout'

// 324 and 254 are the card content widths on phones that are 390 and 320 points wide.
it.each([
  [324, 2, false],
  [324, 4, false],
  [324, 5, true],
  [254, 3, false],
  [254, 4, true],
])(
  'at width %d with %d terms sets isScrollable to %s',
  (contentWidth, termCount, expectedIsScrollable) => {
    expect(calculateGridLayout(contentWidth, termCount, 1).isScrollable).toBe(expectedIsScrollable)
  },
)

it('keeps cells 44 points wide on the narrowest phone', () => {
  expect(calculateGridLayout(254, 5, 1).cellWidth).toBe(44)
})
