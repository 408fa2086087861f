import { useState } from 'react'
import { useController } from 'react-hook-form'
import type { Category } from '../model/category'
import { Chip } from '../ui/Chip'
import { FieldError, FieldLabel } from '../ui/FieldText'
import { FormTextField } from '../ui/FormFields'
import { Column, Row } from '../ui/Stack'
import { getLastPossibleText, type ScoreFormApi } from './scoreFormValues'

interface Props {
  form: ScoreFormApi
  categories: Category[]
  /** A new score takes `possible` from the picked category until the student types one. */
  isNewScore: boolean
  autoFocus?: boolean
}

/** The points and category fields, shared by the score form and by Try a score. */
export function ScorePointFields({
  form: { control, setValue },
  categories,
  isNewScore,
  autoFocus,
}: Props) {
  const [isPossiblePrefilled, setIsPossiblePrefilled] = useState(isNewScore)
  const { field, fieldState } = useController({ control, name: 'categoryId' })

  function selectCategory(categoryId: string) {
    field.onChange(categoryId)
    if (isPossiblePrefilled) setValue('possible', getLastPossibleText(categories, categoryId))
  }

  return (
    <>
      <Row gap="md" align="flex-start">
        <Column fill>
          <FormTextField
            control={control}
            name="earned"
            label="Score"
            variant="subheading"
            isNumeric
            autoFocus={autoFocus}
          />
        </Column>
        <Column fill>
          <FormTextField
            control={control}
            name="possible"
            label="Out of"
            variant="subheading"
            isNumeric
            onChangeText={() => setIsPossiblePrefilled(false)}
          />
        </Column>
      </Row>
      {categories.length > 1 && (
        <Column>
          <FieldLabel>Category</FieldLabel>
          <Row wrap gap="sm">
            {categories.map(({ id, name }) => (
              <Chip
                key={id}
                role="radio"
                label={name}
                isSelected={id === field.value}
                onPress={() => selectCategory(id)}
              />
            ))}
          </Row>
          <FieldError message={fieldState.error?.message} />
        </Column>
      )}
    </>
  )
}
