import { splitIntoChunks } from '../model/lists'
import type { Database } from '../model/services'
import type { StudentRecord } from '../model/studentRecord'
import { diffRecords, type Row, type TableChanges } from './diffRecords'
import { EMPTY_RECORD } from './emptyRecord'
import { runTransaction } from './transaction'

// Keeps a statement far below SQLite's limit of 32,766 parameters.
const ROWS_PER_STATEMENT = 200

// Deleting terms cascades to courses, categories and scores.
const DELETE_ALL_SQL = `
  DELETE FROM rule_sets;
  DELETE FROM goals;
  DELETE FROM terms;
  DELETE FROM custom_colleges;
  DELETE FROM dream_entries;
`

function formatPlaceholders(values: unknown[]): string {
  return `(${values.map(() => '?').join(', ')})`
}

// Table and column names come from this directory's source. Every value is a bound parameter.
function upsertRows(database: Database, table: string, rows: Row[]) {
  const columns = Object.keys(rows[0] ?? {})
  const assignments = columns
    .filter((column) => column !== 'id')
    .map((column) => `${column} = excluded.${column}`)
  const placeholders = formatPlaceholders(columns)
  const sql = `INSERT INTO ${table} (${columns.join(', ')})
    VALUES ${rows.map(() => placeholders).join(', ')}
    ON CONFLICT (id) DO UPDATE SET ${assignments.join(', ')}`
  return database.runAsync(sql, rows.flatMap(Object.values))
}

async function writeChanges(database: Database, changes: TableChanges[]): Promise<void> {
  for (const { table, deletedIds, upsertedRows } of changes) {
    for (const ids of splitIntoChunks(deletedIds, ROWS_PER_STATEMENT)) {
      await database.runAsync(`DELETE FROM ${table} WHERE id IN ${formatPlaceholders(ids)}`, ids)
    }
    for (const rows of splitIntoChunks(upsertedRows, ROWS_PER_STATEMENT)) {
      await upsertRows(database, table, rows)
    }
  }
}

/** Writes the changed rows in one transaction. `storedRecord` must equal the database content. */
export async function saveRecord(
  database: Database,
  storedRecord: StudentRecord,
  nextRecord: StudentRecord,
): Promise<void> {
  const changes = diffRecords(storedRecord, nextRecord)
  if (changes.length > 0) await runTransaction(database, () => writeChanges(database, changes))
}

/** Replaces the whole database content with `record` in one transaction. */
export function overwriteRecord(database: Database, record: StudentRecord): Promise<void> {
  return runTransaction(database, async () => {
    await database.execAsync(DELETE_ALL_SQL)
    await writeChanges(database, diffRecords(EMPTY_RECORD, record))
  })
}
