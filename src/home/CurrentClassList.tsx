import { useState } from 'react'
import { describeClass } from '../classes/classLabels'
import { formatClassCount, joinSpokenParts } from '../format/text'
import type { TermResult } from '../gpa/gpaBreakdown'
import { describeFinalOutlook } from '../gradebook/finalExam'
import { GradeChip } from '../gradebook/GradeChip'
import { formatSpokenGrade } from '../gradebook/gradeLabels'
import type { RuleSet } from '../model/ruleSet'
import { AddRow } from '../ui/AddRow'
import { ListCard } from '../ui/Card'
import { Icon } from '../ui/Icon'
import { Chevron, ListRow } from '../ui/ListRow'

const COLLAPSED_ROW_COUNT = 3

interface Props {
  termResult: TermResult
  ruleSet: RuleSet
  onPressCourse: (courseId: string) => void
  onAddClasses: () => void
}

export function CurrentClassList({
  termResult: { courseResults },
  ruleSet,
  onPressCourse,
  onAddClasses,
}: Props) {
  const [isExpanded, setIsExpanded] = useState(false)
  // The toggle takes a row itself, so it must hide at least two.
  const isCollapsible = courseResults.length > COLLAPSED_ROW_COUNT + 1
  const visibleResults =
    isCollapsible && !isExpanded ? courseResults.slice(0, COLLAPSED_ROW_COUNT) : courseResults

  return (
    <ListCard>
      {visibleResults.map(({ course, grade }) => {
        const subtitle = describeFinalOutlook(course, ruleSet) ?? describeClass(course)
        return (
          <ListRow
            key={course.id}
            title={course.name}
            subtitle={subtitle}
            spokenLabel={joinSpokenParts(course.name, formatSpokenGrade(grade), subtitle)}
            trailing={
              <>
                <GradeChip grade={grade} variant={grade ? 'filled' : 'muted'} />
                <Chevron />
              </>
            }
            onPress={() => onPressCourse(course.id)}
          />
        )
      })}
      {isCollapsible && (
        <ListRow
          title={isExpanded ? 'Show fewer' : `All ${formatClassCount(courseResults.length)}`}
          titleColor="accent"
          isExpanded={isExpanded}
          trailing={
            <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={18} color="textMuted" />
          }
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
      {courseResults.length === 0 && (
        <AddRow label="Add this term’s classes" onPress={onAddClasses} />
      )}
    </ListCard>
  )
}
