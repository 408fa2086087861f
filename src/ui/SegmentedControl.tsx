import { StyleSheet, View } from 'react-native'
import { MIN_TOUCH_SIZE, RADII, SPACING } from '../theme/layout'
import { useTheme } from '../theme/ThemeProvider'
import { Icon, type IconGlyph } from './Icon'
import { Text } from './Text'
import { Touchable } from './Touchable'
import { useIsNarrow } from './useIsNarrow'

const TRACK_PADDING = 3
const MAX_COLUMN_COUNT = 6

export interface SegmentOption<Value> {
  value: Value
  label: string
  spokenLabel?: string
  icon?: IconGlyph
}

interface Props<Value> {
  label: string
  options: readonly SegmentOption<Value>[]
  value: Value
  onChange: (value: Value) => void
}

export function SegmentedControl<Value>({ label, options, value, onChange }: Props<Value>) {
  const { colors } = useTheme()
  const textVariant = useIsNarrow() ? 'caption' : 'footnoteMedium'
  const rowCount = Math.ceil(options.length / MAX_COLUMN_COUNT)
  // Rounded down, so that layout rounding never wraps the last segment of a row.
  const flexBasis = `${Math.floor(99 / Math.ceil(options.length / rowCount))}%` as const
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, { backgroundColor: colors.surfaceMuted }]}
    >
      {options.map((option) => {
        const isSelected = option.value === value
        const foreground = isSelected ? 'onAccent' : 'textMuted'
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-label={option.spokenLabel ?? option.label}
            aria-checked={isSelected}
            onPress={() => {
              if (!isSelected) onChange(option.value)
            }}
            style={[styles.segment, { flexBasis }]}
          >
            <View style={[styles.thumb, isSelected && { backgroundColor: colors.accent }]}>
              {option.icon && <Icon name={option.icon} size={12} color={foreground} />}
              <Text
                variant={textVariant}
                color={foreground}
                numberOfLines={1}
                adjustsFontSizeToFit
                isCompact
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        )
      })}
    </View>
  )
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', flexWrap: 'wrap', borderRadius: RADII.input },
  segment: { flexGrow: 1, minHeight: MIN_TOUCH_SIZE, padding: TRACK_PADDING },
  thumb: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    borderRadius: RADII.input - TRACK_PADDING,
  },
})
