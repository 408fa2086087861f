import * as fc from 'fast-check'
import { generateRecord } from '../../dev/records/generateRecord'
import { buildSampleRecord } from '../../dev/records/sampleStudent'
import { PROPERTY_OPTIONS } from '../../test/propertyOptions'
import { recordArbitrary } from '../../test/recordArbitrary'
import { createTestStore } from '../../test/testStore'
import { EMPTY_RECORD } from '../storage/emptyRecord'
import { loadRecord } from '../storage/loadRecord'
import { pickBackup, restoreBackup, shareBackup } from './backupActions'

it('gives an equal record after backup, erase and restore', async () => {
  const property = fc.asyncProperty(recordArbitrary, async (record) => {
    const { store, database, services } = await createTestStore(record)
    await shareBackup(store)
    services.files.pickTextFile.mockResolvedValue(services.files.shareJson.mock.lastCall[1])
    await store.recordWriter.replaceRecord(EMPTY_RECORD)

    await restoreBackup(store, (await pickBackup(store)).backup)

    expect(await loadRecord(database)).toEqual(record)
  })

  await fc.assert(property, PROPERTY_OPTIONS)
})

it('keeps the old data when a restore fails midway', async () => {
  const oldRecord = generateRecord({ current: { year: 10, index: 0 }, classesPerYear: 3 })
  const { store, database } = await createTestStore(oldRecord)
  database.shouldFail = (sql) => sql.startsWith('INSERT INTO scores')

  await restoreBackup(store, { record: buildSampleRecord() })

  expect(await loadRecord(database)).toEqual(oldRecord)
})

it('shows an error when the backup cannot be shared', async () => {
  const { store, services } = await createTestStore(buildSampleRecord())
  services.files.shareJson.mockRejectedValue(new Error('Disk full'))

  await shareBackup(store)

  expect(store.getState().toast.message).toMatch(/^The backup wasn’t saved/)
})
