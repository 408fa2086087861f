import { BUILT_IN_COLLEGES, getNameKey } from './collegeLookup'

function listDistinctValues(getValue) {
  return [...new Set(BUILT_IN_COLLEGES.map(getValue))]
}

it('has 573 distinct ids', () => {
  expect(listDistinctValues(({ id }) => id)).toHaveLength(573)
})

// Compare identifies a college by its name key.
it('has a distinct name key for each college', () => {
  expect(listDistinctValues(({ name }) => getNameKey(name))).toHaveLength(BUILT_IN_COLLEGES.length)
})

it('uses only the two known gpaSource values', () => {
  expect(listDistinctValues(({ gpaSource }) => gpaSource)).toEqual(['college', 'third-party'])
})
