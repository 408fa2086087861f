import { StyleSheet, View } from 'react-native'
import { formatPercent, NO_VALUE } from '../format/numbers'
import { roundUp } from '../format/rounding'
import { formatCount, joinDetails } from '../format/text'
import type { Course } from '../model/course'
import type { RuleSet } from '../model/ruleSet'
import { formatLetter, formatLetterWithArticle } from '../rules/letterLabels'
import { findNextCutoff } from '../rules/letters'
import { RADII } from '../theme/layout'
import { useTheme } from '../theme/ThemeProvider'
import { GradientCard } from '../ui/Gradient'
import { GradientCardFooter } from '../ui/GradientCardFooter'
import type { LabeledAction } from '../ui/labeledAction'
import { Column, Row } from '../ui/Stack'
import { Text } from '../ui/Text'
import { getCurrentGrade, getLiveGrade, isCountedInGpa, type CourseGrade } from './courseGrade'
import { formatSpokenGrade } from './gradeLabels'

function describeStanding(course: Course, grade: CourseGrade | null, ruleSet: RuleSet): string {
  if (!grade) return 'No scores yet'
  if (!isCountedInGpa(course)) return 'Not in your GPA'
  if (grade.source !== 'live' || grade.percent === null) return 'Counts in your GPA'
  const nextCutoff = findNextCutoff(grade.percent, ruleSet)
  if (!nextCutoff) return 'Top of the scale'
  const distance = roundUp(nextCutoff.cutoffPct - grade.percent, 1)
  return `${formatCount(distance, 'point')} from ${formatLetterWithArticle(nextCutoff.letter)}`
}

interface Props {
  course: Course
  ruleSet: RuleSet
  termLabel: string
  isLocked: boolean
  link?: LabeledAction
}

/** Shows the live grade while the term is open, so that each score has a visible effect. */
export function CourseSummaryCard({ course, ruleSet, termLabel, isLocked, link }: Props) {
  const { colors } = useTheme()
  const grade = (!isLocked && getLiveGrade(course, ruleSet)) || getCurrentGrade(course, ruleSet)
  const heading = grade?.source === 'final' ? 'Final grade' : 'Right now'
  const letterText = grade ? formatLetter(grade.letter) : NO_VALUE
  const percent = grade?.percent ?? null

  return (
    <GradientCard>
      <Row accessible aria-label={`${heading}: ${formatSpokenGrade(grade)}`}>
        <Column fill>
          <Text variant="footnoteMedium" color="onGradientMuted" isCompact>
            {joinDetails(heading, termLabel)}
          </Text>
          <Text variant="display" color="onGradient">
            {percent === null ? letterText : formatPercent(percent)}
          </Text>
        </Column>
        {percent !== null && (
          <View style={[styles.letterTile, { backgroundColor: colors.inverseSurface }]}>
            <Text variant="heading" color="onInverse">
              {letterText}
            </Text>
          </View>
        )}
      </Row>
      <GradientCardFooter note={describeStanding(course, grade, ruleSet)} link={link} />
    </GradientCard>
  )
}

const styles = StyleSheet.create({
  letterTile: {
    width: 70,
    height: 70,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.gradientCard,
  },
})
