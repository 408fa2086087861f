import type { SchoolYear } from '../model/term'
import { formatGradeLevel } from '../terms/termLabels'
import { isUsualForYear, searchCatalog, type CatalogEntry, type ClassOption } from './catalog'
import type { Subject } from './catalogCourses'

export interface PickerSection {
  key: 'results' | 'custom' | 'suggested' | 'usual' | 'other'
  title: string | null
  data: ClassOption[]
}

interface PickerFilter {
  year: SchoolYear
  query: string
  subject: Subject | null
  suggestions: CatalogEntry[]
  customOptions: ClassOption[]
}

/** Groups the catalog for the class picker. Each entry appears once, and no section is empty. */
export function listPickerSections({
  year,
  query,
  subject,
  suggestions,
  customOptions,
}: PickerFilter): PickerSection[] {
  const entries = searchCatalog(query, subject)
  const suggested = suggestions.filter((entry) => entries.includes(entry))
  const remaining = entries.filter((entry) => !suggestions.includes(entry))
  const usual = remaining.filter((entry) => isUsualForYear(entry, year))
  const other = remaining.filter((entry) => !isUsualForYear(entry, year))

  const sections: PickerSection[] = query.trim()
    ? [{ key: 'results', title: null, data: entries }]
    : [
        { key: 'custom', title: 'Your own', data: customOptions },
        { key: 'suggested', title: 'Next after your classes', data: suggested },
        { key: 'usual', title: `Usual in ${formatGradeLevel(year)}`, data: usual },
        { key: 'other', title: 'More classes', data: other },
      ]
  return sections.filter((section) => section.data.length > 0)
}
