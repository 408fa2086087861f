import { useIsFocused } from '@react-navigation/native'
import { StatusBar } from 'expo-status-bar'
import { ScrollView, StyleSheet } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { PaywallHeader, type PaywallReason } from '../billing/PaywallHeader'
import { useAppState } from '../state/storeContext'
import { hasCourses } from '../terms/termQueries'
import { SPACING } from '../theme/layout'
import { ListCard } from '../ui/Card'
import { Gradient } from '../ui/Gradient'
import { useBottomInset } from '../ui/insets'
import { Column } from '../ui/Stack'
import { PurchaseOptions } from './containers/PurchaseOptions'
import { SaveBackupRow } from './containers/SaveBackupRow'

export function PaywallScreen() {
  const paddingTop = useSafeAreaInsets().top
  const paddingBottom = useBottomInset()
  const isFocused = useIsFocused()
  const hasGrades = useAppState(({ record }) => hasCourses(record.terms))
  const isCacheExpired = useAppState(
    ({ entitlement, hasAccess }) => entitlement?.active && !hasAccess,
  )

  function getReason(): PaywallReason {
    if (isCacheExpired) return 'unconfirmed'
    return hasGrades ? 'lapsed' : 'new'
  }

  return (
    <Gradient style={[styles.screen, { paddingTop }]}>
      {isFocused && <StatusBar style="light" />}
      <ScrollView contentContainerStyle={[styles.content, { paddingBottom }]}>
        <Column gap="lg">
          <PaywallHeader reason={getReason()} />
          {hasGrades && (
            <ListCard>
              <SaveBackupRow subtitle="No purchase needed" />
            </ListCard>
          )}
        </Column>
        <PurchaseOptions />
      </ScrollView>
    </Gradient>
  )
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: {
    flexGrow: 1,
    justifyContent: 'space-between',
    gap: SPACING.lg,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.lg,
  },
})
