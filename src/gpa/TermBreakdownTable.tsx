import { StyleSheet } from 'react-native'
import { formatDecimal, formatGpa, formatPointTotal, NO_VALUE } from '../format/numbers'
import { joinSpokenParts } from '../format/text'
import { formatSpokenGrade } from '../gradebook/gradeLabels'
import type { GpaKind } from '../model/goal'
import type { RuleSet } from '../model/ruleSet'
import { formatLetter } from '../rules/letterLabels'
import { getTermLabel } from '../terms/termLabels'
import { MIN_TOUCH_SIZE, SPACING } from '../theme/layout'
import { ListCard } from '../ui/Card'
import { SectionHeader } from '../ui/SectionHeader'
import { Column, Row } from '../ui/Stack'
import { Tag } from '../ui/Tag'
import { Text, type AppTextProps } from '../ui/Text'
import { useCompactFontScale } from '../ui/useCompactFontScale'
import { BREAKDOWN_COLUMNS, createBreakdownRow } from './breakdownRows'
import type { CourseResult, TermResult } from './gpaBreakdown'

const CELL_WIDTH = 44

const OMISSION_LABELS = {
  passFail: 'Left out: pass/fail',
  excluded: 'Left out by you',
  ungraded: 'Left out: no grade',
}

interface Props {
  termResult: TermResult
  ruleSet: RuleSet
  kind: GpaKind
  isCurrentTerm: boolean
}

export function TermBreakdownTable({ termResult, ...rowProps }: Props) {
  const { term, courseResults, gpa } = termResult
  const { kind, isCurrentTerm } = rowProps
  const unlockedStatus = isCurrentTerm ? 'In progress' : 'Not locked yet'
  return (
    <Column gap="md">
      <SectionHeader
        title={getTermLabel(term)}
        trailing={
          <Text variant="footnoteMedium" color="textMuted">
            {term.status === 'locked' ? 'On your transcript' : unlockedStatus}
          </Text>
        }
      />
      <ListCard>
        <Row aria-hidden wrap justify="flex-end" style={styles.row}>
          <Text variant="caption" color="textMuted" isCompact style={styles.heading}>
            Class
          </Text>
          {BREAKDOWN_COLUMNS[kind].map((column) => (
            <Cell key={column} variant="caption" color="textMuted">
              {column}
            </Cell>
          ))}
        </Row>
        {courseResults.map((courseResult) => (
          <CourseRow key={courseResult.course.id} courseResult={courseResult} {...rowProps} />
        ))}
        {gpa && (
          <Row wrap justify="space-between" style={styles.row}>
            <Text variant="footnote" color="textMuted">
              This term
            </Text>
            <Text variant="footnoteBold">
              {formatPointTotal(gpa.points[kind])} ÷ {formatDecimal(gpa.credits)} ={' '}
              {formatGpa(gpa[kind])}
            </Text>
          </Row>
        )}
      </ListCard>
    </Column>
  )
}

function CourseRow({
  courseResult,
  ruleSet,
  kind,
  isCurrentTerm,
}: Omit<Props, 'termResult'> & { courseResult: CourseResult }) {
  const { course, grade } = courseResult
  const row = createBreakdownRow(courseResult, ruleSet)
  const columns = BREAKDOWN_COLUMNS[kind]
  const isCapped = row.isCounted && row.isCapped && kind === 'weighted'
  const spokenCells = row.isCounted
    ? columns.map((column) => `${column} ${row.cells[column]}`)
    : [OMISSION_LABELS[row.reason]]
  const spokenLabel = joinSpokenParts(
    course.name,
    formatSpokenGrade(grade),
    ...spokenCells,
    isCapped && 'cap applied',
  )

  return (
    <Row accessible aria-label={spokenLabel} wrap justify="flex-end" style={styles.row}>
      <Row style={styles.name}>
        <Text
          variant="footnoteBold"
          color={row.isCounted ? 'accent' : 'textMuted'}
          isCompact
          style={styles.letter}
        >
          {grade ? formatLetter(grade.letter) : NO_VALUE}
        </Text>
        <Column fill>
          <Text variant="footnote" color={row.isCounted ? 'text' : 'textMuted'}>
            {course.name}
          </Text>
          {isCapped && (
            <Text variant="caption" color="secondary">
              Cap applied
            </Text>
          )}
        </Column>
      </Row>
      {row.isCounted ? (
        <Row>
          {columns.map((column) => (
            <Cell
              key={column}
              variant={column === 'Value' ? 'footnoteBold' : 'footnote'}
              color={column === 'Value' && isCapped ? 'secondary' : 'text'}
            >
              {row.cells[column]}
            </Cell>
          ))}
        </Row>
      ) : (
        <Tag
          label={OMISSION_LABELS[row.reason]}
          tone={row.reason === 'ungraded' && !isCurrentTerm ? 'warning' : 'neutral'}
        />
      )}
    </Row>
  )
}

function Cell(textProps: AppTextProps) {
  const width = CELL_WIDTH * useCompactFontScale()
  return <Text align="right" isCompact style={{ width }} {...textProps} />
}

const styles = StyleSheet.create({
  row: { minHeight: MIN_TOUCH_SIZE, paddingVertical: SPACING.sm },
  heading: { flexGrow: 1 },
  // On a narrow screen the figures wrap to a second line, and the name keeps its width.
  name: { flexGrow: 1, flexBasis: 120, minWidth: 120 },
  letter: { width: 30 },
})
