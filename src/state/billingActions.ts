import type { BillingOutcome } from '../billing/billingLabels'
import { grantsAccess } from '../billing/entitlement'
import {
  BILLING_TIMEOUT_MS,
  fetchEntitlement,
  fetchProducts,
  rejectAfterTimeout,
} from '../billing/storeRequests'
import { BillingError, type Billing, type Entitlement, type ProductId } from '../model/billing'
import { saveEntitlement } from '../storage/keyValues'
import type { AppStore } from './appStore'

const NEW_INSTALL_TIMEOUT_MS = 2000

async function cacheEntitlement(store: AppStore, entitlement: Entitlement): Promise<void> {
  store.setState({ entitlement, hasAccess: grantsAccess(entitlement) })
  // A failed write must not undo a payment. The next successful check writes the cache again.
  await saveEntitlement(store.services.keyValueStorage, entitlement).catch(() => undefined)
}

/** A successful check renews or revokes the cache. After a failed one, the cache's age decides. */
export async function checkEntitlement(store: AppStore): Promise<void> {
  const entitlementBeforeCheck = store.getState().entitlement
  const result = await fetchEntitlement(store.services.billing).catch(() => null)
  const { entitlement } = store.getState()
  // A purchase that completed during the check is newer than an inactive result.
  const isUsable = result && (result.active || entitlement === entitlementBeforeCheck)
  if (isUsable) await cacheEntitlement(store, result)
  else store.setState({ hasAccess: grantsAccess(entitlement) })
}

/** Waits for the check only without a valid cache, so that the Paywall does not flash. */
export async function checkEntitlementAtLaunch(store: AppStore): Promise<void> {
  const check = checkEntitlement(store)
  const { hasAccess, entitlement, setupStage } = store.getState()
  if (hasAccess) return
  const isLikelyPaid = entitlement?.active ?? setupStage === 'complete'
  await rejectAfterTimeout(check, isLikelyPaid ? BILLING_TIMEOUT_MS : NEW_INSTALL_TIMEOUT_MS).catch(
    () => undefined,
  )
}

async function runStoreSheet(
  store: AppStore,
  openSheet: (billing: Billing) => ReturnType<Billing['purchase']>,
): Promise<BillingOutcome> {
  const { billing } = store.services
  try {
    await fetchProducts(billing)
    // No timeout here: a person can spend minutes in the payment or sign-in sheet.
    const result = await openSheet(billing)
    if (typeof result === 'string') return result
    if (!result.active) return 'notPurchased'
    await cacheEntitlement(store, result)
    return 'unlocked'
  } catch (error) {
    return error instanceof BillingError ? error.reason : 'unavailable'
  }
}

export function purchaseProduct(store: AppStore, productId: ProductId): Promise<BillingOutcome> {
  return runStoreSheet(store, (billing) => billing.purchase(productId))
}

export function restorePurchases(store: AppStore): Promise<BillingOutcome> {
  return runStoreSheet(store, (billing) => billing.restore())
}
