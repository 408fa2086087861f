import { useState } from 'react'
import { useController, useWatch } from 'react-hook-form'
import { formatPercent } from '../format/numbers'
import type { Category } from '../model/category'
import { Chip } from '../ui/Chip'
import { FieldError, FieldLabel } from '../ui/FieldText'
import { FormTextField } from '../ui/FormFields'
import { Notice } from '../ui/Notice'
import { Column, Row } from '../ui/Stack'
import { getLastPossibleText, scoreFormSchema, type ScoreFormApi } from './scoreFormValues'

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

  const score = scoreFormSchema.safeParse(useWatch({ control })).data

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
      {score && score.earned > score.possible && (
        <Notice
          tone="warning"
          message={`That’s ${formatPercent((score.earned / score.possible) * 100)}, which counts as extra credit.`}
        />
      )}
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
