import { buildSampleRecord } from '../../dev/records/sampleStudent'
import { createTestDevice } from '../../test/testDevice'
import { createEntitlement, DAY_MS } from '../billing/entitlement'
import { openAppStore } from './appStore'
import {
  checkEntitlement,
  checkEntitlementAtLaunch,
  purchaseProduct,
  restorePurchases,
} from './billingActions'

beforeEach(() => jest.useFakeTimers({ doNotFake: ['nextTick'] }))
afterEach(() => jest.useRealTimers())

/** Launches once online, which caches the entitlement, and then switches billing to `mode`. */
async function createCachedDevice(mode) {
  const device = await createTestDevice({ record: buildSampleRecord() })
  await checkEntitlement(await openAppStore(device.services))
  device.billing.updateSettings({ mode })
  return device
}

async function hasAccessAfterCheck(device) {
  const store = await openAppStore(device.services)
  await checkEntitlement(store)
  return store.getState().hasAccess
}

async function hasAccessAtLaunch(device) {
  const store = await openAppStore(device.services)
  await checkEntitlementAtLaunch(store)
  return store.getState().hasAccess
}

describe('the cached entitlement', () => {
  it.each([
    [30, true],
    [31, false],
  ])('on day %d offline sets hasAccess to %s', async (dayCount, expectedAccess) => {
    const device = await createCachedDevice('offline')

    jest.setSystemTime(Date.now() + dayCount * DAY_MS)

    expect(await hasAccessAfterCheck(device)).toBe(expectedAccess)
  })

  it.each([
    [1, true],
    [2, false],
  ])(
    'with the clock set back %d days offline sets hasAccess to %s',
    async (dayCount, expectedAccess) => {
      const device = await createCachedDevice('offline')

      jest.setSystemTime(Date.now() - dayCount * DAY_MS)

      expect(await hasAccessAfterCheck(device)).toBe(expectedAccess)
    },
  )

  it('survives an empty answer while offline', async () => {
    const device = await createCachedDevice('offline')
    device.billing.getProducts = async () => []

    expect(await hasAccessAfterCheck(device)).toBe(true)
  })

  it('is revoked by a successful check after a refund', async () => {
    const device = await createCachedDevice('ok')

    await device.billing.setOwnedProduct(null)

    expect(await hasAccessAfterCheck(device)).toBe(false)
  })

  it.each([
    ['offline', false],
    ['ok', true],
  ])('when corrupt and the store is %s sets hasAccess to %s', async (mode, expectedAccess) => {
    const device = await createCachedDevice(mode)

    await device.services.keyValueStorage.setItem('capward.entitlement', '{"active":true,"prod')

    expect(await hasAccessAtLaunch(device)).toBe(expectedAccess)
  })

  it('keeps a restored Lifetime purchase through an offline relaunch', async () => {
    const device = await createTestDevice()
    await restorePurchases(await openAppStore(device.services))

    device.billing.updateSettings({ mode: 'offline' })

    expect(await hasAccessAfterCheck(device)).toBe(true)
  })
})

describe('launch', () => {
  it('does not wait for a slow store when the cache is valid', async () => {
    expect(await hasAccessAtLaunch(await createCachedDevice('slow'))).toBe(true)
  })

  it('renews an expired cache before it resolves', async () => {
    const device = await createCachedDevice('ok')

    jest.setSystemTime(Date.now() + 90 * DAY_MS)

    expect(await hasAccessAtLaunch(device)).toBe(true)
  })
})

describe('purchaseProduct', () => {
  let device
  let store

  beforeEach(async () => {
    device = await createTestDevice({ ownedProduct: null })
    store = await openAppStore(device.services)
  })

  async function purchaseWithin(durationMs) {
    const outcome = purchaseProduct(store, 'yearly')
    await jest.advanceTimersByTimeAsync(durationMs)
    return { outcome: await outcome, hasAccess: store.getState().hasAccess }
  }

  it.each([
    ['ok', 'unlocked'],
    ['cancel', 'cancelled'],
    ['offline', 'unavailable'],
    ['refuse', 'refused'],
    ['slow', 'unavailable'],
    ['pending', 'pending'],
  ])('in mode %s resolves %s within 10 seconds', async (mode, outcome) => {
    device.billing.updateSettings({ mode })

    expect(await purchaseWithin(10_000)).toEqual({ outcome, hasAccess: mode === 'ok' })
  })

  it('unlocks after a payment that takes 60 seconds', async () => {
    device.billing.updateSettings({ paymentDurationMs: 60_000 })

    expect((await purchaseWithin(60_000)).hasAccess).toBe(true)
  })

  it('unlocks when the cache cannot be written', async () => {
    device.services.keyValueStorage.setItem = () => Promise.reject(new Error('Disk full'))

    expect((await purchaseWithin(0)).hasAccess).toBe(true)
  })

  it('stays unlocked when a check from before the payment ends as inactive', async () => {
    device.billing.getEntitlement = () =>
      new Promise((resolve) => setTimeout(resolve, 5000, createEntitlement(null)))
    void checkEntitlement(store)

    expect((await purchaseWithin(5000)).hasAccess).toBe(true)
  })
})
