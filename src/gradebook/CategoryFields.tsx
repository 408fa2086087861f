import { useFormState } from 'react-hook-form'
import { StyleSheet, View } from 'react-native'
import { MIN_TOUCH_SIZE, SPACING } from '../theme/layout'
import { FieldError } from '../ui/FieldText'
import { FormTextField } from '../ui/FormFields'
import { IconButton } from '../ui/IconButton'
import { SelectionMark } from '../ui/SelectionMark'
import { Column, Row } from '../ui/Stack'
import { Text } from '../ui/Text'
import { Touchable } from '../ui/Touchable'
import type { CategoryFormApi } from './categoryFormValues'

export function CategoryColumnHeadings() {
  const headingProps = { variant: 'caption', color: 'textMuted', isCompact: true } as const
  return (
    <Row aria-hidden style={styles.headings}>
      <Text {...headingProps} style={styles.name}>
        Category
      </Text>
      <Text {...headingProps} style={styles.weight}>
        Weight %
      </Text>
      <Text {...headingProps} align="center" style={styles.finalHeading}>
        Final
      </Text>
    </Row>
  )
}

interface Props {
  control: CategoryFormApi['control']
  index: number
  isFinal: boolean
  onChangeName: (name: string) => void
  onToggleFinal: () => void
  onRemove: () => void
}

export function CategoryFields({
  control,
  index,
  isFinal,
  onChangeName,
  onToggleFinal,
  onRemove,
}: Props) {
  const errors = useFormState({ control }).errors.categories?.[index]
  const label = `Category ${index + 1}`
  const fieldProps = { control, isLabelHidden: true, isErrorHidden: true }
  return (
    <Column gap="xs">
      <Row style={styles.row}>
        <View style={styles.name}>
          <FormTextField
            name={`categories.${index}.name`}
            label={`${label} name`}
            placeholder="Name"
            onChangeText={onChangeName}
            {...fieldProps}
          />
        </View>
        <View style={styles.weight}>
          <FormTextField
            name={`categories.${index}.weightPct`}
            label={`${label} weight`}
            isNumeric
            {...fieldProps}
          />
        </View>
        <Touchable
          role="checkbox"
          aria-label={`${label} is the final exam`}
          aria-checked={isFinal}
          onPress={onToggleFinal}
          style={styles.finalCheckbox}
        >
          <SelectionMark isSelected={isFinal} />
        </Touchable>
        <IconButton
          icon="trash-outline"
          label={`Delete ${label.toLowerCase()}`}
          variant="plain"
          color="textMuted"
          onPress={onRemove}
        />
      </Row>
      <FieldError message={errors?.name?.message ?? errors?.weightPct?.message} />
    </Column>
  )
}

const styles = StyleSheet.create({
  row: { marginRight: -SPACING.sm },
  headings: { marginRight: MIN_TOUCH_SIZE - SPACING.sm },
  name: { flex: 1 },
  weight: { width: 76, marginLeft: SPACING.sm },
  finalHeading: { width: MIN_TOUCH_SIZE },
  finalCheckbox: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
})
