import { formatDecimal } from '../format/numbers'
import type { Course } from '../model/course'
import { LEVEL_LABELS } from '../rules/ruleLabels'
import { Card } from '../ui/Card'
import { Row } from '../ui/Stack'
import { Stat } from '../ui/Stat'

/** The read-only counterpart of the class form, for a locked term. */
export function ClassFactsCard({ course }: { course: Course }) {
  return (
    <Card>
      <Row gap="md" align="stretch">
        <Stat label="Level" value={LEVEL_LABELS[course.level]} />
        <Stat label="Credits" value={formatDecimal(course.credits)} />
      </Row>
    </Card>
  )
}
