import { COLLEGE_IDS } from '../../dev/records/sampleColleges'
import { findBuiltInCollege } from '../colleges/collegeLookup'
import { compareLists } from './compareLists'

const howard = findBuiltInCollege(COLLEGE_IDS.howard)
const laval = { id: 'custom', name: 'Université Laval', avgAdmittedGpa: 3.4, builtIn: false }

it.each([
  ['universite-LAVAL', laval],
  ['howarduniversity.', howard],
])('matches the custom name %j to a college on the own list', (name, expectedCollege) => {
  const payload = { collegeIds: [], custom: [{ name, avgAdmittedGpa: 3 }] }

  expect(compareLists([howard, laval], payload).commonColleges).toEqual([expectedCollege])
})

it('counts unknown ids', () => {
  expect(compareLists([], { collegeIds: ['1', '2', howard.id], custom: [] }).unknownCount).toBe(2)
})

it('lists a repeated college once', () => {
  const payload = {
    collegeIds: [howard.id, howard.id],
    custom: [{ name: 'Howard University', avgAdmittedGpa: 3 }],
  }

  expect(compareLists([], payload).friendOnlyColleges).toEqual([howard])
})
