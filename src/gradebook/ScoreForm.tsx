import { zodResolver } from '@hookform/resolvers/zod'
import { useForm } from 'react-hook-form'
import type { Category } from '../model/category'
import { ListCard } from '../ui/Card'
import { FormButtons } from '../ui/FormButtons'
import { FormTextField, FormToggleRow } from '../ui/FormFields'
import { useDiscardGuard } from '../ui/sheet/Sheet'
import { scoreFormSchema, type ScoreFormInput, type ScoreFormOutput } from './scoreFormValues'
import { ScorePointFields } from './ScorePointFields'

interface Props {
  categories: Category[]
  defaultValues: ScoreFormInput
  onSubmit: (values: ScoreFormOutput) => void
  /** Absent for a new score. */
  onDelete?: () => void
}

export function ScoreForm({ categories, defaultValues, onSubmit, onDelete }: Props) {
  const form = useForm({ defaultValues, resolver: zodResolver(scoreFormSchema) })
  const isNewScore = !onDelete
  useDiscardGuard(form.formState.isDirty)

  return (
    <>
      <ScorePointFields
        form={form}
        categories={categories}
        isNewScore={isNewScore}
        autoFocus={isNewScore}
      />
      <FormTextField control={form.control} name="name" label="Name (optional)" />
      {!isNewScore && (
        <ListCard>
          <FormToggleRow
            control={form.control}
            name="excluded"
            label="Dropped or excused"
            subtitle="Stays listed, but doesn’t count"
          />
        </ListCard>
      )}
      <FormButtons onSave={form.handleSubmit(onSubmit)} onDelete={onDelete} />
    </>
  )
}
