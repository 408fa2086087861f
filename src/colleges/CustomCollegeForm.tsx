import { zodResolver } from '@hookform/resolvers/zod'
import { useForm } from 'react-hook-form'
import { z } from 'zod'
import { createDecimalField } from '../format/decimalField'
import { customCollegeSchema, type College, type CustomCollege } from '../model/college'
import { normalizeName } from '../model/fields'
import { FormButtons } from '../ui/FormButtons'
import { FormTextField } from '../ui/FormFields'
import { useDiscardGuard } from '../ui/sheet/Sheet'
import { Column, Row } from '../ui/Stack'
import { findCollegeByName } from './collegeLookup'
import { normalizeState } from './usStates'

export type CustomCollegeFields = Omit<CustomCollege, 'id'>

function createFormSchema(otherColleges: College[]) {
  const { name, state, avgAdmittedGpa } = customCollegeSchema.shape
  return z.object({
    name: name.superRefine((text, context) => {
      const duplicate = findCollegeByName(text, otherColleges)
      if (!duplicate) return
      const message = otherColleges.includes(duplicate)
        ? `${duplicate.name} is already on your list.`
        : `${duplicate.name} is already in Capward. Search for it to add it.`
      context.addIssue({ code: 'custom', message })
    }),
    state: z.string().overwrite(normalizeName).overwrite(normalizeState).pipe(state),
    avgAdmittedGpa: createDecimalField(avgAdmittedGpa),
  })
}

interface Props {
  initialFields: Partial<CustomCollegeFields>
  /** The dream list without the edited college. */
  otherColleges: College[]
  onSubmit: (fields: CustomCollegeFields) => void
}

export function CustomCollegeForm({
  initialFields: { name = '', state = '', avgAdmittedGpa },
  otherColleges,
  onSubmit,
}: Props) {
  const { control, formState, handleSubmit } = useForm({
    defaultValues: { name, state, avgAdmittedGpa: avgAdmittedGpa?.toString() ?? '' },
    resolver: zodResolver(createFormSchema(otherColleges)),
  })
  useDiscardGuard(formState.isDirty)

  return (
    <>
      <FormTextField control={control} name="name" label="School name" autoCapitalize="words" />
      <Row gap="md" align="flex-start">
        <Column fill>
          <FormTextField
            control={control}
            name="avgAdmittedGpa"
            label="Average GPA"
            placeholder="0 to 5"
            isNumeric
          />
        </Column>
        <Column fill>
          <FormTextField
            control={control}
            name="state"
            label="State"
            placeholder="Optional"
            autoCapitalize="words"
          />
        </Column>
      </Row>
      <FormButtons onSave={handleSubmit(onSubmit)} />
    </>
  )
}
