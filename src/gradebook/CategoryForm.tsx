import { zodResolver } from '@hookform/resolvers/zod'
import { useState } from 'react'
import { useFieldArray, useForm, useWatch } from 'react-hook-form'
import { parseDecimal } from '../format/parseDecimal'
import { formatCount } from '../format/text'
import type { Category } from '../model/category'
import { MAX_CATEGORIES_PER_COURSE } from '../model/limits'
import { Button } from '../ui/Button'
import { Footnote } from '../ui/Footnote'
import { Notice } from '../ui/Notice'
import { useDiscardGuard } from '../ui/sheet/Sheet'
import { Column, Row } from '../ui/Stack'
import { TextButton } from '../ui/TextButton'
import { CategoryColumnHeadings, CategoryFields } from './CategoryFields'
import {
  categoryFormSchema,
  createBlankCategoryInput,
  createCategoryInputs,
} from './categoryFormValues'
import type { CategoryDetails } from './categoryUpdates'
import { getWeightTotalError } from './categoryWeights'
import { countScores } from './courseGrade'

const FINAL_NAME_PATTERN = /^\s*finals?( exams?| test)?\s*$/i

interface Props {
  categories: Category[]
  onSubmit: (categories: CategoryDetails[]) => void
}

export function CategoryForm({ categories, onSubmit }: Props) {
  const [defaultValues] = useState(() => ({ categories: createCategoryInputs(categories) }))
  const { control, formState, handleSubmit, setValue } = useForm({
    defaultValues,
    resolver: zodResolver(categoryFormSchema),
  })
  const { fields, append, remove } = useFieldArray({ control, name: 'categories' })
  const [isFinalSuggested, setIsFinalSuggested] = useState(false)
  const inputs = useWatch({ control, name: 'categories' })
  useDiscardGuard(formState.isDirty)

  const weights = inputs.map((input) => ({ weightPct: parseDecimal(input.weightPct) ?? 0 }))
  const hasWeights = inputs.some((input) => input.weightPct.trim() !== '')
  const weightError = hasWeights ? getWeightTotalError(weights) : null
  const deletedScoreCount = countScores({
    categories: categories.filter(({ id }) => !inputs.some((input) => input.id === id)),
  })

  function setFinalIndex(finalIndex: number | null, isSuggestion = false) {
    setIsFinalSuggested(isSuggestion)
    inputs.forEach((_input, index) =>
      setValue(`categories.${index}.isFinal`, index === finalIndex, { shouldDirty: true }),
    )
  }

  /** "Final" ticks the category, and typing on to "Final project" withdraws the tick. */
  function suggestFinal(index: number, name: string) {
    const finalIndex = inputs.findIndex(({ isFinal }) => isFinal)
    const isFinalName = FINAL_NAME_PATTERN.test(name)
    if (isFinalName && finalIndex === -1) setFinalIndex(index, true)
    if (!isFinalName && finalIndex === index && isFinalSuggested) setFinalIndex(null)
  }

  return (
    <>
      <Column gap="sm">
        <CategoryColumnHeadings />
        {fields.map((field, index) => {
          const isFinal = inputs[index]?.isFinal ?? false
          return (
            <CategoryFields
              key={field.id}
              control={control}
              index={index}
              isFinal={isFinal}
              onChangeName={(name) => suggestFinal(index, name)}
              onToggleFinal={() => setFinalIndex(isFinal ? null : index)}
              onRemove={() => remove(index)}
            />
          )
        })}
        {fields.length < MAX_CATEGORIES_PER_COURSE ? (
          <Row>
            <TextButton
              icon="add"
              label="Add category"
              onPress={() => append(createBlankCategoryInput())}
            />
          </Row>
        ) : (
          <Footnote>A class can have up to {MAX_CATEGORIES_PER_COURSE} categories.</Footnote>
        )}
      </Column>
      {deletedScoreCount > 0 && (
        <Notice
          tone="warning"
          message={`Saving also deletes ${formatCount(deletedScoreCount, 'score')}.`}
        />
      )}
      {hasWeights && (
        <Notice
          isAlert
          tone={weightError ? 'danger' : 'accent'}
          message={weightError ?? 'Weights add up to 100%.'}
        />
      )}
      <Button
        label={weightError ? 'Save anyway' : 'Save'}
        onPress={handleSubmit((values) => onSubmit(values.categories))}
      />
    </>
  )
}
