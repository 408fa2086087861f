import { StyleSheet, View } from 'react-native'
import { TONES } from '../theme/colors'
import { MIN_TOUCH_SIZE, RADII, SPACING } from '../theme/layout'
import { useTheme } from '../theme/ThemeProvider'
import { Icon, type IconGlyph } from './Icon'
import { Text } from './Text'
import { Touchable } from './Touchable'

interface Props {
  role: 'radio' | 'checkbox'
  label: string
  spokenLabel?: string
  isSelected: boolean
  onPress: () => void
  icon?: IconGlyph
  disabled?: boolean
}

export function Chip({
  role,
  label,
  spokenLabel = label,
  isSelected,
  onPress,
  icon,
  disabled,
}: Props) {
  const { colors } = useTheme()
  const { foreground, background } = TONES[isSelected ? 'primary' : 'neutral']
  return (
    <Touchable
      role={role}
      aria-label={spokenLabel}
      aria-checked={isSelected}
      disabled={disabled}
      onPress={onPress}
      style={styles.touchTarget}
    >
      <View style={[styles.chip, { backgroundColor: colors[background] }]}>
        {icon && <Icon name={icon} size={14} color={foreground} />}
        <Text variant="footnoteMedium" color={foreground} numberOfLines={1} style={styles.label}>
          {label}
        </Text>
      </View>
    </Touchable>
  )
}

const styles = StyleSheet.create({
  touchTarget: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    maxWidth: 250,
    justifyContent: 'center',
  },
  label: { flexShrink: 1 },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.md,
    paddingVertical: 7,
    borderRadius: RADII.full,
  },
})
