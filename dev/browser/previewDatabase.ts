import type { Database } from '../../src/model/services'
import { platformServices } from '../../src/platform/platformServices'
import { MIGRATIONS } from '../../src/storage/migrations'
import { seedDatabase } from '../records/seedDatabase'
import { hasFault, throwIfFault } from './previewOptions'

/** The real expo-sqlite database, with the record and the faults of `previewOptions` applied. */
export async function openPreviewDatabase(): Promise<Database> {
  throwIfFault('databaseOpen')
  const database = await platformServices.openDatabase()
  const record = globalThis.previewOptions?.record
  if (record) await seedDatabase(database, record)
  if (hasFault('newerSchema')) {
    await database.execAsync(`PRAGMA user_version = ${MIGRATIONS.length + 1}`)
  }

  return {
    execAsync: (sql) => database.execAsync(sql),
    getAllAsync: (sql) => database.getAllAsync(sql),
    runAsync: async (sql, parameters) => {
      throwIfFault('databaseWrite')
      return database.runAsync(sql, parameters)
    },
  }
}
