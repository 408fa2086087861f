import { StyleSheet } from 'react-native'
import { joinSpokenParts } from '../format/text'
import { RADII, SPACING } from '../theme/layout'
import { useTheme } from '../theme/ThemeProvider'
import { SelectionMark } from './SelectionMark'
import { Column } from './Stack'
import { Text } from './Text'
import { Touchable } from './Touchable'

interface Props {
  title: string
  subtitle: string
  /** An accented line under `subtitle`. */
  note?: string
  /** A figure at the trailing edge. It moves the selection mark to the leading edge. */
  valueText?: string
  isSelected: boolean
  onPress: () => void
}

export function OptionCard({ title, subtitle, note, valueText, isSelected, onPress }: Props) {
  const { colors } = useTheme()
  const borderColor = isSelected ? colors.accent : colors.border
  return (
    <Touchable
      role="radio"
      aria-label={joinSpokenParts(title, subtitle, note, valueText)}
      aria-checked={isSelected}
      onPress={onPress}
      style={[
        styles.card,
        isSelected && styles.selected,
        { backgroundColor: colors.surface, borderColor },
      ]}
    >
      {valueText && <SelectionMark isSelected={isSelected} />}
      <Column fill>
        <Text variant="bodyMedium">{title}</Text>
        <Text variant="footnote" color="textMuted">
          {subtitle}
        </Text>
        {note ? (
          <Text variant="footnoteMedium" color="accent">
            {note}
          </Text>
        ) : null}
      </Column>
      {valueText ? (
        <Text variant="title" isCompact>
          {valueText}
        </Text>
      ) : (
        <SelectionMark isSelected={isSelected} />
      )}
    </Touchable>
  )
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.lg,
    borderWidth: 1,
    borderRadius: RADII.card,
  },
  // The padding shrinks by the added border width, so the content does not move.
  selected: { padding: SPACING.lg - 1, borderWidth: 2 },
})
