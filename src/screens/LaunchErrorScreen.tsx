import { ScrollView, StyleSheet } from 'react-native'
import { SPACING } from '../theme/layout'
import { Button } from '../ui/Button'
import { EmptyState } from '../ui/EmptyState'
import { ScreenFrame } from '../ui/Screen'

const ERROR_CONTENT = {
  databaseError: {
    icon: 'server-outline',
    title: 'Your grades didn’t open',
    message:
      'Nothing was changed or deleted. Check that your phone has free space, then try again.',
  },
  newerVersion: {
    icon: 'arrow-up-circle-outline',
    title: 'Update Capward',
    message:
      'Your grades were saved by a newer version of Capward. They’re untouched, and will open once you update the app.',
  },
  unexpected: {
    icon: 'alert-circle-outline',
    title: 'Something went wrong',
    message: 'Your saved grades are safe. Try again, and if it keeps happening, restart Capward.',
  },
} as const

interface Props {
  reason: keyof typeof ERROR_CONTENT
  isRetrying?: boolean
  onRetry: () => void
}

export function LaunchErrorScreen({ reason, isRetrying, onRetry }: Props) {
  return (
    <ScreenFrame>
      <ScrollView contentContainerStyle={styles.content}>
        <EmptyState tone="warning" {...ERROR_CONTENT[reason]}>
          <Button label="Retry" isLoading={isRetrying} onPress={onRetry} />
        </EmptyState>
      </ScrollView>
    </ScreenFrame>
  )
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', padding: SPACING.lg },
})
