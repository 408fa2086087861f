import type { Database } from '../../src/model/services'
import type { StudentRecord } from '../../src/model/studentRecord'
import { prepareDatabase } from '../../src/storage/prepareDatabase'
import { overwriteRecord } from '../../src/storage/saveRecord'

export async function seedDatabase(database: Database, record: StudentRecord): Promise<void> {
  await prepareDatabase(database)
  await overwriteRecord(database, record)
}
