import { classifyCollege } from './classifyCollege'

it.each([
  [4, 3.7, 'safety'],
  [3.9, 3.6, 'safety'],
  [3.89, 3.6, 'likely'],
  [3.7, 3.6, 'likely'],
  [3.69, 3.6, 'target'],
  [3.5, 3.6, 'target'],
  [3.49, 3.6, 'reach'],
  [0, 3, 'reach'],
])('classifies GPA %d against the average %d as %s', (gpa, average, expectedLabel) => {
  expect(classifyCollege(gpa, average)).toBe(expectedLabel)
})

it('uses the GPA as displayed with two decimals', () => {
  expect(classifyCollege(3.895, 3.6)).toBe('safety')
})
