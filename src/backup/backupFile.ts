import { z } from 'zod'
import { parseJson } from '../format/parseJson'
import { ValidationError } from '../model/errors'
import { timestampSchema } from '../model/fields'
import { studentRecordSchema, type StudentRecord } from '../model/studentRecord'
import { assertRecordIntegrity } from './recordIntegrity'

const BACKUP_FORMAT = 'capward-backup'
const BACKUP_VERSION = 1
const MAX_BACKUP_MEGABYTES = 50

const headerSchema = z.object({ format: z.literal(BACKUP_FORMAT), version: z.int().positive() })
const backupSchema = z.object({
  createdAt: timestampSchema,
  record: studentRecordSchema,
})

export type Backup = z.infer<typeof backupSchema>

export function serializeBackup(record: StudentRecord, now: Date): string {
  return JSON.stringify({
    format: BACKUP_FORMAT,
    version: BACKUP_VERSION,
    createdAt: now.toISOString(),
    record,
  })
}

/** Call it before reading the file into memory. */
export function assertBackupSize(byteCount: number): void {
  if (byteCount > MAX_BACKUP_MEGABYTES * 1024 * 1024) {
    throw new ValidationError(
      `The file has ${byteCount} bytes; the maximum is ${MAX_BACKUP_MEGABYTES} MB`,
      `The file is over ${MAX_BACKUP_MEGABYTES} MB, too large to be a Capward backup.`,
    )
  }
}

function assertHeader(value: unknown, text: string): void {
  if (text === '') throw new ValidationError('The backup text is empty', 'The file is empty.')
  if (value === undefined && text.includes(BACKUP_FORMAT)) {
    throw new ValidationError(
      'The backup text is not valid JSON',
      'The backup is cut off or damaged, and no longer valid JSON. Try the original file.',
    )
  }
  const header = headerSchema.safeParse(value).data
  if (!header) {
    throw new ValidationError(
      `The file has no "${BACKUP_FORMAT}" header`,
      'This isn’t a Capward backup. Pick the .json file that Capward saved. If you edited it, save it as UTF-8 text.',
    )
  }
  if (header.version > BACKUP_VERSION) {
    throw new ValidationError(
      `Backup version ${header.version} is above the supported version ${BACKUP_VERSION}`,
      'The backup is from a newer version. Update Capward to restore it.',
    )
  }
}

/** Validates the whole file. Throws a `ValidationError` whose `userMessage` names the cause. */
export function parseBackup(fileText: string): Backup {
  // trim also removes a byte-order mark.
  const text = fileText.trim()
  const value = parseJson(text)
  assertHeader(value, text)

  const result = backupSchema.safeParse(value)
  if (!result.success) {
    const path = z.core.toDotPath(result.error.issues[0]?.path ?? [])
    throw new ValidationError(
      `The backup fails its schema at ${path}`,
      `The backup has a missing or invalid value at ${path}.`,
    )
  }
  assertRecordIntegrity(result.data.record)
  return result.data
}
