import appConfig from '../../app.json'
import type { ProductId } from '../model/billing'

/** The same ids in App Store Connect and Play Console. */
export const STORE_PRODUCT_IDS: Record<ProductId, string> = {
  monthly: 'com.capward.app.monthly',
  yearly: 'com.capward.app.yearly',
  lifetime: 'com.capward.app.lifetime',
}

export function isSubscription(productId: ProductId): boolean {
  return productId !== 'lifetime'
}

export function getManageSubscriptionUrl(productId: ProductId, platform: string): string {
  return platform === 'android'
    ? `https://play.google.com/store/account/subscriptions?sku=${STORE_PRODUCT_IDS[productId]}&package=${appConfig.expo.android.package}`
    : 'https://apps.apple.com/account/subscriptions'
}
