import { readFileSync } from 'node:fs'
import path from 'node:path'
import { parseBackup } from '../../src/backup/backupFile'
import { decodeShareLink } from '../../src/share/shareLink'
import { loadRecord } from '../../src/storage/loadRecord'
import { prepareDatabase } from '../../src/storage/prepareDatabase'
import expectedRecord from '../fixtures/version1/record.json'
import { createTestDatabase } from '../testDatabase'

// The fixtures are frozen output of version 1. Never regenerate them: migrate in the app instead.
function readFixture(fileName) {
  return readFileSync(path.join(__dirname, '../fixtures/version1', fileName))
}

it('opens the version 1 database', async () => {
  const database = await createTestDatabase(readFixture('capward.db'))

  await prepareDatabase(database)

  expect(await loadRecord(database)).toMatchObject(expectedRecord)
})

it('opens the version 1 backup file', () => {
  expect(parseBackup(readFixture('backup.json').toString()).record).toMatchObject(expectedRecord)
})

it('opens the version 1 share link', () => {
  expect(decodeShareLink(readFixture('shareLink.txt').toString()).payload).toMatchObject({
    collegeIds: ['170976', '131520'],
    custom: [{ name: 'Université Laval 大学', avgAdmittedGpa: 3.4 }],
    gpa: { w: 3.99, uw: 3.66 },
  })
})
