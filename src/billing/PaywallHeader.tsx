import { StyleSheet } from 'react-native'
import { SPACING } from '../theme/layout'
import { useTheme } from '../theme/ThemeProvider'
import { Icon } from '../ui/Icon'
import { Logo } from '../ui/Logo'
import { Column, Row } from '../ui/Stack'
import { Text } from '../ui/Text'
import { OFFLINE_DAY_LIMIT } from './entitlement'

const BENEFITS = [
  { icon: 'speedometer-outline', text: 'Weighted and unweighted, by your school’s rules' },
  { icon: 'calculator-outline', text: 'The score you need on every final' },
  { icon: 'flag-outline', text: 'A four-year plan and your dream schools' },
  { icon: 'shield-checkmark-outline', text: 'No account, no ads, no tracking' },
] as const

const MESSAGES = {
  new: { headline: 'Know your GPA.\nPlan where it goes.', explanation: null },
  lapsed: {
    headline: 'Your grades are\nstill here.',
    explanation: 'Capward found no active purchase. Pick a plan to carry on where you left off.',
  },
  unconfirmed: {
    headline: 'Go online to\nkeep going.',
    explanation: `Capward confirms your purchase with the store every ${OFFLINE_DAY_LIMIT} days. Check your connection and your phone’s date. You won’t pay again.`,
  },
}

export type PaywallReason = keyof typeof MESSAGES

export function PaywallHeader({ reason }: { reason: PaywallReason }) {
  const { colors } = useTheme()
  const { headline, explanation } = MESSAGES[reason]
  return (
    <Column gap="md" style={styles.header}>
      <Row gap="md">
        <Logo size={40} color={colors.onGradient} />
        <Text variant="subheading" color="onGradient">
          Capward
        </Text>
      </Row>
      <Text role="heading" variant="heading" color="onGradient" style={styles.headline}>
        {headline}
      </Text>
      {explanation ? (
        <Text color="onGradientMuted">{explanation}</Text>
      ) : (
        BENEFITS.map(({ icon, text }) => (
          <Row key={icon} gap="md">
            <Icon name={icon} size={22} color="onGradientMuted" />
            <Text variant="footnote" color="onGradient" style={styles.benefit}>
              {text}
            </Text>
          </Row>
        ))
      )}
    </Column>
  )
}

const styles = StyleSheet.create({
  header: { paddingLeft: SPACING.sm },
  headline: { paddingVertical: SPACING.xs },
  benefit: { flex: 1 },
})
