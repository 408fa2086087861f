import { StyleSheet } from 'react-native'
import type { ColorName } from '../theme/colors'
import { MIN_TOUCH_SIZE, SPACING } from '../theme/layout'
import type { TextVariant } from '../theme/typography'
import { Icon, type IconGlyph } from './Icon'
import { Text } from './Text'
import { Touchable } from './Touchable'

interface Props {
  label: string
  onPress: () => void
  /** Replaces `label` for screen readers when `label` is ambiguous out of context. */
  spokenLabel?: string
  variant?: TextVariant
  color?: ColorName
  icon?: IconGlyph
  hasChevron?: boolean
}

export function TextButton({
  label,
  onPress,
  spokenLabel = label,
  variant = 'footnoteMedium',
  color = 'accent',
  icon,
  hasChevron,
}: Props) {
  return (
    <Touchable aria-label={spokenLabel} onPress={() => onPress()} style={styles.button}>
      {icon && <Icon name={icon} size={18} color={color} />}
      <Text variant={variant} color={color} style={styles.label}>
        {label}
      </Text>
      {hasChevron && <Icon name="chevron-forward" size={16} color={color} />}
    </Touchable>
  )
}

const styles = StyleSheet.create({
  button: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    paddingVertical: 11,
  },
  label: { flexShrink: 1 },
})
