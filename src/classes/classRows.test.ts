import { buildRecord } from '../../dev/records/buildRecord'
import { findNextEntryId, listEntryOrder } from './classRows'

const { terms } = buildRecord({
  system: 'trimester',
  current: { year: 9, index: 1 },
  terms: ['fall', 'winter', 'spring'].map((termName, index) => ({
    year: 9,
    index,
    courses: ['art', 'math'].map((name) => ({ id: `${termName}-${name}`, name })),
  })),
})
const entryOrder = listEntryOrder(terms)

it('advances to the next class of the same term', () => {
  expect(findNextEntryId(entryOrder, 'fall-art')).toBe('fall-math')
})

it('advances from the last class to the first class of the next term', () => {
  expect(findNextEntryId(entryOrder, 'fall-math')).toBe('winter-art')
})

it('does not advance from a started term into a planned one', () => {
  expect(findNextEntryId(entryOrder, 'winter-math')).toBeNull()
})
