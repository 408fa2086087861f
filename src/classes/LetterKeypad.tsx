import { memo } from 'react'
import { StyleSheet } from 'react-native'
import { getFinalGrade, getTargetGrade } from '../gradebook/courseGrade'
import type { RuleSet } from '../model/ruleSet'
import { formatLetter, formatSpokenLetter } from '../rules/letterLabels'
import type { TermCourse } from '../terms/termQueries'
import { RADII, SPACING } from '../theme/layout'
import { useTheme } from '../theme/ThemeProvider'
import { Icon } from '../ui/Icon'
import { Column, Row } from '../ui/Stack'
import { Text } from '../ui/Text'
import { Touchable } from '../ui/Touchable'
import { useStableCallback } from '../ui/useStableCallback'
import { listKeypadRows, type KeypadKey } from './keypadLayout'

const KEY_HEIGHT = 48

function getSpokenKeyLabel(key: KeypadKey): string {
  if (key === 'percent') return 'Enter a percent'
  return key === 'clear' ? 'Clear grade' : formatSpokenLetter(key)
}

interface Props {
  termCourse: TermCourse
  ruleSet: RuleSet
  onPressKey: (key: KeypadKey) => void
}

export function LetterKeypad({ termCourse, ruleSet, onPressKey }: Props) {
  const { term, course } = termCourse
  const handlePressKey = useStableCallback(onPressKey)
  const grade =
    term.status === 'planned' ? getTargetGrade(course, ruleSet) : getFinalGrade(course, ruleSet)
  // The height follows the rules, not the course, so the sheet does not resize for pass/fail.
  const height = (ruleSet.plusMinus ? 3 : 2) * (KEY_HEIGHT + SPACING.sm) - SPACING.sm

  return (
    <Column gap="sm" style={{ height }}>
      {listKeypadRows(termCourse, ruleSet).map((keys, rowIndex) => (
        <Row key={rowIndex} fill gap="sm" align="stretch">
          {keys.map(({ key, isEnabled }) => (
            <KeyButton
              key={key}
              keypadKey={key}
              isEnabled={isEnabled}
              isSelected={key === grade?.letter}
              onPress={handlePressKey}
            />
          ))}
        </Row>
      ))}
    </Column>
  )
}

interface KeyButtonProps {
  keypadKey: KeypadKey
  isEnabled: boolean
  isSelected: boolean
  onPress: (key: KeypadKey) => void
}

const KeyButton = memo(function KeyButton({
  keypadKey,
  isEnabled,
  isSelected,
  onPress,
}: KeyButtonProps) {
  const { colors } = useTheme()
  return (
    <Touchable
      aria-label={getSpokenKeyLabel(keypadKey)}
      aria-selected={isSelected}
      disabled={!isEnabled}
      onPress={() => onPress(keypadKey)}
      style={[styles.key, { backgroundColor: isSelected ? colors.accent : colors.surfaceMuted }]}
    >
      {keypadKey === 'clear' ? (
        <Icon name="backspace-outline" size={22} />
      ) : (
        <Text variant="title" color={isSelected ? 'onAccent' : 'text'} isCompact>
          {keypadKey === 'percent' ? '%' : formatLetter(keypadKey)}
        </Text>
      )}
    </Touchable>
  )
})

const styles = StyleSheet.create({
  key: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: RADII.cell },
})
