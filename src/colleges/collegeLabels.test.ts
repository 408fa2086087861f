import { COLLEGE_IDS } from '../../dev/records/sampleColleges'
import { describeAverageSource, describeCollege, getSelectivityWarning } from './collegeLabels'
import { findBuiltInCollege } from './collegeLookup'

const amherst = findBuiltInCollege(COLLEGE_IDS.amherst)

it('marks an average that is weighted and third-party', () => {
  expect(describeCollege(amherst)).toBe('MA · avg about 4.18 (weighted estimate) · admits\u00a09%')
})

it('does not call an estimate published', () => {
  expect(describeAverageSource(amherst)).not.toMatch(/publish/)
})

it.each([
  [3.7, 'A long shot for everyone'],
  [3, null],
])('for an admit rate under 20%% and GPA %d warns %j', (gpa, expectedWarning) => {
  expect(getSelectivityWarning(findBuiltInCollege(COLLEGE_IDS.tulane), gpa)).toBe(expectedWarning)
})
