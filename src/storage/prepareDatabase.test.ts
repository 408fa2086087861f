import { buildSampleRecord } from '../../dev/records/sampleStudent'
import { createSeededDatabase, createTestDatabase } from '../../test/testDatabase'
import { loadRecord } from './loadRecord'
import { MIGRATIONS } from './migrations'
import { NewerSchemaError, prepareDatabase } from './prepareDatabase'

const ADD_COLUMN_SQL = 'ALTER TABLE courses ADD COLUMN teacher TEXT'

it('sets user_version to the number of migrations', async () => {
  const database = await createTestDatabase()

  await prepareDatabase(database)

  expect(database.dumpContent().user_version).toBe(MIGRATIONS.length)
})

it('keeps the record through a later migration', async () => {
  const record = buildSampleRecord()
  const database = await createSeededDatabase(record)

  await prepareDatabase(database, [...MIGRATIONS, ADD_COLUMN_SQL])

  expect(await loadRecord(database)).toEqual(record)
})

it('rolls back earlier pending migrations when a later one fails', async () => {
  const database = await createSeededDatabase(buildSampleRecord())
  const expectedContent = database.dumpContent()

  await expect(
    prepareDatabase(database, [...MIGRATIONS, ADD_COLUMN_SQL, 'NOT SQL']),
  ).rejects.toThrow('syntax error')

  expect(database.dumpContent()).toEqual(expectedContent)
})

it('runs no write against a database from a newer version', async () => {
  const database = await createSeededDatabase(buildSampleRecord())

  await expect(prepareDatabase(database, [])).rejects.toThrow(NewerSchemaError)

  expect(database.statements).toEqual(['PRAGMA user_version'])
})
