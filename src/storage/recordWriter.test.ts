import { buildFirstTermRecord } from '../../dev/records/buildRecord'
import { createSeededDatabase } from '../../test/testDatabase'
import { applyGradeInput } from '../terms/courseUpdates'
import { loadRecord } from './loadRecord'
import { createRecordWriter } from './recordWriter'

async function createWriter() {
  const record = buildFirstTermRecord([
    { id: 'art', name: 'Art' },
    { id: 'math', name: 'Math' },
  ])
  const database = await createSeededDatabase(record)
  const publishedRecords = []
  const writer = createRecordWriter(database, record, (nextRecord) =>
    publishedRecords.push(nextRecord),
  )
  const setLetter = (courseId, letter) =>
    writer.applyUpdate((base) => ({
      ...base,
      terms: applyGradeInput(base.terms, courseId, letter),
    }))
  return { database, publishedRecords, setLetter }
}

function listLetters(record) {
  return record.terms[0].courses.map((course) => course.finalLetter)
}

it('publishes an update before it is saved', async () => {
  const { publishedRecords, setLetter } = await createWriter()

  void setLetter('art', 'A')

  expect(publishedRecords.map(listLetters)).toEqual([['A', null]])
})

it('saves overlapping updates in call order', async () => {
  const { database, setLetter } = await createWriter()

  await Promise.all([setLetter('art', 'A'), setLetter('math', 'B'), setLetter('art', 'C')])

  expect(listLetters(await loadRecord(database))).toEqual(['C', 'B'])
})

it('publishes the stored record again after a failed write', async () => {
  const { database, publishedRecords, setLetter } = await createWriter()
  database.shouldFail = (sql) => sql === 'COMMIT'

  await Promise.allSettled([setLetter('art', 'A')])

  expect(listLetters(publishedRecords.at(-1))).toEqual([null, null])
})

it('saves a queued update without the change of the failed one before it', async () => {
  const { database, setLetter } = await createWriter()
  database.shouldFail = (_sql, statementIndex) => statementIndex === 1

  await Promise.allSettled([setLetter('art', 'A'), setLetter('math', 'B')])

  expect(listLetters(await loadRecord(database))).toEqual([null, 'B'])
})
