import type { StoreBillingModule } from '../../modules/store-billing'
import { createEntitlement } from '../billing/entitlement'
import { isSubscription, STORE_PRODUCT_IDS } from '../billing/storeProducts'
import {
  BillingError,
  PRODUCT_IDS,
  type Billing,
  type BillingFailure,
  type Entitlement,
  type ProductId,
} from '../model/billing'

const CANCELLED_CODES = ['STOREKIT_USER_CANCELLED', 'PLAY_USER_CANCELED']
const REFUSED_CODES = [
  'UNVERIFIED',
  'STOREKIT_PAYMENTS_DISABLED',
  'STOREKIT_PURCHASE_ERROR',
  'STOREKIT_NOT_AVAILABLE_IN_STOREFRONT',
  'PLAY_BILLING_UNAVAILABLE',
  'PLAY_ITEM_UNAVAILABLE',
  'PLAY_DEVELOPER_ERROR',
  'PLAY_FEATURE_NOT_SUPPORTED',
]
/** Play's cached purchase list was stale. A new query gives the real state. */
const STALE_OWNERSHIP_CODES = ['PLAY_ITEM_ALREADY_OWNED', 'PLAY_ITEM_NOT_OWNED']

function getErrorCode(error: unknown): string {
  return typeof error === 'object' && error !== null && 'code' in error ? String(error.code) : ''
}

function getFailureReason(error: unknown): BillingFailure {
  const code = getErrorCode(error)
  if (CANCELLED_CODES.includes(code)) return 'cancelled'
  return REFUSED_CODES.includes(code) ? 'refused' : 'unavailable'
}

async function readProducts(nativeModule: StoreBillingModule) {
  const { monthly, yearly, lifetime } = STORE_PRODUCT_IDS
  const nativeProducts = await nativeModule.getProducts([monthly, yearly], [lifetime])
  return PRODUCT_IDS.flatMap((id) => {
    const nativeProduct = nativeProducts.find((product) => product.id === STORE_PRODUCT_IDS[id])
    return nativeProduct ? { ...nativeProduct, id } : []
  })
}

async function readEntitlement(nativeModule: StoreBillingModule): Promise<Entitlement> {
  const ownedIds = await nativeModule.getOwnedProductIds()
  return createEntitlement(
    PRODUCT_IDS.findLast((id) => ownedIds.includes(STORE_PRODUCT_IDS[id])) ?? null,
  )
}

async function runPurchase(
  nativeModule: StoreBillingModule,
  productId: ProductId,
): ReturnType<Billing['purchase']> {
  try {
    const status = await nativeModule.purchase(
      STORE_PRODUCT_IDS[productId],
      isSubscription(productId),
    )
    return status === 'purchased' ? createEntitlement(productId) : 'pending'
  } catch (error) {
    if (getFailureReason(error) === 'cancelled') return 'cancelled'
    if (STALE_OWNERSHIP_CODES.includes(getErrorCode(error))) {
      const entitlement = await readEntitlement(nativeModule)
      if (entitlement.active) return entitlement
    }
    throw error
  }
}

/** With a null `nativeModule`, every call fails as "unavailable", so the app never unlocks. */
export function createStoreBilling(nativeModule: StoreBillingModule | null): Billing {
  async function callNative<Value>(
    operation: (module: StoreBillingModule) => Promise<Value>,
  ): Promise<Value> {
    if (!nativeModule) {
      throw new BillingError('unavailable', 'Native module "StoreBilling" is not linked')
    }
    try {
      return await operation(nativeModule)
    } catch (error) {
      throw new BillingError(
        getFailureReason(error),
        `StoreBilling failed with code "${getErrorCode(error)}": ${error}`,
      )
    }
  }

  return {
    getProducts: () => callNative(readProducts),
    getEntitlement: () => callNative(readEntitlement),
    purchase: (productId) => callNative((module) => runPurchase(module, productId)),
    restore: () =>
      callNative(async (module) => {
        await module.syncPurchases()
        return readEntitlement(module)
      }),
    addChangeListener(listener) {
      const subscription = nativeModule?.addListener('onPurchasesChanged', listener)
      return () => subscription?.remove()
    },
  }
}
