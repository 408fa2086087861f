import { joinSpokenParts } from '../format/text'
import { SCHOOL_YEARS, type SchoolYear, type Term } from '../model/term'
import { SegmentedControl, type SegmentOption } from '../ui/SegmentedControl'
import { formatGradeLevel } from './termLabels'
import { hasUnlockedTerm, listYearTerms } from './termQueries'

interface Props {
  terms: Term[]
  value: SchoolYear
  onChange: (year: SchoolYear) => void
}

export function YearControl({ terms, value, onChange }: Props) {
  const options = SCHOOL_YEARS.map((year): SegmentOption<SchoolYear> => {
    const isLocked = !hasUnlockedTerm(listYearTerms(terms, year))
    return {
      value: year,
      label: `${year}th`,
      spokenLabel: joinSpokenParts(formatGradeLevel(year), isLocked && 'locked'),
      icon: isLocked ? 'lock-closed' : undefined,
    }
  })
  return (
    <SegmentedControl label="School year" options={options} value={value} onChange={onChange} />
  )
}
