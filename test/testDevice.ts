import { createFakeBilling } from '../dev/fakeBilling'
import { createIncomingLinks } from '../dev/incomingLinks'
import { createSeededDatabase, createTestDatabase } from './testDatabase'

function createMemoryStorage() {
  const items = new Map()
  return {
    getItem: async (key) => items.get(key) ?? null,
    setItem: async (key, value) => void items.set(key, value),
  }
}

/** One phone: its database, store account and `AppServices`. Without `record` it is a new install. */
export async function createTestDevice({
  record,
  ownedProduct = 'lifetime',
  billingMode = 'ok',
  initialUrl = null,
} = {}) {
  const database = record ? await createSeededDatabase(record) : await createTestDatabase()
  const billing = createFakeBilling(createMemoryStorage())
  billing.updateSettings({ mode: billingMode })
  await billing.setOwnedProduct(ownedProduct)

  const { addUrlListener, deliverUrl } = createIncomingLinks()
  const services = {
    openDatabase: async () => database,
    keyValueStorage: createMemoryStorage(),
    setNativeTheme: jest.fn(),
    billing,
    links: {
      openUrl: jest.fn(),
      openSettings: jest.fn(),
      getInitialUrl: async () => initialUrl,
      addUrlListener,
    },
    sharing: { shareText: jest.fn(), readClipboardText: jest.fn(), copyImage: jest.fn() },
    files: { sharePdf: jest.fn(), shareJson: jest.fn(), pickTextFile: jest.fn() },
    photos: { requestAddPermission: jest.fn(async () => true), saveImage: jest.fn() },
    captureView: jest.fn(),
  }
  return { database, billing, services, deliverUrl }
}
