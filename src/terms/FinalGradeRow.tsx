import { memo, type Ref } from 'react'
import { StyleSheet, View, type ViewInstance } from 'react-native'
import { joinSpokenParts } from '../format/text'
import { getFinalGrade, getLiveGrade } from '../gradebook/courseGrade'
import { GradeChip, type GradeChipVariant } from '../gradebook/GradeChip'
import { formatSpokenGrade } from '../gradebook/gradeLabels'
import type { Course } from '../model/course'
import type { GradeLetter } from '../model/letter'
import type { RuleSet } from '../model/ruleSet'
import { formatLetter, formatSpokenLetter } from '../rules/letterLabels'
import { MIN_TOUCH_SIZE } from '../theme/layout'
import { Row } from '../ui/Stack'
import { Text } from '../ui/Text'
import { Touchable } from '../ui/Touchable'

interface Props {
  course: Course
  ruleSet: RuleSet
  isLocked: boolean
  isSelected: boolean
  /** The lock was refused because this course has no final grade. */
  hasError: boolean
  onPressGrade: (courseId: string) => void
  onUseLiveLetter: (courseId: string, letter: GradeLetter) => void
  ref?: Ref<ViewInstance>
}

export const FinalGradeRow = memo(function FinalGradeRow({
  course,
  ruleSet,
  isLocked,
  isSelected,
  hasError,
  onPressGrade,
  onUseLiveLetter,
  ref,
}: Props) {
  const finalGrade = getFinalGrade(course, ruleSet)
  const liveLetter = getLiveGrade(course, ruleSet)?.letter
  const spokenLabel = joinSpokenParts(course.name, `final grade: ${formatSpokenGrade(finalGrade)}`)
  const name = <Text variant="bodyMedium">{course.name}</Text>

  if (isLocked) {
    return (
      <Row accessible aria-label={spokenLabel} gap="md" style={styles.row}>
        <View style={styles.text}>{name}</View>
        <GradeChip grade={finalGrade} variant="locked" />
      </Row>
    )
  }

  function getVariant(): GradeChipVariant {
    if (isSelected) return 'selected'
    if (hasError) return 'error'
    return finalGrade ? 'filled' : 'muted'
  }

  return (
    <Row gap="md" style={styles.row}>
      {liveLetter && !finalGrade ? (
        <Touchable
          aria-label={`Use ${formatSpokenLetter(liveLetter)} from your scores for ${course.name}`}
          onPress={() => onUseLiveLetter(course.id, liveLetter)}
          style={styles.text}
        >
          {name}
          <Text variant="footnoteMedium" color="accent">
            Use {formatLetter(liveLetter)} from your scores
          </Text>
        </Touchable>
      ) : (
        <View style={styles.text}>
          {name}
          {liveLetter && liveLetter !== finalGrade?.letter && (
            <Text variant="footnote" color="textMuted">
              Your scores say {formatLetter(liveLetter)}
            </Text>
          )}
        </View>
      )}
      <View ref={ref} collapsable={false}>
        <Touchable
          aria-label={spokenLabel}
          aria-selected={isSelected}
          onPress={() => onPressGrade(course.id)}
        >
          <GradeChip grade={finalGrade} variant={getVariant()} isEditable />
        </Touchable>
      </View>
    </Row>
  )
})

const styles = StyleSheet.create({
  row: { paddingVertical: 9 },
  text: { flex: 1, minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
})
