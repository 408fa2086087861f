import { buildSampleRecord } from '../../dev/records/sampleStudent'
import { assertBackupSize, parseBackup, serializeBackup } from './backupFile'

const record = buildSampleRecord()
const backupText = serializeBackup(record, new Date())

function editBackup(edit) {
  const backup = JSON.parse(backupText)
  edit(backup.record, backup)
  return JSON.stringify(backup)
}

function expectUserMessage(task, pattern) {
  expect(task).toThrow(expect.objectContaining({ userMessage: expect.stringMatching(pattern) }))
}

it.each([
  ['timestamps in another time zone', backupText.replaceAll('T12:00:00.000Z', ' 08:00:00-04:00')],
  ['a byte-order mark', `\ufeff${backupText}`],
  [
    'indentation and CRLF line ends',
    JSON.stringify(JSON.parse(backupText), null, '\t').replaceAll('\n', '\r\n'),
  ],
])('reads a file with %s', (_description, text) => {
  expect(parseBackup(text).record).toEqual(record)
})

it.each([
  ['an empty file', ' ', /is empty/],
  ['a truncated file', backupText.slice(0, -100), /cut off/],
  ['foreign JSON', '{"grades":[]}', /isn’t a Capward backup/],
  ['a file that is not JSON', '%PDF-1.7', /isn’t a Capward backup/],
  ['a newer version', editBackup((_record, backup) => (backup.version = 2)), /Update Capward/],
  [
    'a value out of range',
    editBackup(({ terms }) => (terms[0].courses[1].credits = 5)),
    /terms\[0\]\.courses\[1\]\.credits/,
  ],
  ['a missing term', editBackup(({ terms }) => terms.pop()), /term of 12th grade is missing/],
  [
    'a planned term with grades',
    editBackup(({ terms }) => (terms[5].status = 'planned')),
    /Fall 11 .* wrongly marked/,
  ],
  [
    'a repeated course id',
    editBackup(({ terms }) => (terms[0].courses[0].id = terms[1].courses[0].id)),
    /Two classes have the same id/,
  ],
  [
    'a reference to a missing college',
    editBackup(({ dreamCollegeIds }) => dreamCollegeIds.push('missing')),
    /dream list and its schools don’t match/,
  ],
  [
    'two final categories',
    editBackup(({ terms }) => (terms[5].courses[0].categories[0].isFinal = true)),
    /Only one category/,
  ],
])('names the cause for %s', (_description, text, expectedMessage) => {
  expectUserMessage(() => parseBackup(text), expectedMessage)
})

it('names the cause for a file over 50 MB', () => {
  expectUserMessage(() => assertBackupSize(50 * 1024 * 1024 + 1), /over 50 MB/)
})
