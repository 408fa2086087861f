import type { Ref } from 'react'
import { StyleSheet, View, type ViewInstance } from 'react-native'
import { joinSpokenParts } from '../format/text'
import { getDisplayedGrade, getTargetGrade, isCountedInGpa } from '../gradebook/courseGrade'
import { GradeChip, type GradeChipVariant } from '../gradebook/GradeChip'
import { formatSpokenGrade } from '../gradebook/gradeLabels'
import type { Course } from '../model/course'
import type { RuleSet } from '../model/ruleSet'
import type { TermStatus } from '../model/term'
import { LEVEL_ABBREVIATIONS, LEVEL_LABELS } from '../rules/ruleLabels'
import { RADII, SPACING } from '../theme/layout'
import { useTheme } from '../theme/ThemeProvider'
import { Text } from '../ui/Text'
import { Touchable } from '../ui/Touchable'

/** Connects a list of cells to the letter picker. */
export interface CellSelection {
  selectedCourseId: string | null
  /** Attached to the selected cell, so that the screen can scroll it into view. */
  selectedCellRef: Ref<ViewInstance>
  /** Must have a stable identity: cells are memoized. */
  onPressCell: (courseId: string) => void
}

export interface GradeCellProps {
  course: Course
  ruleSet: RuleSet
  termName: string
  termStatus: TermStatus
  /** The term is before the current one, so a missing grade is flagged. */
  isPastTerm: boolean
  /** The course has another level than its row. */
  hasLevelTag: boolean
  isSelected: boolean
  width: number
  onPress: (courseId: string) => void
  ref?: Ref<ViewInstance>
}

export function GradeCell({
  course,
  ruleSet,
  termName,
  termStatus,
  isPastTerm,
  hasLevelTag,
  isSelected,
  width,
  onPress,
  ref,
}: GradeCellProps) {
  const { colors } = useTheme()
  // An ungraded course of the current term still shows its target, which the projection uses.
  const isTargetVisible = termStatus === 'active' && !isPastTerm && isCountedInGpa(course)
  const grade =
    getDisplayedGrade(course, termStatus, ruleSet) ??
    (isTargetVisible ? getTargetGrade(course, ruleSet) : null)
  const isMissing = isPastTerm && !grade && isCountedInGpa(course)

  function getVariant(): GradeChipVariant {
    if (isSelected) return 'selected'
    if (termStatus === 'planned' || grade?.source === 'target') return 'target'
    if (termStatus === 'locked') return 'locked'
    if (isMissing) return 'missing'
    return grade && isCountedInGpa(course) ? 'filled' : 'muted'
  }

  const spokenLabel = joinSpokenParts(
    course.name,
    termName,
    isMissing ? 'grade missing' : formatSpokenGrade(grade),
    hasLevelTag && LEVEL_LABELS[course.level],
    termStatus === 'locked' && 'locked',
  )
  return (
    <Touchable
      aria-label={spokenLabel}
      aria-selected={isSelected}
      onPress={() => onPress(course.id)}
    >
      <View ref={ref} collapsable={false}>
        <GradeChip
          grade={grade}
          variant={getVariant()}
          isEditable={termStatus !== 'locked'}
          width={width}
        />
      </View>
      {hasLevelTag && (
        <Text
          variant="caption"
          color="secondary"
          isCompact
          style={[styles.levelTag, { backgroundColor: colors.secondaryMuted }]}
        >
          {LEVEL_ABBREVIATIONS[course.level]}
        </Text>
      )}
    </Touchable>
  )
}

const styles = StyleSheet.create({
  levelTag: {
    position: 'absolute',
    top: -SPACING.xs,
    right: 0,
    paddingHorizontal: SPACING.xs,
    borderRadius: RADII.full,
    overflow: 'hidden',
    fontSize: 10,
    lineHeight: 13,
  },
})
