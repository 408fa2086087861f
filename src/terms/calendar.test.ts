import { getTermIndexForDate } from './calendar'

it.each([
  ['semester', '2026-07-01', 0],
  ['semester', '2027-01-20', 0],
  ['semester', '2027-01-21', 1],
  ['semester', '2027-06-30', 1],
  ['trimester', '2026-11-30', 0],
  ['trimester', '2026-12-01', 1],
  ['trimester', '2027-03-11', 2],
  ['quarter', '2026-10-31', 0],
  ['quarter', '2026-11-01', 1],
  ['quarter', '2027-03-31', 2],
  ['quarter', '2027-04-01', 3],
])('for system %s on %s returns index %d', (system, isoDate, expectedIndex) => {
  expect(getTermIndexForDate(system, new Date(`${isoDate}T12:00`))).toBe(expectedIndex)
})
