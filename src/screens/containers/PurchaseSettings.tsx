import { Platform } from 'react-native'
import { OUTCOME_NOTICES, PLAN_LABELS, type BillingOutcome } from '../../billing/billingLabels'
import { getManageSubscriptionUrl, isSubscription } from '../../billing/storeProducts'
import { restorePurchases } from '../../state/billingActions'
import { openExternalUrl } from '../../state/linkActions'
import { useAppState, useAppStore } from '../../state/storeContext'
import { ListCard } from '../../ui/Card'
import { IconBadge } from '../../ui/IconBadge'
import { ListRow } from '../../ui/ListRow'
import { Notice } from '../../ui/Notice'
import { SectionHeader } from '../../ui/SectionHeader'
import { useExclusiveTask } from '../../ui/useExclusiveTask'

export function PurchaseSettings() {
  const store = useAppStore()
  const productId = useAppState((state) => state.entitlement?.product)
  const { runningTask, outcome, runTask } = useExclusiveTask<'restore', BillingOutcome>()
  const notice = outcome && OUTCOME_NOTICES[outcome]
  if (!productId) return null

  const openManagePage = () =>
    openExternalUrl(store, getManageSubscriptionUrl(productId, Platform.OS))
  return (
    <>
      <SectionHeader title="Purchase" />
      {notice && <Notice isAlert {...notice} />}
      <ListCard>
        <ListRow
          title={`${PLAN_LABELS[productId].name} plan`}
          subtitle={isSubscription(productId) ? 'Manage in your store account' : 'Yours to keep'}
          leading={<IconBadge icon="card-outline" />}
          onPress={isSubscription(productId) ? openManagePage : undefined}
        />
        <ListRow
          title="Restore purchases"
          leading={<IconBadge icon="refresh-outline" />}
          isLoading={runningTask !== null}
          onPress={() => runTask('restore', () => restorePurchases(store))}
        />
      </ListCard>
    </>
  )
}
