import type { College, CustomCollege } from '../model/college'
import { ValidationError } from '../model/errors'
import { MAX_DREAM_COLLEGES } from '../model/limits'
import { insertAt, removeById, updateById } from '../model/lists'
import type { StudentRecord } from '../model/studentRecord'

// A custom college exists only while it is on the dream list.

export function assertDreamListLimit({ dreamCollegeIds }: StudentRecord): void {
  if (dreamCollegeIds.length > MAX_DREAM_COLLEGES) {
    throw new ValidationError(
      `dreamCollegeIds has ${dreamCollegeIds.length} ids; the maximum is ${MAX_DREAM_COLLEGES}`,
      `Your list can hold up to ${MAX_DREAM_COLLEGES} schools.`,
    )
  }
}

export function insertDreamCollege(
  record: StudentRecord,
  college: College,
  index = record.dreamCollegeIds.length,
): StudentRecord {
  const { id, name, state, avgAdmittedGpa } = college
  if (record.dreamCollegeIds.includes(id)) return record
  const nextRecord = {
    ...record,
    dreamCollegeIds: insertAt(record.dreamCollegeIds, index, id),
    customColleges: college.builtIn
      ? record.customColleges
      : [...record.customColleges, { id, name, state, avgAdmittedGpa }],
  }
  assertDreamListLimit(nextRecord)
  return nextRecord
}

export function removeDreamCollege(record: StudentRecord, collegeId: string): StudentRecord {
  return {
    ...record,
    dreamCollegeIds: record.dreamCollegeIds.filter((id) => id !== collegeId),
    customColleges: removeById(record.customColleges, collegeId),
  }
}

export function replaceCustomCollege(record: StudentRecord, college: CustomCollege): StudentRecord {
  return { ...record, customColleges: updateById(record.customColleges, college.id, () => college) }
}

export function moveDreamCollege(
  record: StudentRecord,
  collegeId: string,
  index: number,
): StudentRecord {
  if (!record.dreamCollegeIds.includes(collegeId)) return record
  const otherIds = record.dreamCollegeIds.filter((id) => id !== collegeId)
  return { ...record, dreamCollegeIds: insertAt(otherIds, index, collegeId) }
}
