import { BUILT_IN_COLLEGES } from './collegeLookup'
import { searchColleges } from './searchColleges'

it.each([
  ['ucla', 'University of California, Los Angeles'],
  ['U.C.L.A.', 'University of California, Los Angeles'],
  ['penn state', 'Pennsylvania State University'],
  ['The Ohio State University', 'Ohio State University'],
  ['  UNIVERSITY howard ', 'Howard University'],
  ['Hawaiʻi Mānoa', 'University of Hawaii at Manoa'],
  ['texas am', 'Texas A&M University'],
  ['saint johns university', "St. John's University"],
  ['University of California at Berkeley', 'University of California, Berkeley'],
  ['Harvard College', 'Harvard University'],
  ['university of oregon', 'University of Oregon'],
  ['ann arbor', 'University of Michigan'],
])('for the query %j ranks %s first', (query, expectedName) => {
  expect(searchColleges(query, BUILT_IN_COLLEGES)[0].name).toBe(expectedName)
})

it.each(['VT', 'vermont'])('finds every college of a state by %j', (query) => {
  const expectedColleges = BUILT_IN_COLLEGES.filter(({ state }) => state === 'VT')

  expect(searchColleges(query, BUILT_IN_COLLEGES)).toEqual(expect.arrayContaining(expectedColleges))
})

it.each([
  [' ', 573],
  ['zzzz', 0],
])('for the query %j returns %d colleges', (query, expectedCount) => {
  expect(searchColleges(query, BUILT_IN_COLLEGES)).toHaveLength(expectedCount)
})
