import { useNavigation } from '@react-navigation/native'
import { useState } from 'react'
import { getPurchaseLabel, OUTCOME_NOTICES, type BillingOutcome } from '../../billing/billingLabels'
import { PlanOption } from '../../billing/PlanOption'
import { isSubscription } from '../../billing/storeProducts'
import { PRODUCT_IDS, type ProductId } from '../../model/billing'
import { checkEntitlement, purchaseProduct, restorePurchases } from '../../state/billingActions'
import { useAppStore } from '../../state/storeContext'
import { useProducts } from '../../state/useProducts'
import { Button } from '../../ui/Button'
import { playSuccessHaptic } from '../../ui/haptics'
import { Notice } from '../../ui/Notice'
import { Column, Row } from '../../ui/Stack'
import { Text } from '../../ui/Text'
import { TextButton } from '../../ui/TextButton'
import { useExclusiveTask } from '../../ui/useExclusiveTask'

/** The lower half of the Paywall: the plans, the purchase button and the required links. */
export function PurchaseOptions() {
  const navigation = useNavigation()
  const store = useAppStore()
  const { products, reloadProducts } = useProducts()
  const { runningTask, outcome, runTask } = useExclusiveTask<
    'purchase' | 'restore' | 'retry',
    BillingOutcome
  >()
  const [pickedId, setPickedId] = useState<ProductId>('yearly')

  const isLoading = products === null
  const isUnavailable = products?.length === 0
  const offeredIds = products?.length ? products.map(({ id }) => id) : PRODUCT_IDS
  const selectedProduct = products?.find(({ id }) => id === pickedId) ?? products?.[0]
  const selectedId = selectedProduct?.id ?? pickedId
  const notice = isUnavailable ? OUTCOME_NOTICES.unavailable : outcome && OUTCOME_NOTICES[outcome]

  async function purchaseSelectedProduct() {
    const purchaseOutcome = await purchaseProduct(store, selectedId)
    if (purchaseOutcome === 'unlocked') playSuccessHaptic()
    return purchaseOutcome
  }

  async function retryStore() {
    reloadProducts()
    await checkEntitlement(store)
    return null
  }

  return (
    <Column gap="md">
      {notice && <Notice isAlert {...notice} />}
      {offeredIds.map((productId) => (
        <PlanOption
          key={productId}
          productId={productId}
          price={products?.find(({ id }) => id === productId)?.price}
          isLoading={isLoading}
          isSelected={productId === selectedId}
          onPress={() => {
            if (runningTask !== 'purchase') setPickedId(productId)
          }}
        />
      ))}
      {selectedProduct ? (
        <Button
          tone="inverse"
          label={
            runningTask === 'purchase'
              ? 'Waiting for the store…'
              : getPurchaseLabel(selectedProduct)
          }
          isLoading={runningTask === 'purchase'}
          onPress={() => runTask('purchase', purchaseSelectedProduct)}
        />
      ) : (
        <Button
          tone="inverse"
          label={isLoading ? 'Loading prices…' : 'Try again'}
          isLoading={isLoading}
          onPress={() => runTask('retry', retryStore)}
        />
      )}
      <Column>
        <Text variant="caption" color="onGradientMuted" align="center">
          {isSubscription(selectedId)
            ? 'Renews automatically until you cancel in your store account.'
            : 'One payment. Nothing renews.'}
          {'\n'}A purchase is required to use Capward.
        </Text>
        <Row wrap gap="xl" justify="center">
          <TextButton
            color="onGradient"
            label={runningTask === 'restore' ? 'Restoring…' : 'Restore'}
            onPress={() => runTask('restore', () => restorePurchases(store))}
          />
          <TextButton
            color="onGradient"
            label="Terms"
            onPress={() => navigation.navigate('Terms')}
          />
          <TextButton
            color="onGradient"
            label="Privacy"
            onPress={() => navigation.navigate('Privacy')}
          />
        </Row>
      </Column>
    </Column>
  )
}
