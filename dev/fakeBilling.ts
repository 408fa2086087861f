import { PLAN_LABELS } from '../src/billing/billingLabels'
import { createEntitlement } from '../src/billing/entitlement'
import { BILLING_TIMEOUT_MS } from '../src/billing/storeRequests'
import { BillingError, PRODUCT_IDS, type Billing, type ProductId } from '../src/model/billing'
import type { KeyValueStorage } from '../src/model/services'

export const BILLING_MODES = ['ok', 'cancel', 'offline', 'refuse', 'slow', 'pending'] as const

export type BillingMode = (typeof BILLING_MODES)[number]

const OWNED_PRODUCT_KEY = 'dev.fakeBilling.ownedProduct'
const SAMPLE_PRICES = { monthly: '$2.99', yearly: '$14.99', lifetime: '$29.99' }
const SLOW_RESPONSE_MS = BILLING_TIMEOUT_MS + 5000

export interface FakeBillingSettings {
  mode: BillingMode
  /** The time that the person spends in the payment sheet. */
  paymentDurationMs: number
}

interface FakeBilling extends Billing {
  getSettings(): FakeBillingSettings
  updateSettings(changes: Partial<FakeBillingSettings>): void
  /** A change from outside the app: an approval, or with null a refund or lapse. */
  setOwnedProduct(productId: ProductId | null): Promise<void>
}

async function waitForDuration(durationMs: number): Promise<void> {
  if (durationMs > 0) await new Promise((resolve) => setTimeout(resolve, durationMs))
}

/** Keeps the purchase in `storage`, so that it survives a relaunch as it does in a real store. */
export function createFakeBilling(storage: KeyValueStorage): FakeBilling {
  let settings: FakeBillingSettings = { mode: 'ok', paymentDurationMs: 0 }
  const listeners = new Set<() => void>()

  async function simulateNetwork() {
    if (settings.mode === 'offline') {
      throw new BillingError('unavailable', 'Fake billing mode is "offline"')
    }
    if (settings.mode === 'slow') await waitForDuration(SLOW_RESPONSE_MS)
  }

  async function readEntitlement() {
    await simulateNetwork()
    const ownedId = await storage.getItem(OWNED_PRODUCT_KEY)
    return createEntitlement(PRODUCT_IDS.find((id) => id === ownedId) ?? null)
  }

  return {
    async getProducts() {
      await simulateNetwork()
      return PRODUCT_IDS.map((id) => ({
        id,
        title: PLAN_LABELS[id].name,
        price: SAMPLE_PRICES[id],
      }))
    },

    async purchase(productId) {
      await simulateNetwork()
      await waitForDuration(settings.paymentDurationMs)
      if (settings.mode === 'cancel') return 'cancelled'
      if (settings.mode === 'pending') return 'pending'
      if (settings.mode === 'refuse') {
        throw new BillingError('refused', 'Fake billing mode is "refuse"')
      }
      await storage.setItem(OWNED_PRODUCT_KEY, productId)
      return createEntitlement(productId)
    },

    restore: readEntitlement,

    // Like StoreKit, it gives an empty answer rather than an error while offline.
    getEntitlement: async () =>
      settings.mode === 'offline' ? createEntitlement(null) : readEntitlement(),

    addChangeListener(listener) {
      listeners.add(listener)
      return () => listeners.delete(listener)
    },

    getSettings: () => settings,

    updateSettings(changes) {
      settings = { ...settings, ...changes }
    },

    async setOwnedProduct(productId) {
      await storage.setItem(OWNED_PRODUCT_KEY, productId ?? '')
      for (const listener of listeners) listener()
    },
  }
}
