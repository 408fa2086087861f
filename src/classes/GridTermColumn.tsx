import { memo } from 'react'
import { StyleSheet, View } from 'react-native'
import type { Course } from '../model/course'
import type { RuleSet } from '../model/ruleSet'
import type { Term } from '../model/term'
import { getTermName, getTermShortName } from '../terms/termLabels'
import { useTheme } from '../theme/ThemeProvider'
import { Icon } from '../ui/Icon'
import { Row } from '../ui/Stack'
import { Text } from '../ui/Text'
import { findRowCourse, type ClassRow } from './classRows'
import { GradeCell, type CellSelection, type GradeCellProps } from './GradeCell'
import type { GridLayout } from './gridLayout'

interface Props extends CellSelection {
  term: Term
  isPastTerm: boolean
  rows: ClassRow[]
  ruleSet: RuleSet
  layout: GridLayout
}

export function GridTermColumn({
  term,
  isPastTerm,
  rows,
  ruleSet,
  layout,
  selectedCourseId,
  selectedCellRef,
  onPressCell,
}: Props) {
  const { cellWidth, columnWidth, headerHeight, rowHeight, isCellNarrow } = layout
  return (
    <View style={{ width: columnWidth }}>
      <Row
        aria-hidden
        justify="center"
        style={[styles.header, { width: cellWidth, height: headerHeight }]}
      >
        {term.status === 'locked' && <Icon name="lock-closed" size={10} color="textMuted" />}
        <Text variant="caption" color="textMuted" isCompact>
          {isCellNarrow ? getTermShortName(term) : getTermName(term)}
        </Text>
      </Row>
      {rows.map((row) => {
        const course = findRowCourse(row, term.id)
        const isSelected = course?.id === selectedCourseId
        return (
          <GridSlot
            key={row.classId}
            ref={isSelected ? selectedCellRef : undefined}
            height={rowHeight}
            course={course}
            ruleSet={ruleSet}
            termName={getTermName(term)}
            termStatus={term.status}
            isPastTerm={isPastTerm}
            hasLevelTag={course?.level !== row.lastCourse.level}
            isSelected={isSelected}
            width={cellWidth}
            onPress={onPressCell}
          />
        )
      })}
    </View>
  )
}

interface SlotProps extends Omit<GradeCellProps, 'course'> {
  /** Undefined when the class has no course in this term. */
  course: Course | undefined
  height: number
}

const GridSlot = memo(function GridSlot({ course, height, ...cellProps }: SlotProps) {
  const { colors } = useTheme()
  return (
    <View style={[styles.slot, { height, borderColor: colors.border }]}>
      {course && <GradeCell course={course} {...cellProps} />}
    </View>
  )
})

const styles = StyleSheet.create({
  header: { alignSelf: 'flex-end', gap: 2 },
  slot: { alignItems: 'flex-end', justifyContent: 'center', borderTopWidth: 1 },
})
