import { buildRecord } from '../../dev/records/buildRecord'
import { BUILT_IN_COLLEGES } from './collegeLookup'
import { insertDreamCollege } from './dreamList'

const fullRecord = buildRecord({
  dreamCollegeIds: BUILT_IN_COLLEGES.slice(0, 100).map(({ id }) => id),
})

it('refuses the 101st college', () => {
  expect(() => insertDreamCollege(fullRecord, BUILT_IN_COLLEGES[100])).toThrow('the maximum is 100')
})

it('ignores a college that is already on the list', () => {
  expect(insertDreamCollege(fullRecord, BUILT_IN_COLLEGES[0])).toBe(fullRecord)
})
