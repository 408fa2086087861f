import type { College } from '../model/college'
import { Card } from '../ui/Card'
import { Row } from '../ui/Stack'
import { Stat } from '../ui/Stat'
import { classifyCollege, COLLEGE_LABELS } from './classifyCollege'
import { LABEL_TAGS } from './collegeLabels'

export function LabelCounts({
  colleges,
  unweightedGpa,
}: {
  colleges: College[]
  unweightedGpa: number
}) {
  const labels = colleges.map((college) => classifyCollege(unweightedGpa, college.avgAdmittedGpa))
  return (
    <Card>
      <Row>
        {COLLEGE_LABELS.map((label) => (
          <Stat
            key={label}
            align="center"
            label={LABEL_TAGS[label].label}
            value={String(labels.filter((other) => other === label).length)}
          />
        ))}
      </Row>
    </Card>
  )
}
