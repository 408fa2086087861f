import { createSchedule } from '../terms/schedule'
import { calculateChartLayout, findNearestPointIndex } from './chartLayout'

const quarters = createSchedule('quarter', { year: 12, index: 3 })

function calculateLayout(gpas) {
  const points = gpas.map((gpa, index) => ({
    term: quarters[index],
    gpa: { weighted: gpa, unweighted: gpa },
  }))
  return calculateChartLayout(points, 324, 144)
}

it.each([
  [
    [3.4, 4.37],
    [3, 3.5, 4, 4.5],
  ],
  [[4], [3, 3.5, 4]],
  [[0], [0, 0.5, 1]],
  [
    [0, 5],
    [0, 2, 4, 6],
  ],
])('for GPAs %j uses the ticks %j', (gpas, expectedTicks) => {
  expect(calculateLayout(gpas).ticks.map(({ gpa }) => gpa)).toEqual(expectedTicks)
})

it('labels every third of sixteen quarters, ending with the latest', () => {
  const labels = calculateLayout(Array(16).fill(3)).points.flatMap(
    ({ axisLabel }) => axisLabel ?? [],
  )

  expect(labels).toEqual(['Q1 9', 'Q4 9', 'Q3 10', 'Q2 11', 'Q1 12', 'Q4 12'])
})

it.each([
  [-50, 0],
  [170, 1],
  [900, 2],
])('maps a touch at x = %d to point %d', (x, expectedIndex) => {
  expect(findNearestPointIndex(calculateLayout([3, 3, 3]), x)).toBe(expectedIndex)
})
