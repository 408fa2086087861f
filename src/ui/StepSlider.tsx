import Slider from '@react-native-community/slider'
import { StyleSheet } from 'react-native'
import { MIN_TOUCH_SIZE } from '../theme/layout'
import { useTheme } from '../theme/ThemeProvider'
import { playSelectionHaptic } from './haptics'
import { Column, Row } from './Stack'
import { Text } from './Text'

const THUMB_SIZE = 24

interface Props<Stop> {
  label: string
  spokenLabel: string
  stops: readonly Stop[]
  value: Stop
  formatStop: (stop: Stop) => string
  onChange: (stop: Stop) => void
}

export function StepSlider<Stop>({
  label,
  spokenLabel,
  stops,
  value,
  formatStop,
  onChange,
}: Props<Stop>) {
  const { colors } = useTheme()
  const stopIndex = Math.max(stops.indexOf(value), 0)

  function selectStop(index: number) {
    const stop = stops[Math.round(index)]
    if (stop === undefined || stop === value) return
    playSelectionHaptic()
    onChange(stop)
  }

  return (
    // One accessible element, so that a screen reader speaks the stop's name and not its index.
    <Column
      fill
      accessible
      // iOS gives role="slider" no trait, so VoiceOver could not adjust it.
      accessibilityRole="adjustable"
      aria-label={spokenLabel}
      aria-valuetext={formatStop(value)}
      accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
      onAccessibilityAction={({ nativeEvent }) =>
        selectStop(stopIndex + (nativeEvent.actionName === 'increment' ? 1 : -1))
      }
    >
      <Row justify="space-between">
        <Text variant="footnote" color="textMuted" isCompact>
          {label}
        </Text>
        <Text variant="footnoteBold" isCompact>
          {formatStop(value)}
        </Text>
      </Row>
      <Column aria-hidden>
        <Slider
          step={1}
          maximumValue={stops.length - 1}
          value={stopIndex}
          onValueChange={selectStop}
          tapToSeek
          minimumTrackTintColor={colors.accent}
          maximumTrackTintColor={colors.border}
          thumbTintColor={colors.accent}
          thumbSize={THUMB_SIZE}
          style={styles.slider}
        />
      </Column>
    </Column>
  )
}

const styles = StyleSheet.create({
  slider: { height: MIN_TOUCH_SIZE },
})
