import { createStoreBilling } from './storeBilling'

function rejectWithCode(code) {
  return () => Promise.reject(Object.assign(new Error('Native call failed'), { code }))
}

it('returns the known store products in plan order', async () => {
  const getProducts = async () => [
    { id: 'com.capward.app.lifetime', title: 'Lifetime', price: '29,99 €' },
    { id: 'com.capward.app.other', title: 'Other', price: '1,00 €' },
    { id: 'com.capward.app.monthly', title: 'Monthly', price: '2,99 €' },
  ]

  expect(await createStoreBilling({ getProducts }).getProducts()).toEqual([
    { id: 'monthly', title: 'Monthly', price: '2,99 €' },
    { id: 'lifetime', title: 'Lifetime', price: '29,99 €' },
  ])
})

describe('purchase', () => {
  it.each([
    ['yearly', 'com.capward.app.yearly', true],
    ['lifetime', 'com.capward.app.lifetime', false],
  ])('passes the store id and type of %s', async (productId, ...expectedArguments) => {
    const purchase = jest.fn()

    await createStoreBilling({ purchase }).purchase(productId)

    expect(purchase).toHaveBeenCalledWith(...expectedArguments)
  })

  it('resolves an active entitlement for the native result "purchased"', async () => {
    const billing = createStoreBilling({ purchase: async () => 'purchased' })

    expect(await billing.purchase('yearly')).toMatchObject({ active: true, product: 'yearly' })
  })

  it('resolves "pending" for the native result "pending"', async () => {
    expect(await createStoreBilling({ purchase: async () => 'pending' }).purchase('yearly')).toBe(
      'pending',
    )
  })

  it.each(['STOREKIT_USER_CANCELLED', 'PLAY_USER_CANCELED'])(
    'resolves "cancelled" for %s',
    async (code) => {
      expect(await createStoreBilling({ purchase: rejectWithCode(code) }).purchase('yearly')).toBe(
        'cancelled',
      )
    },
  )

  it.each(['PLAY_ITEM_ALREADY_OWNED', 'PLAY_ITEM_NOT_OWNED'])(
    'queries the purchases again after %s',
    async (code) => {
      const billing = createStoreBilling({
        purchase: rejectWithCode(code),
        getOwnedProductIds: async () => ['com.capward.app.yearly'],
      })

      expect(await billing.purchase('yearly')).toMatchObject({ active: true })
    },
  )

  it.each([
    ['UNVERIFIED', 'refused'],
    ['STOREKIT_PAYMENTS_DISABLED', 'refused'],
    ['STOREKIT_PURCHASE_ERROR', 'refused'],
    ['STOREKIT_NOT_AVAILABLE_IN_STOREFRONT', 'refused'],
    ['PLAY_BILLING_UNAVAILABLE', 'refused'],
    ['PLAY_ITEM_UNAVAILABLE', 'refused'],
    ['PLAY_DEVELOPER_ERROR', 'refused'],
    ['PLAY_FEATURE_NOT_SUPPORTED', 'refused'],
    ['PRODUCT_NOT_FOUND', 'unavailable'],
    ['INVALID_LICENSE_KEY', 'unavailable'],
    ['STOREKIT_NETWORK_ERROR', 'unavailable'],
    ['STOREKIT_UNKNOWN', 'unavailable'],
    ['PLAY_SERVICE_UNAVAILABLE', 'unavailable'],
    ['PLAY_SERVICE_DISCONNECTED', 'unavailable'],
    ['PLAY_NETWORK_ERROR', 'unavailable'],
    ['PLAY_ERROR', 'unavailable'],
    ['PLAY_ITEM_ALREADY_OWNED', 'unavailable'],
    [undefined, 'unavailable'],
  ])('without an owned product rejects the code %s as %s', async (code, reason) => {
    const billing = createStoreBilling({
      purchase: rejectWithCode(code),
      getOwnedProductIds: async () => [],
    })

    await expect(billing.purchase('yearly')).rejects.toMatchObject({ reason })
  })
})

it.each([
  [[], null],
  [['com.capward.app.other'], null],
  [['com.capward.app.lifetime', 'com.capward.app.monthly'], 'lifetime'],
])('reads the owned ids %j as the product %s', async (ownedIds, product) => {
  const billing = createStoreBilling({ getOwnedProductIds: async () => ownedIds })

  expect(await billing.getEntitlement()).toMatchObject({ active: product !== null, product })
})

it('syncs before it reads the entitlement on restore', async () => {
  const ownedIds = []
  const billing = createStoreBilling({
    syncPurchases: async () => ownedIds.push('com.capward.app.yearly'),
    getOwnedProductIds: async () => ownedIds,
  })

  expect((await billing.restore()).product).toBe('yearly')
})

it('subscribes a change listener to the native event', () => {
  const addListener = jest.fn()
  const listener = jest.fn()

  createStoreBilling({ addListener }).addChangeListener(listener)

  expect(addListener).toHaveBeenCalledWith('onPurchasesChanged', listener)
})

it.each(['getProducts', 'purchase', 'restore', 'getEntitlement'])(
  'rejects %s as unavailable without the native module',
  async (method) => {
    await expect(createStoreBilling(null)[method]('yearly')).rejects.toMatchObject({
      reason: 'unavailable',
    })
  },
)
