import collegeData from '../../assets/colleges.json'
import { splitSearchWords } from '../format/searchText'
import type { BuiltInCollege, College } from '../model/college'
import type { StudentRecord } from '../model/studentRecord'

// A JSON import widens gpaSource to string. collegeLookup.test.ts checks its values.
export const BUILT_IN_COLLEGES = collegeData.map((college) => ({
  ...college,
  builtIn: true,
})) as BuiltInCollege[]

const BUILT_IN_COLLEGES_BY_ID = new Map(BUILT_IN_COLLEGES.map((college) => [college.id, college]))

// Built on first use, to keep 573 normalizations out of the launch.
let builtInCollegesByNameKey: Map<string, College> | undefined

export function findBuiltInCollege(collegeId: string): College | undefined {
  return BUILT_IN_COLLEGES_BY_ID.get(collegeId)
}

/** Equal for names that differ only in case, accents, punctuation or spacing. */
export function getNameKey(name: string): string {
  return splitSearchWords(name).join('') || name
}

/** Searches the built-in colleges first, then `otherColleges`. */
export function findCollegeByName(
  name: string,
  otherColleges: readonly College[],
): College | undefined {
  builtInCollegesByNameKey ??= new Map(
    BUILT_IN_COLLEGES.map((college) => [getNameKey(college.name), college]),
  )
  const nameKey = getNameKey(name)
  return (
    builtInCollegesByNameKey.get(nameKey) ??
    otherColleges.find((college) => !college.builtIn && getNameKey(college.name) === nameKey)
  )
}

export function listDreamColleges({
  dreamCollegeIds,
  customColleges,
}: Pick<StudentRecord, 'dreamCollegeIds' | 'customColleges'>): College[] {
  return dreamCollegeIds.flatMap((collegeId): College | [] => {
    const customCollege = customColleges.find(({ id }) => id === collegeId)
    return customCollege
      ? { ...customCollege, builtIn: false }
      : (findBuiltInCollege(collegeId) ?? [])
  })
}
