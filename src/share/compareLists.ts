import { v4 as createId } from 'uuid'
import { findBuiltInCollege, findCollegeByName, getNameKey } from '../colleges/collegeLookup'
import type { College } from '../model/college'
import { dedupeBy } from '../model/lists'
import type { SharePayload } from '../model/sharePayload'

export interface ListComparison {
  /** In the order of the student's own list. */
  commonColleges: College[]
  friendOnlyColleges: College[]
  ownOnlyCount: number
  /** Built-in ids that this version of the college data does not have. */
  unknownCount: number
}

export function compareLists(
  ownColleges: College[],
  { collegeIds, custom }: SharePayload,
): ListComparison {
  const builtInColleges = [...new Set(collegeIds)].map(findBuiltInCollege)
  const customColleges = custom.map(
    (fields): College =>
      findCollegeByName(fields.name, []) ?? {
        ...fields,
        id: createId(),
        state: '',
        builtIn: false,
      },
  )
  const knownColleges = builtInColleges.filter((college) => college !== undefined)

  const getKey = (college: College) => getNameKey(college.name)
  const friendColleges = dedupeBy([...knownColleges, ...customColleges], getKey)
  const friendKeys = new Set(friendColleges.map(getKey))
  const ownKeys = new Set(ownColleges.map(getKey))
  const commonColleges = ownColleges.filter((college) => friendKeys.has(getKey(college)))
  return {
    commonColleges,
    friendOnlyColleges: friendColleges.filter((college) => !ownKeys.has(getKey(college))),
    ownOnlyCount: ownColleges.length - commonColleges.length,
    unknownCount: builtInColleges.length - knownColleges.length,
  }
}
