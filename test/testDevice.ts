import { createSeededDatabase, createTestDatabase } from './testDatabase'

export function createMemoryStorage() {
  const items = new Map()
  return {
    getItem: async (key) => items.get(key) ?? null,
    setItem: async (key, value) => void items.set(key, value),
  }
}

/** One phone: its database and its `AppServices`. Without `record` it is a new install. */
export async function createTestDevice({ record } = {}) {
  const database = record ? await createSeededDatabase(record) : await createTestDatabase()
  const services = {
    openDatabase: async () => database,
    keyValueStorage: createMemoryStorage(),
    setNativeTheme: jest.fn(),
  }
  return { database, services }
}
