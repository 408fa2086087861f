import type { Database } from '../model/services'

/**
 * Callers must not overlap: all statements share one connection, which holds the foreign key
 * pragma. expo-sqlite's exclusive transaction opens a second connection without that pragma.
 */
export async function runTransaction(database: Database, task: () => Promise<void>): Promise<void> {
  try {
    await database.execAsync('BEGIN IMMEDIATE')
    await task()
    await database.execAsync('COMMIT')
  } catch (error) {
    // SQLite rolls back by itself after some errors (SQLITE_FULL), and ROLLBACK then fails.
    await database.execAsync('ROLLBACK').catch(() => undefined)
    throw error
  }
}
