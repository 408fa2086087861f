import { StyleSheet } from 'react-native'
import { TONES } from '../theme/colors'
import { MIN_TOUCH_SIZE, RADII, SPACING } from '../theme/layout'
import { useTheme } from '../theme/ThemeProvider'
import { Icon, type IconGlyph } from './Icon'
import type { LabeledAction } from './labeledAction'
import { Column, Row } from './Stack'
import { Text } from './Text'
import { Touchable } from './Touchable'
import { useAnnouncement } from './useAnnouncement'

const DEFAULT_ICONS = {
  accent: 'checkmark-circle',
  neutral: 'information-circle',
  warning: 'alert-circle',
  danger: 'alert-circle',
} as const

export interface NoticeProps {
  tone: keyof typeof DEFAULT_ICONS
  message: string
  /** A bold sentence in front of `message`. */
  title?: string
  icon?: IconGlyph
  action?: LabeledAction
  /** Set it when the notice is the result of a tap, so that a screen reader speaks it. */
  isAlert?: boolean
}

export function Notice({
  tone,
  message,
  title,
  icon = DEFAULT_ICONS[tone],
  action,
  isAlert,
}: NoticeProps) {
  const { colors } = useTheme()
  const { foreground, background } = TONES[tone]
  useAnnouncement(isAlert ? [title, message].join(' ') : undefined)
  return (
    <Row
      gap="sm"
      align="flex-start"
      style={[styles.notice, { backgroundColor: colors[background] }]}
    >
      <Icon name={icon} color={foreground} />
      <Column fill>
        <Text role={isAlert ? 'alert' : undefined} variant="footnote" color={foreground}>
          {title && (
            <Text variant="footnoteBold" color={foreground}>
              {title}{' '}
            </Text>
          )}
          {message}
        </Text>
        {action && (
          <Touchable
            aria-label={action.label}
            onPress={() => action.onPress()}
            style={styles.action}
          >
            <Text variant="footnoteBold" color={foreground} style={styles.actionLabel}>
              {action.label}
            </Text>
          </Touchable>
        )}
      </Column>
    </Row>
  )
}

const styles = StyleSheet.create({
  notice: { padding: SPACING.md, borderRadius: RADII.input },
  action: {
    minHeight: MIN_TOUCH_SIZE,
    marginVertical: -10,
    paddingVertical: SPACING.md,
    justifyContent: 'center',
  },
  actionLabel: { textDecorationLine: 'underline' },
})
