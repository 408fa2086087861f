import type { Entitlement, ProductId } from '../model/billing'

export const DAY_MS = 24 * 60 * 60 * 1000
export const OFFLINE_DAY_LIMIT = 30

export function createEntitlement(product: ProductId | null): Entitlement {
  const checkedAt = new Date().toISOString()
  return product ? { active: true, product, checkedAt } : { active: false, product, checkedAt }
}

export function grantsAccess(entitlement: Entitlement | null): boolean {
  if (!entitlement?.active) return false
  const ageMs = Date.now() - Date.parse(entitlement.checkedAt)
  // A checkedAt more than one day in the future means that the clock was set back.
  return ageMs >= -DAY_MS && ageMs <= OFFLINE_DAY_LIMIT * DAY_MS
}
