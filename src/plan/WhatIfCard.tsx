import { memo } from 'react'
import { StyleSheet } from 'react-native'
import type { Course, Level } from '../model/course'
import { LETTERS, type Letter } from '../model/letter'
import type { RuleSet } from '../model/ruleSet'
import { formatLetter } from '../rules/letterLabels'
import { listLetters, resolveLetter } from '../rules/letters'
import { LEVEL_LABELS } from '../rules/ruleLabels'
import { formatYearName } from '../terms/termLabels'
import { SPACING } from '../theme/layout'
import { Card } from '../ui/Card'
import { Row } from '../ui/Stack'
import { StepSlider } from '../ui/StepSlider'
import { Tag } from '../ui/Tag'
import { Text } from '../ui/Text'
import type { CourseChanges } from './plan'
import type { PlannedClass } from './plannedClasses'
import { listLevelStops } from './whatIfDraft'

interface Props {
  plannedClass: PlannedClass
  ruleSet: RuleSet
  assumedLetter: Letter
  /** The values of the class's last course in the draft. */
  level: Level
  targetLetter: Letter | null
  isChanged: boolean
  onChange: (courses: Course[], changes: CourseChanges) => void
}

export const WhatIfCard = memo(function WhatIfCard({
  plannedClass: { year, courses, lastCourse },
  ruleSet,
  assumedLetter,
  level,
  targetLetter,
  isChanged,
  onChange,
}: Props) {
  const letter = resolveLetter(targetLetter ?? assumedLetter, ruleSet)
  const storedLetter = resolveLetter(lastCourse.targetLetter ?? assumedLetter, ruleSet)
  // The stored target keeps its stop even if the school has since switched that letter off.
  const enabledLetters = [...listLetters(ruleSet), storedLetter]
  const letterStops = LETTERS.filter((stop) => enabledLetters.includes(stop)).reverse()
  const isUniform = courses.every(
    (course) =>
      course.level === lastCourse.level && course.targetLetter === lastCourse.targetLetter,
  )
  const previousValues = [
    level !== lastCourse.level && LEVEL_LABELS[lastCourse.level],
    letter !== storedLetter && formatLetter(storedLetter),
  ].filter(Boolean)

  return (
    <Card style={styles.card}>
      <Row gap="sm">
        <Text role="heading" variant="title" style={styles.name}>
          {lastCourse.name}
        </Text>
        {isChanged ? (
          <Tag label={previousValues.length > 0 ? `Was ${previousValues.join(', ')}` : 'Changed'} />
        ) : (
          <Text variant="footnote" color="textMuted" isCompact>
            {isUniform ? formatYearName(year) : 'Varies by term'}
          </Text>
        )}
      </Row>
      <Row gap="xl">
        <StepSlider
          label="Level"
          spokenLabel={`${lastCourse.name} level`}
          // An AP upgrade can replace the top stop of an IB or dual class.
          stops={listLevelStops(level === 'ap' ? level : lastCourse.level)}
          value={level}
          formatStop={(stop) => LEVEL_LABELS[stop]}
          onChange={(stop) =>
            onChange(courses, { level: stop === lastCourse.level ? undefined : stop })
          }
        />
        <StepSlider
          label={targetLetter ? 'Target' : 'Assumed'}
          spokenLabel={`${lastCourse.name} target`}
          stops={letterStops}
          value={letter}
          formatStop={formatLetter}
          onChange={(stop) =>
            onChange(courses, { targetLetter: stop === storedLetter ? undefined : stop })
          }
        />
      </Row>
    </Card>
  )
})

const styles = StyleSheet.create({
  card: { gap: SPACING.sm, paddingBottom: SPACING.xs },
  name: { flex: 1 },
})
