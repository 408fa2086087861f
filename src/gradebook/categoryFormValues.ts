import type { UseFormReturn } from 'react-hook-form'
import { v4 as createId } from 'uuid'
import { z } from 'zod'
import { createDecimalField } from '../format/decimalField'
import { categorySchema, type Category } from '../model/category'

const categoryFieldsSchema = categorySchema
  .omit({ scores: true })
  .extend({ weightPct: createDecimalField(categorySchema.shape.weightPct) })

export const categoryFormSchema = z.object({ categories: z.array(categoryFieldsSchema) })

type CategoryInput = z.input<typeof categoryFieldsSchema>
export type CategoryFormApi = UseFormReturn<
  z.input<typeof categoryFormSchema>,
  unknown,
  z.output<typeof categoryFormSchema>
>

export function createBlankCategoryInput(): CategoryInput {
  return { id: createId(), name: '', weightPct: '', isFinal: false }
}

export function createCategoryInputs(categories: Category[]): CategoryInput[] {
  if (categories.length === 0) return [createBlankCategoryInput()]
  return categories.map(({ id, name, weightPct, isFinal }) => ({
    id,
    name,
    weightPct: String(weightPct),
    isFinal,
  }))
}
