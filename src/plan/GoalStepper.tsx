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
  const [typedText, setTypedText] = useState<string | null>(null)
  const typedGoal = typedText === null ? undefined : createGoalField(maxGoal).safeParse(typedText)

  function submitGoal(goal: number | null) {
    setTypedText(null)
    onChange(goal)
  }

  function submitStep(direction: 1 | -1) {
    playSelectionHaptic()
    submitGoal(stepGoal(typedGoal?.data ?? targetGpa ?? initialGpa, direction, maxGoal))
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
            isInvalid={typedGoal?.success === false}
            value={typedText ?? (targetGpa === null ? '' : formatGpa(targetGpa))}
            onChangeText={setTypedText}
            onBlur={() => {
              if (typedGoal?.success) submitGoal(typedGoal.data)
            }}
          />
        </Column>
        <IconButton icon="add" label="Raise the goal" onPress={() => submitStep(1)} />
      </Row>
      <Column align="center">
        <FieldError message={typedGoal?.error?.issues[0]?.message} />
      </Column>
    </Column>
  )
}

const styles = StyleSheet.create({
  header: { minHeight: MIN_TOUCH_SIZE, marginTop: -SPACING.sm, marginBottom: -SPACING.xs },
})
