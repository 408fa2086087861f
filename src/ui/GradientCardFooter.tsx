import { StyleSheet, View } from 'react-native'
import { SPACING } from '../theme/layout'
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
    <Row wrap gap="sm" justify="space-between" style={styles.footer}>
      <Text variant="footnote" color="onGradientMuted" isCompact style={styles.note}>
        {note}
      </Text>
      {link && (
        <View style={styles.link}>
          <TextButton {...link} color="onGradient" hasChevron />
        </View>
      )}
    </Row>
  )
}

const styles = StyleSheet.create({
  // The touch target of the link extends into the padding of the card. The footer extends with it,
  // because a touch outside the bounds of a parent is not delivered.
  footer: { marginVertical: -SPACING.md, paddingVertical: SPACING.md, rowGap: SPACING.xs },
  link: { maxWidth: '100%', marginVertical: -SPACING.md },
  note: { flexShrink: 1 },
})
