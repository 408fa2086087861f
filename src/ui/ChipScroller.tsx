import { StyleSheet } from 'react-native'
// This ScrollView cooperates with the pan gesture of an enclosing sheet on Android.
import { ScrollView } from 'react-native-gesture-handler'
import { SPACING } from '../theme/layout'
import { Chip } from './Chip'

interface Props<Value> {
  options: readonly { value: Value; label: string }[]
  value: Value
  onChange: (value: Value) => void
}

/** A single-choice row of chips that scrolls from edge to edge. */
export function ChipScroller<Value extends string | null>({
  options,
  value,
  onChange,
}: Props<Value>) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="always"
      style={styles.scroller}
      contentContainerStyle={styles.chips}
    >
      {options.map((option) => (
        <Chip
          key={option.value}
          role="radio"
          label={option.label}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </ScrollView>
  )
}

const styles = StyleSheet.create({
  scroller: {
    flexGrow: 0,
    flexShrink: 0,
    marginHorizontal: -SPACING.lg,
    marginVertical: -SPACING.xs,
  },
  chips: { gap: SPACING.sm, paddingHorizontal: SPACING.lg },
})
