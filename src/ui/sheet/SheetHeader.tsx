import { StyleSheet } from 'react-native'
import { SPACING } from '../../theme/layout'
import { Button } from '../Button'
import { Divider } from '../Card'
import { IconButton } from '../IconButton'
import { Column, Row } from '../Stack'
import { Text } from '../Text'
import { useAnnouncement } from '../useAnnouncement'

const DISCARD_QUESTION = 'Discard your changes?'

export function SheetHeader({ title, onClose }: { title: string; onClose: () => void }) {
  return (
    <Row gap="sm" style={styles.header}>
      <Column fill>
        <Text role="heading" variant="title" numberOfLines={3}>
          {title}
        </Text>
      </Column>
      <IconButton icon="close" label="Close" variant="plain" color="textMuted" onPress={onClose} />
    </Row>
  )
}

export function DiscardPrompt({
  onDiscard,
  onCancel,
}: {
  onDiscard: () => void
  onCancel: () => void
}) {
  useAnnouncement(DISCARD_QUESTION)
  return (
    <Column gap="md" style={styles.prompt}>
      <Text role="heading" variant="title">
        {DISCARD_QUESTION}
      </Text>
      <Row gap="md">
        <Button fill tone="accent" label="Keep editing" onPress={onCancel} />
        <Button fill tone="danger" label="Discard" onPress={onDiscard} />
      </Row>
      <Divider />
    </Column>
  )
}

const styles = StyleSheet.create({
  header: { marginRight: -10 },
  prompt: { paddingVertical: SPACING.sm },
})
