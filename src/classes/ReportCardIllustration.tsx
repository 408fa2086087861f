import { GradeChip } from '../gradebook/GradeChip'
import { Row } from '../ui/Stack'

export function ReportCardIllustration() {
  return (
    <Row aria-hidden gap="sm">
      <GradeChip variant="filled" grade={{ letter: 'A', percent: null, source: 'final' }} />
      <GradeChip variant="filled" grade={{ letter: 'B+', percent: null, source: 'final' }} />
      <GradeChip variant="target" grade={null} isEditable />
    </Row>
  )
}
