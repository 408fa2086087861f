import { BillingError, type Billing, type Entitlement, type Product } from '../model/billing'

export const BILLING_TIMEOUT_MS = 10_000

export function rejectAfterTimeout<Value>(
  promise: Promise<Value>,
  timeoutMs: number,
): Promise<Value> {
  return new Promise((resolve, reject) => {
    const timeoutId = setTimeout(
      () =>
        reject(new BillingError('unavailable', `The store did not answer within ${timeoutMs} ms`)),
      timeoutMs,
    )
    void promise.then(resolve, reject).finally(() => clearTimeout(timeoutId))
  })
}

/** Also serves as the test that the store is reachable. */
export async function fetchProducts(billing: Billing): Promise<Product[]> {
  const products = await rejectAfterTimeout(billing.getProducts(), BILLING_TIMEOUT_MS)
  if (products.length === 0) {
    throw new BillingError('unavailable', 'getProducts returned 0 products')
  }
  return products
}

/** Rejects unless the store is reachable, so that an empty offline answer revokes nothing. */
export async function fetchEntitlement(billing: Billing): Promise<Entitlement> {
  const [entitlement] = await Promise.all([
    rejectAfterTimeout(billing.getEntitlement(), BILLING_TIMEOUT_MS),
    fetchProducts(billing),
  ])
  return entitlement
}
