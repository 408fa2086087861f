import { useEffect } from 'react'
import { AppState } from 'react-native'
import type { AppStore } from './appStore'
import { checkEntitlement } from './billingActions'

/** Checks the entitlement on each return to the foreground and on each change in the store. */
export function useEntitlementChecks(store: AppStore): void {
  useEffect(() => {
    const removeBillingListener = store.services.billing.addChangeListener(() =>
      checkEntitlement(store),
    )
    const appStateSubscription = AppState.addEventListener('change', (status) => {
      if (status === 'active') void checkEntitlement(store)
    })
    return () => {
      removeBillingListener()
      appStateSubscription.remove()
    }
  }, [store])
}
