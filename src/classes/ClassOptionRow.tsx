import { memo } from 'react'
import { StyleSheet } from 'react-native'
import { joinSpokenParts } from '../format/text'
import { SPACING } from '../theme/layout'
import { SelectionMark } from '../ui/SelectionMark'
import { Tag } from '../ui/Tag'
import { Text } from '../ui/Text'
import { Touchable } from '../ui/Touchable'
import type { ClassOption } from './catalog'
import { LevelTag } from './LevelTag'

interface Props {
  option: ClassOption
  isSelected: boolean
  /** The year already has this class. It stays selectable, for a retake. */
  isAdded: boolean
  onToggle: (option: ClassOption) => void
}

export const ClassOptionRow = memo(function ClassOptionRow({
  option,
  isSelected,
  isAdded,
  onToggle,
}: Props) {
  return (
    <Touchable
      role="checkbox"
      aria-label={joinSpokenParts(
        option.label,
        option.passFail && 'pass/fail',
        isAdded && 'already added',
      )}
      aria-checked={isSelected}
      onPress={() => onToggle(option)}
      style={styles.row}
    >
      <SelectionMark isSelected={isSelected} />
      <Text variant="bodyMedium" color={isAdded ? 'textMuted' : 'text'} style={styles.label}>
        {option.label}
      </Text>
      {option.passFail && <Tag label="Pass/fail" tone="neutral" />}
      {isAdded ? <Tag label="Added" tone="neutral" /> : <LevelTag level={option.level} />}
    </Touchable>
  )
})

const styles = StyleSheet.create({
  row: {
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.sm,
  },
  label: { flex: 1 },
})
