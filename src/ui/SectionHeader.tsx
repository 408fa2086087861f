import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { MIN_TOUCH_SIZE, SPACING } from '../theme/layout'
import { Row } from './Stack'
import { Text } from './Text'

interface Props {
  title: string
  trailing?: ReactNode
}

export function SectionHeader({ title, trailing }: Props) {
  return (
    <Row wrap justify="space-between" style={styles.header}>
      <Text role="heading" variant="footnoteMedium" color="textMuted" style={styles.title}>
        {title}
      </Text>
      {trailing}
    </Row>
  )
}

const styles = StyleSheet.create({
  // Tall enough for a trailing button; the negative margins overlap the gaps between cards.
  header: {
    minHeight: MIN_TOUCH_SIZE,
    marginTop: -SPACING.xs,
    marginBottom: -SPACING.md - 2,
    paddingHorizontal: SPACING.xs,
  },
  title: { flexShrink: 1 },
})
