import { zodResolver } from '@hookform/resolvers/zod'
import { useState } from 'react'
import { Controller, useForm } from 'react-hook-form'
import { formatList } from '../format/text'
import { LEVELS, type ClassDetails } from '../model/course'
import { toggleItem } from '../model/lists'
import type { Term } from '../model/term'
import { LEVEL_LABELS } from '../rules/ruleLabels'
import { getTermName } from '../terms/termLabels'
import { hasUnlockedTerm } from '../terms/termQueries'
import { ListCard } from '../ui/Card'
import { Chip } from '../ui/Chip'
import { FieldError, FieldLabel } from '../ui/FieldText'
import { FormButtons } from '../ui/FormButtons'
import { FormTextField, FormToggleRow } from '../ui/FormFields'
import { Notice } from '../ui/Notice'
import { SegmentedControl } from '../ui/SegmentedControl'
import { useDiscardGuard } from '../ui/sheet/Sheet'
import { Column, Row } from '../ui/Stack'
import { classFormSchema, createClassFormInput, type ClassFormOutput } from './classFormValues'
import type { ClassRow } from './classRows'
import { inferLevel } from './inferLevel'

const LEVEL_OPTIONS = LEVELS.map((level) => ({ value: level, label: LEVEL_LABELS[level] }))

interface Props {
  row: ClassRow
  initialDetails: ClassDetails
  /** The terms that the form can tick. */
  terms: Term[]
  onSubmit: (values: ClassFormOutput) => void
  onDelete: () => void
}

export function ClassForm({ row, initialDetails, terms, onSubmit, onDelete }: Props) {
  const [defaultValues] = useState(() => createClassFormInput(row, initialDetails))
  const [isLevelPicked, setIsLevelPicked] = useState(false)
  const { control, formState, handleSubmit, setValue } = useForm({
    defaultValues,
    resolver: zodResolver(classFormSchema),
  })
  useDiscardGuard(formState.isDirty)
  const lockedTerms = row.termCourses
    .map(({ term }) => term)
    .filter((term) => term.status === 'locked')
  const lockedTitle = `${formatList(lockedTerms.map(getTermName))} ${lockedTerms.length === 1 ? 'is' : 'are'} locked.`

  function suggestLevel(name: string) {
    if (isLevelPicked) return
    const level = inferLevel(name)
    setValue('level', level === inferLevel(defaultValues.name) ? defaultValues.level : level)
  }

  if (!hasUnlockedTerm(terms)) {
    return (
      <Notice
        tone="neutral"
        icon="lock-closed"
        title={lockedTitle}
        message="Unlock a term to edit this class."
      />
    )
  }

  return (
    <>
      {lockedTerms.length > 0 && (
        <Notice
          tone="neutral"
          icon="lock-closed"
          title={lockedTitle}
          message="Editing or deleting this class leaves locked terms as they are."
        />
      )}
      <FormTextField
        control={control}
        name="name"
        label="Class name"
        autoCapitalize="words"
        onChangeText={suggestLevel}
      />
      <Controller
        control={control}
        name="level"
        render={({ field }) => (
          <Column gap="xs">
            <FieldLabel>Level</FieldLabel>
            <SegmentedControl
              label="Level"
              options={LEVEL_OPTIONS}
              value={field.value}
              onChange={(level) => {
                setIsLevelPicked(true)
                field.onChange(level)
              }}
            />
          </Column>
        )}
      />
      <FormTextField control={control} name="credits" label="Credits per term" isNumeric />
      <Controller
        control={control}
        name="termIds"
        render={({ field, fieldState }) => (
          <Column>
            <FieldLabel>Terms</FieldLabel>
            <Row wrap gap="sm">
              {terms.map((term) => {
                const isSelected = field.value.includes(term.id)
                const unlockedIcon = isSelected ? 'checkmark' : 'add'
                return (
                  <Chip
                    key={term.id}
                    role="checkbox"
                    label={getTermName(term)}
                    icon={term.status === 'locked' ? 'lock-closed' : unlockedIcon}
                    isSelected={isSelected}
                    disabled={term.status === 'locked'}
                    onPress={() => field.onChange(toggleItem(field.value, term.id))}
                  />
                )
              })}
            </Row>
            <FieldError message={fieldState.error?.message} />
          </Column>
        )}
      />
      <ListCard>
        <FormToggleRow
          control={control}
          name="passFail"
          label="Pass/fail"
          subtitle="Never counts in your GPA"
        />
        <FormToggleRow
          control={control}
          name="excluded"
          label="Leave out of GPA"
          subtitle="For example, a class you retook"
        />
      </ListCard>
      <FormButtons
        onSave={handleSubmit(onSubmit)}
        onDelete={lockedTerms.length < row.termCourses.length ? onDelete : undefined}
      />
    </>
  )
}
