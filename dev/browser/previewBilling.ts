import { DAY_MS } from '../../src/billing/entitlement'
import { saveEntitlement } from '../../src/storage/keyValues'
import { devServices, fakeBilling } from '../devServices'
import type { PreviewOptions } from './previewOptions'

export async function applyPreviewBilling({
  billing = {},
  ownedProduct = 'yearly',
  cacheAgeDays,
}: PreviewOptions): Promise<void> {
  fakeBilling.updateSettings(billing)
  await fakeBilling.setOwnedProduct(ownedProduct)
  if (cacheAgeDays === undefined) return
  const checkedAt = new Date(Date.now() - cacheAgeDays * DAY_MS).toISOString()
  await saveEntitlement(devServices.keyValueStorage, { active: true, product: 'yearly', checkedAt })
}
