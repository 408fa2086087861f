import type { ProductId } from '../../src/model/billing'
import type { StudentRecord } from '../../src/model/studentRecord'
import type { FakeBillingSettings } from '../fakeBilling'

export type PreviewFault =
  'databaseOpen' | 'databaseWrite' | 'newerSchema' | 'capture' | 'captureHang' | 'photoPermission'

/** The screenshot script sets these on the page before the bundle loads. */
export interface PreviewOptions {
  /** Replaces the database content at launch. */
  record?: StudentRecord
  faults?: PreviewFault[]
  /** The link that launches the app. */
  initialUrl?: string
  billing?: Partial<FakeBillingSettings>
  /** The purchase in the fake store account. Defaults to "yearly". */
  ownedProduct?: ProductId | null
  /** Stores an active entitlement that was checked this many days ago. */
  cacheAgeDays?: number
}

declare global {
  var previewOptions: PreviewOptions | undefined
}

export function hasFault(fault: PreviewFault): boolean {
  return globalThis.previewOptions?.faults?.includes(fault) ?? false
}

export function throwIfFault(fault: PreviewFault): void {
  if (hasFault(fault)) throw new Error(`Injected fault: ${fault}`)
}
