import { z } from 'zod'

/** Ordered from the shortest access to the longest. */
export const PRODUCT_IDS = ['monthly', 'yearly', 'lifetime'] as const

export type ProductId = (typeof PRODUCT_IDS)[number]

export interface Product {
  id: ProductId
  title: string
  /** Localized by the store, for example "$2.99". */
  price: string
}

export const entitlementSchema = z.discriminatedUnion('active', [
  z.object({ active: z.literal(true), product: z.enum(PRODUCT_IDS), checkedAt: z.iso.datetime() }),
  z.object({ active: z.literal(false), product: z.null(), checkedAt: z.iso.datetime() }),
])

export type Entitlement = z.infer<typeof entitlementSchema>

export type BillingFailure = 'unavailable' | 'refused' | 'cancelled'

export class BillingError extends Error {
  readonly reason: BillingFailure

  constructor(reason: BillingFailure, message: string) {
    super(message)
    this.name = 'BillingError'
    this.reason = reason
  }
}

/** Each method rejects with a `BillingError`. None has a timeout of its own. */
export interface Billing {
  getProducts(): Promise<Product[]>
  purchase(productId: ProductId): Promise<Entitlement | 'cancelled' | 'pending'>
  restore(): Promise<Entitlement>
  /** An inactive result proves nothing while offline. */
  getEntitlement(): Promise<Entitlement>
  /** Reports changes from outside the app. Returns the function that removes `listener`. */
  addChangeListener(listener: () => void): () => void
}
