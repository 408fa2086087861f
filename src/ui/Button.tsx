import { ActivityIndicator, StyleSheet } from 'react-native'
import { TONES, type Tone } from '../theme/colors'
import { RADII, SPACING } from '../theme/layout'
import { useTheme } from '../theme/ThemeProvider'
import { Icon, type IconGlyph } from './Icon'
import { Text } from './Text'
import { Touchable } from './Touchable'
import { useIsNarrow } from './useIsNarrow'
import { useSingleFlight } from './useSingleFlight'

interface Props {
  label: string
  /** If it returns a promise, presses are ignored until that settles. */
  onPress: () => unknown
  tone?: Tone
  icon?: IconGlyph
  disabled?: boolean
  /** Shows a spinner and ignores presses. */
  isLoading?: boolean
  /** Shares the width of a `Row` with its siblings. */
  fill?: boolean
}

export function Button({
  label,
  onPress,
  tone = 'primary',
  icon,
  disabled,
  isLoading,
  fill,
}: Props) {
  const { colors } = useTheme()
  const { foreground, background } = TONES[tone]
  const isNarrow = useIsNarrow()
  const handlePress = useSingleFlight(onPress)
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={disabled}
      onPress={isLoading ? undefined : () => handlePress()}
      style={[styles.button, fill && styles.fill, { backgroundColor: colors[background] }]}
    >
      {isLoading && <ActivityIndicator color={colors[foreground]} />}
      {icon && !isLoading && !(fill && isNarrow) && <Icon name={icon} color={foreground} />}
      <Text variant="title" color={foreground} align="center" isCompact={fill} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  )
}

const styles = StyleSheet.create({
  button: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    padding: SPACING.sm,
    borderRadius: RADII.button,
  },
  fill: { flex: 1, alignSelf: 'stretch' },
  label: { flexShrink: 1 },
})
