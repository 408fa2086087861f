import {
  formatGpa,
  formatPercent,
  formatPoints,
  formatRequiredAverage,
  formatRequiredPercent,
} from './numbers'

it.each([
  [0, '0.00'],
  [3.5, '3.50'],
  [1.005, '1.01'],
  [3.665, '3.67'],
  [3.6649, '3.66'],
])('rounds the GPA %d half up to %s', (gpa, expectedText) => {
  expect(formatGpa(gpa)).toBe(expectedText)
})

it.each([
  [89.96, '89.9%'],
  [92, '92%'],
  [89.99999999999999, '90%'],
])('rounds the class percent %d down to %s', (percent, expectedText) => {
  expect(formatPercent(percent)).toBe(expectedText)
})

it.each([
  [92.333, '92.4%'],
  [58.00000000000001, '58%'],
])('rounds the required score %d up to %s', (percent, expectedText) => {
  expect(formatRequiredPercent(percent)).toBe(expectedText)
})

it('rounds a required average up to two decimals', () => {
  expect(formatRequiredAverage(4.3925)).toBe('4.40')
})

it.each([
  [4, '4.0'],
  [3.67, '3.67'],
])('formats %d points as %s', (points, expectedText) => {
  expect(formatPoints(points)).toBe(expectedText)
})
