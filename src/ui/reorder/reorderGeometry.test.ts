import { getEdgeScrollSpeed, getOrderForDrag, getRowTop } from './reorderGeometry'

const ORDER = ['short', 'tall', 'medium']
const HEIGHTS = { short: 40, tall: 100, medium: 60 }

it('sums the heights of the rows in front', () => {
  expect(getRowTop(ORDER, HEIGHTS, 'medium')).toBe(140)
})

it.each([
  [49, 0],
  [50, 1],
  [129, 1],
  [130, 2],
])('moves the first row at top %d to index %d', (rowTop, expectedIndex) => {
  expect(getOrderForDrag(ORDER, HEIGHTS, 'short', rowTop).indexOf('short')).toBe(expectedIndex)
})

it.each([
  [110, -1],
  [400, 0],
  [690, 1],
])('at pointerY %d scrolls in direction %d', (pointerY, expectedSign) => {
  expect(Math.sign(getEdgeScrollSpeed(pointerY, 100, 700))).toBe(expectedSign)
})
