import { z } from 'zod'

/** Each `catch` value is the default, used when the stored value is missing or invalid. */
export const preferencesSchema = z.object({
  theme: z.enum(['system', 'light', 'dark']).catch('system'),
  includeGpaWhenSharing: z.boolean().catch(false),
  studentName: z.string().catch(''),
})

export type Preferences = z.infer<typeof preferencesSchema>
export type ThemePreference = Preferences['theme']
