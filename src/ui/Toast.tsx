import { useEffect } from 'react'
import { StyleSheet } from 'react-native'
import Animated, { FadeIn } from 'react-native-reanimated'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { getFloatingShadow, RADII, SPACING } from '../theme/layout'
import { DURATION_MS } from '../theme/motion'
import { useTheme } from '../theme/ThemeProvider'
import { Icon } from './Icon'
import { IconButton } from './IconButton'
import { useTabBarInset } from './insets'
import { useOpenSheets } from './sheet/SheetProvider'
import { Text } from './Text'
import { TextButton } from './TextButton'
import { useAnnouncement } from './useAnnouncement'

const SHORT_TIMEOUT_MS = 3500
const LONG_TIMEOUT_MS = 10_000

export interface ToastContent {
  message: string
  isError?: boolean
  onUndo?: () => void
}

export function Toast({
  message,
  isError,
  onUndo,
  onDismiss,
}: ToastContent & { onDismiss: () => void }) {
  const { colors } = useTheme()
  const top = useSafeAreaInsets().top + SPACING.sm
  const bottom = useTabBarInset()
  const timeoutMs = isError || onUndo ? LONG_TIMEOUT_MS : SHORT_TIMEOUT_MS
  // At the bottom it would cover the keys of a sheet, and the keyboard could cover an error.
  const position = useOpenSheets().length > 0 || isError ? { top } : { bottom }
  const backgroundColor = isError ? colors.danger : colors.text

  useAnnouncement(message)
  useEffect(() => {
    const timeoutId = setTimeout(onDismiss, timeoutMs)
    return () => clearTimeout(timeoutId)
  }, [onDismiss, timeoutMs])

  function handleUndo() {
    onDismiss()
    onUndo?.()
  }

  return (
    <Animated.View
      entering={FadeIn.duration(DURATION_MS.short)}
      style={[styles.toast, getFloatingShadow(colors), position, { backgroundColor }]}
    >
      {isError && <Icon name="alert-circle" color="background" />}
      <Text role="alert" variant="footnoteMedium" color="background" style={styles.message}>
        {message}
      </Text>
      {onUndo && (
        <TextButton label="Undo" variant="footnoteBold" color="accentMuted" onPress={handleUndo} />
      )}
      <IconButton
        icon="close"
        label="Dismiss message"
        variant="plain"
        color="background"
        onPress={onDismiss}
      />
    </Animated.View>
  )
}

const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    left: SPACING.lg,
    right: SPACING.lg,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    padding: SPACING.xs,
    paddingLeft: SPACING.lg,
    borderRadius: RADII.button,
  },
  message: { flex: 1, paddingVertical: SPACING.sm },
})
