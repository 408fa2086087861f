import { useState } from 'react'
import { StyleSheet } from 'react-native'
import { formatGpa, NO_VALUE } from '../format/numbers'
import { MIN_TOUCH_SIZE, SPACING } from '../theme/layout'
import { FieldError } from '../ui/FieldText'
import { playSelectionHaptic } from '../ui/haptics'
import { IconButton } from '../ui/IconButton'
import { Column, Row } from '../ui/Stack'
import { Text } from '../ui/Text'
import { TextButton } from '../ui/TextButton'
import { TextField } from '../ui/TextField'
import { createGoalField, stepGoal } from './goalInput'

interface Props {
  targetGpa: number | null
  /** The steps start from here while no goal is set. */
  initialGpa: number
  maxGoal: number
  onChange: (targetGpa: number | null) => void
}

export function GoalStepper({ targetGpa, initialGpa, maxGoal, onChange }: Props) {
  // Null while the field shows the stored goal.
  const [edit, setEdit] = useState<{ text: string; initialGoal: number | null } | null>(null)
  const goalField = createGoalField(maxGoal)
  const error = edit ? goalField.safeParse(edit.text).error?.issues[0]?.message : undefined

  // Saves on each change, because a tap on another control does not blur the field on a phone.
  function changeText(text: string) {
    const initialGoal = edit ? edit.initialGoal : targetGpa
    const result = goalField.safeParse(text)
    setEdit({ text, initialGoal })
    onChange(result.success ? result.data : initialGoal)
  }

  function submitGoal(goal: number | null) {
    setEdit(null)
    onChange(goal)
  }

  function submitStep(direction: 1 | -1) {
    playSelectionHaptic()
    submitGoal(stepGoal(targetGpa ?? initialGpa, direction, maxGoal))
  }

  return (
    <Column>
      <Row wrap justify="space-between" style={styles.header}>
        <Text variant="footnoteMedium" color="textMuted">
          Goal GPA
        </Text>
        {targetGpa === null ? (
          <TextButton label="Set a goal" onPress={() => submitStep(1)} />
        ) : (
          <TextButton label="Clear goal" onPress={() => submitGoal(null)} />
        )}
      </Row>
      <Row gap="sm">
        <IconButton icon="remove" label="Lower the goal" onPress={() => submitStep(-1)} />
        <Column fill>
          <TextField
            label="Goal GPA"
            variant="display"
            isLabelHidden
            isNumeric
            isFigure
            placeholder={NO_VALUE}
            isInvalid={error !== undefined}
            value={edit?.text ?? (targetGpa === null ? '' : formatGpa(targetGpa))}
            onChangeText={changeText}
            onBlur={() => {
              if (!error) setEdit(null)
            }}
          />
        </Column>
        <IconButton icon="add" label="Raise the goal" onPress={() => submitStep(1)} />
      </Row>
      <Column align="center">
        <FieldError message={error} />
      </Column>
    </Column>
  )
}

const styles = StyleSheet.create({
  header: { minHeight: MIN_TOUCH_SIZE, marginTop: -SPACING.sm, marginBottom: -SPACING.xs },
})
