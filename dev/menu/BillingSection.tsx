import { useState } from 'react'
import { ListCard } from '../../src/ui/Card'
import { ListRow } from '../../src/ui/ListRow'
import { SectionHeader } from '../../src/ui/SectionHeader'
import { SegmentedControl } from '../../src/ui/SegmentedControl'
import { fakeBilling } from '../devServices'
import { BILLING_MODES, type BillingMode } from '../fakeBilling'

const MODE_OPTIONS = BILLING_MODES.map((mode) => ({ value: mode, label: mode }))

export function BillingSection({ onClose }: { onClose: () => void }) {
  const [mode, setMode] = useState(fakeBilling.getSettings().mode)

  function selectMode(nextMode: BillingMode) {
    fakeBilling.updateSettings({ mode: nextMode })
    setMode(nextMode)
  }

  return (
    <>
      <SectionHeader title="Fake billing" />
      <SegmentedControl
        label="Billing mode"
        options={MODE_OPTIONS}
        value={mode}
        onChange={selectMode}
      />
      <ListCard>
        <ListRow
          title="Approve a Yearly purchase"
          onPress={() => fakeBilling.setOwnedProduct('yearly').then(onClose)}
        />
        <ListRow
          title="Refund the purchase"
          onPress={() => fakeBilling.setOwnedProduct(null).then(onClose)}
        />
      </ListCard>
    </>
  )
}
