import { listClassRows } from '../classes/classRows'
import { formatLongDate } from '../format/dates'
import { joinDetails } from '../format/text'
import { buildGpaBreakdown } from '../gpa/gpaBreakdown'
import { describeGpaPair } from '../gpa/gpaLabels'
import { countScores } from '../gradebook/courseGrade'
import { sumBy } from '../model/lists'
import { formatGradeLevel } from '../terms/termLabels'
import { getCurrentTerm, listTermCourses } from '../terms/termQueries'
import { Card, Divider } from '../ui/Card'
import { Column, Row } from '../ui/Stack'
import { Stat } from '../ui/Stat'
import { Text } from '../ui/Text'
import type { Backup } from './backupFile'

export function BackupSummary({ backup: { createdAt, record } }: { backup: Backup }) {
  const { currentGpa } = buildGpaBreakdown(record)
  const scoreCount = sumBy(listTermCourses(record.terms), ({ course }) => countScores(course))
  return (
    <Card>
      <Column>
        <Text variant="title">Saved {formatLongDate(new Date(createdAt))}</Text>
        <Text variant="footnote" color="textMuted">
          {joinDetails(
            formatGradeLevel(getCurrentTerm(record.terms).year),
            currentGpa && describeGpaPair(currentGpa),
          )}
        </Text>
      </Column>
      <Divider />
      <Row gap="sm" align="stretch">
        <Stat label="Classes" value={String(listClassRows(record.terms).length)} />
        <Stat label="Scores" value={String(scoreCount)} />
        <Stat label="Schools" value={String(record.dreamCollegeIds.length)} />
      </Row>
    </Card>
  )
}
