import { StyleSheet } from 'react-native'
import { MIN_TOUCH_SIZE, SPACING } from '../theme/layout'
import type { LabeledAction } from './labeledAction'
import { Row } from './Stack'
import { Text } from './Text'
import { TextButton } from './TextButton'

interface Props {
  note: string
  link?: LabeledAction
}

export function GradientCardFooter({ note, link }: Props) {
  return (
    <Row wrap justify="space-between" style={link && styles.withLink}>
      <Text variant="footnote" color="onGradientMuted" style={styles.note}>
        {note}
      </Text>
      {link && <TextButton {...link} color="onGradient" hasChevron />}
    </Row>
  )
}

const styles = StyleSheet.create({
  // The touch target of the link extends into the padding of the card.
  withLink: { minHeight: MIN_TOUCH_SIZE, marginVertical: -SPACING.md, columnGap: SPACING.sm },
  note: { flexShrink: 1 },
})
