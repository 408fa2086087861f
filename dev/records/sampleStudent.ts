import type { StudentRecord } from '../../src/model/studentRecord'
import { buildRecord, type RecordSpec } from './buildRecord'
import { SAMPLE_DREAM_COLLEGE_IDS } from './sampleColleges'
import sampleStudent from './sampleStudent.json'

/** A junior in the fall semester. The JSON file also lists the figures that the app must show. */
export function buildSampleRecord(overrides: RecordSpec = {}): StudentRecord {
  // A JSON import widens literal types such as "10pt" to string.
  return buildRecord({
    ...(sampleStudent as RecordSpec),
    current: { year: 11, index: 0 },
    dreamCollegeIds: SAMPLE_DREAM_COLLEGE_IDS,
    ...overrides,
  })
}
