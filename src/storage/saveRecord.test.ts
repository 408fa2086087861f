import { buildFirstTermRecord, buildRecord } from '../../dev/records/buildRecord'
import { generateRecord } from '../../dev/records/generateRecord'
import { buildSampleRecord } from '../../dev/records/sampleStudent'
import { createSeededDatabase } from '../../test/testDatabase'
import { loadRecord } from './loadRecord'
import { overwriteRecord, saveRecord } from './saveRecord'

const CUSTOM_COLLEGE = { id: 'custom-1', name: 'McGill', state: '', avgAdmittedGpa: 3.7 }

it.each([
  [
    'the sample student',
    buildSampleRecord({
      customColleges: [CUSTOM_COLLEGE],
      dreamCollegeIds: ['170976', 'custom-1'],
    }),
  ],
  [
    'more rows than fit one statement',
    generateRecord({ current: { year: 12, index: 1 }, classesPerYear: 6, scoresPerCategory: 3 }),
  ],
  ['a name with SQL syntax', buildFirstTermRecord([{ name: `Art'); DROP TABLE courses; -- "?"` }])],
])('loads %s as saved', async (_description, record) => {
  expect(await loadRecord(await createSeededDatabase(record))).toEqual(record)
})

it('runs no statement when nothing changed', async () => {
  const record = buildSampleRecord()
  const database = await createSeededDatabase(record)

  await saveRecord(database, record, structuredClone(record))

  expect(database.statements).toEqual([])
})

it('deletes the scores of a deleted term through the foreign keys', async () => {
  const database = await createSeededDatabase(buildSampleRecord())

  await overwriteRecord(database, buildRecord())

  expect(database.dumpContent().scores).toEqual([])
})

it.each([
  { credits: 5 },
  { name: '' },
  { finalLetter: 'E' },
  { finalLetter: 'A', finalPercent: 95 },
  { categories: [{ weightPct: 101 }] },
  { categories: [{ scores: [{ earned: 1, possible: 0 }] }] },
])('rejects the course %j through a constraint', async (courseSpec) => {
  await expect(createSeededDatabase(buildFirstTermRecord([courseSpec]))).rejects.toThrow(
    'constraint failed',
  )
})
