import { stepGoal } from './goalInput'

it.each([
  [4.15, 1, 4.2],
  [4.15, -1, 4.1],
  [3.66, 1, 3.7],
  [3.66, -1, 3.65],
  [5, 1, 5],
  [1, -1, 1],
])('steps the goal %d in direction %d to %d', (gpa, direction, expectedGoal) => {
  expect(stepGoal(gpa, direction, 5)).toBe(expectedGoal)
})
