import initSqlJs from 'sql.js'
import { seedDatabase } from '../dev/records/seedDatabase'

/** Real SQLite in memory behind the app's `Database` interface, with a log and fault injection. */
export async function createTestDatabase(fileBytes?) {
  const sqlite = new (await initSqlJs()).Database(fileBytes)

  function logStatement(sql) {
    const statementIndex = database.statements.push(sql) - 1
    if (database.shouldFail(sql, statementIndex)) throw new Error(`Injected failure of: ${sql}`)
  }

  function selectRows(sql) {
    const [result] = sqlite.exec(sql)
    return (result?.values ?? []).map((values) =>
      Object.fromEntries(result.columns.map((column, index) => [column, values[index]])),
    )
  }

  const database = {
    statements: [],
    shouldFail: (_sql, _statementIndex) => false,

    async execAsync(sql) {
      // Runs the statements of a script one by one, so that each of them can fail.
      for (const statement of sqlite.iterateStatements(sql)) {
        logStatement(statement.getSQL().trim())
        statement.step()
      }
    },
    async runAsync(sql, parameters) {
      logStatement(sql)
      sqlite.run(sql, parameters)
    },
    async getAllAsync(sql) {
      logStatement(sql)
      return selectRows(sql)
    },

    /** The rows inserted, updated or deleted since the database opened. */
    countChangedRows: () => selectRows('SELECT total_changes() AS count')[0].count,
    /** The schema version and all rows. Reading them does not appear in `statements`. */
    dumpContent() {
      const tables = selectRows("SELECT name FROM sqlite_master WHERE type = 'table'")
      const tableEntries = tables.map(({ name }) => [
        name,
        selectRows(`SELECT * FROM ${name} ORDER BY id`),
      ])
      return { ...selectRows('PRAGMA user_version')[0], ...Object.fromEntries(tableEntries) }
    },
  }
  return database
}

/** A migrated database that holds `record`, with an empty statement log. */
export async function createSeededDatabase(record) {
  const database = await createTestDatabase()
  await seedDatabase(database, record)
  database.statements.length = 0
  return database
}
