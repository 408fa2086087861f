import { SCHOOL_YEARS, TERM_SYSTEMS } from '../model/term'
import { useAppStore } from '../state/storeContext'
import { setCurrentTerm, setTermSystem } from '../state/termActions'
import { useRecord } from '../state/useRecord'
import {
  formatGradeLevel,
  getTermFullName,
  getTermLabel,
  getTermName,
  TERM_SYSTEM_LABELS,
} from '../terms/termLabels'
import { getCurrentTerm, getTermSystem, hasCourses, listYearTerms } from '../terms/termQueries'
import { Card } from '../ui/Card'
import { Chip } from '../ui/Chip'
import { FieldLabel } from '../ui/FieldText'
import { Notice } from '../ui/Notice'
import { Screen } from '../ui/Screen'
import { SegmentedControl } from '../ui/SegmentedControl'
import { Column, Row } from '../ui/Stack'
import { Text } from '../ui/Text'

export function SchoolYearScreen() {
  const store = useAppStore()
  const { terms } = useRecord()
  const currentTerm = getCurrentTerm(terms)
  const emptyYears = SCHOOL_YEARS.filter((year) => !hasCourses(listYearTerms(terms, year)))

  return (
    <Screen>
      <Notice
        tone="accent"
        icon="calendar-outline"
        title={`You’re in ${formatGradeLevel(currentTerm.year)}, ${getTermFullName(currentTerm).toLowerCase()}.`}
        message="Terms up to this one take grades. Later ones take targets."
      />
      <Card>
        <Text role="heading" variant="title">
          Current term
        </Text>
        {SCHOOL_YEARS.map((year) => (
          <Column key={year}>
            <FieldLabel>{formatGradeLevel(year)}</FieldLabel>
            <Row wrap gap="sm">
              {listYearTerms(terms, year).map((term) => (
                <Chip
                  key={term.id}
                  role="radio"
                  label={getTermName(term)}
                  spokenLabel={getTermLabel(term)}
                  icon={term.status === 'locked' ? 'lock-closed' : undefined}
                  isSelected={term === currentTerm}
                  onPress={() => setCurrentTerm(store, term.id)}
                />
              ))}
            </Row>
          </Column>
        ))}
      </Card>
      <Card>
        <Text role="heading" variant="title">
          Term system
        </Text>
        {emptyYears.map((year) => (
          <Column key={year} gap="xs">
            <FieldLabel>{formatGradeLevel(year)}</FieldLabel>
            <SegmentedControl
              label={`Term system of ${formatGradeLevel(year)}`}
              options={TERM_SYSTEMS.map((system) => ({
                value: system,
                label: TERM_SYSTEM_LABELS[system],
                spokenLabel: `${TERM_SYSTEM_LABELS[system]} in ${formatGradeLevel(year)}`,
              }))}
              value={getTermSystem(terms, year)}
              onChange={(system) => setTermSystem(store, year, system)}
            />
          </Column>
        ))}
        <Text variant="footnote" color="textMuted">
          A year can switch between semesters, trimesters and quarters while it has no classes.
        </Text>
      </Card>
    </Screen>
  )
}
