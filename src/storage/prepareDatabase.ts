import type { Database } from '../model/services'
import { MIGRATIONS } from './migrations'
import { runTransaction } from './transaction'

export class NewerSchemaError extends Error {
  constructor(storedVersion: number, supportedVersion: number) {
    super(
      `Database user_version ${storedVersion} is above the supported version ${supportedVersion}`,
    )
    this.name = 'NewerSchemaError'
  }
}

async function readSchemaVersion(database: Database): Promise<number> {
  const [row] = await database.getAllAsync<{ user_version: number }>('PRAGMA user_version')
  if (!row) throw new Error('PRAGMA user_version returned no row')
  return row.user_version
}

/** Runs all pending migrations in one transaction, so that a failure leaves the file untouched. */
export async function prepareDatabase(database: Database, migrations = MIGRATIONS): Promise<void> {
  const storedVersion = await readSchemaVersion(database)
  if (storedVersion > migrations.length) {
    throw new NewerSchemaError(storedVersion, migrations.length)
  }

  if (storedVersion < migrations.length) {
    await runTransaction(database, async () => {
      for (const sql of migrations.slice(storedVersion)) await database.execAsync(sql)
      await database.execAsync(`PRAGMA user_version = ${migrations.length}`)
    })
  }
  // Set after the migrations: with foreign keys on, rebuilding a table would cascade its DROP.
  await database.execAsync('PRAGMA foreign_keys = ON; PRAGMA journal_mode = WAL')
}
