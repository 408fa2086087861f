import { inferLevel } from './inferLevel'

it.each([
  ['AP Bio', 'ap'],
  ['a.p. calculus', 'ap'],
  ['APUSH', 'ap'],
  ['Chem H', 'honors'],
  ['English (Honors)', 'honors'],
  ['Algebra 2H', 'honors'],
  ['Pre-AP English', 'honors'],
  ['IB History', 'ib'],
  ['Biology HL', 'ib'],
  ['Dual Enrollment English', 'dual'],
  ['DE Psychology', 'dual'],
  ['Applied Math', 'regular'],
  ['Health', 'regular'],
  ['APBio', 'ap'],
  ['English (H) 10', 'honors'],
  ['Chemistry HN', 'honors'],
  ['Individual & Dual Sports', 'regular'],
  ['Algebra IB', 'regular'],
  ['Historia de España', 'regular'],
])('infers from %j the level %s', (name, expectedLevel) => {
  expect(inferLevel(name)).toBe(expectedLevel)
})
