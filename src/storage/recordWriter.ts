import type { Database } from '../model/services'
import type { RecordUpdate, StudentRecord } from '../model/studentRecord'
import { assertLockedTermsUnchanged } from '../terms/locking'
import { assertPlannedTermsUngraded } from '../terms/schedule'
import { overwriteRecord, saveRecord } from './saveRecord'

export interface RecordWriter {
  /** Publishes the result at once, then saves it. Rejects, and withdraws it, if saving fails. */
  applyUpdate(update: RecordUpdate): Promise<void>
  /** Replaces everything, locked terms too. Publishes `record` only after it is saved. */
  replaceRecord(record: StudentRecord): Promise<void>
}

function runGuardedUpdate(record: StudentRecord, update: RecordUpdate): StudentRecord {
  const nextRecord = update(record)
  assertLockedTermsUnchanged(record.terms, nextRecord.terms)
  assertPlannedTermsUngraded(nextRecord.terms)
  return nextRecord
}

/** The only path from an action to the database. Transactions run one at a time, in call order. */
export function createRecordWriter(
  database: Database,
  initialRecord: StudentRecord,
  onChange: (record: StudentRecord) => void,
): RecordWriter {
  let storedRecord = initialRecord
  let publishedRecord = initialRecord
  let pendingCount = 0
  let queueTail: Promise<unknown> = Promise.resolve()

  function publishRecord(record: StudentRecord) {
    if (record === publishedRecord) return
    publishedRecord = record
    onChange(record)
  }

  function enqueueWrite(write: () => Promise<StudentRecord>): Promise<void> {
    pendingCount += 1
    const result = queueTail.then(async () => {
      try {
        storedRecord = await write()
      } finally {
        pendingCount -= 1
        if (pendingCount === 0) publishRecord(storedRecord)
      }
    })
    // The caller receives the rejection through `result`. Later writes still run.
    queueTail = result.catch(() => undefined)
    return result
  }

  return {
    async applyUpdate(update) {
      const baseRecord = publishedRecord
      const optimisticRecord = runGuardedUpdate(baseRecord, update)
      publishRecord(optimisticRecord)
      await enqueueWrite(async () => {
        // After an earlier write failed, optimisticRecord still contains that write's change.
        const nextRecord =
          baseRecord === storedRecord ? optimisticRecord : runGuardedUpdate(storedRecord, update)
        await saveRecord(database, storedRecord, nextRecord)
        return nextRecord
      })
    },

    replaceRecord(record) {
      return enqueueWrite(async () => {
        await overwriteRecord(database, record)
        return record
      })
    },
  }
}
