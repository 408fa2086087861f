import { SCHOOL_YEARS, type SchoolYear } from '../model/term'
import { OptionCard } from '../ui/OptionCard'
import { formatGradeLevel, formatYearName } from './termLabels'

interface Props {
  value: SchoolYear
  onChange: (year: SchoolYear) => void
}

export function GradeLevelOptions({ value, onChange }: Props) {
  return SCHOOL_YEARS.map((year) => (
    <OptionCard
      key={year}
      title={formatGradeLevel(year)}
      subtitle={formatYearName(year)}
      isSelected={year === value}
      onPress={() => onChange(year)}
    />
  ))
}
