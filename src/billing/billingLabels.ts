import type { BillingFailure, Product, ProductId } from '../model/billing'
import type { NoticeProps } from '../ui/Notice'

export type BillingOutcome = BillingFailure | 'unlocked' | 'pending' | 'notPurchased'

export const PLAN_LABELS: Record<ProductId, { name: string; renewal: string }> = {
  monthly: { name: 'Monthly', renewal: 'Renews every month' },
  yearly: { name: 'Yearly', renewal: 'Renews every year' },
  lifetime: { name: 'Lifetime', renewal: 'Pay once, keep it' },
}

export const OUTCOME_NOTICES: Record<BillingOutcome, NoticeProps | null> = {
  unlocked: { tone: 'accent', message: 'Your purchase is active.' },
  cancelled: null,
  unavailable: { tone: 'warning', icon: 'cloud-offline', message: 'Store unavailable, try again' },
  refused: {
    tone: 'danger',
    title: 'The store declined the purchase.',
    message: 'Check your payment method and any parental controls.',
  },
  pending: {
    tone: 'accent',
    icon: 'time',
    title: 'Waiting for approval.',
    message: 'Capward unlocks as soon as the purchase is approved.',
  },
  notPurchased: {
    tone: 'neutral',
    title: 'Nothing to restore.',
    message: 'This store account has no active Capward purchase.',
  },
}

export function getPurchaseLabel({ id, price }: Product): string {
  if (id === 'lifetime') return `Buy once for ${price}`
  return `Subscribe for ${price} a ${id === 'monthly' ? 'month' : 'year'}`
}
