import { formatOptionalGpa } from '../format/numbers'
import { GPA_KINDS } from '../model/goal'
import { Row } from '../ui/Stack'
import { Stat } from '../ui/Stat'
import type { GpaPair } from './calculateGpa'

interface Props {
  /** The word in front of "weighted GPA" and "unweighted GPA". */
  labelPrefix: string
  gpa: GpaPair | null | undefined
  isOnGradient?: boolean
}

export function GpaStats({ labelPrefix, gpa, isOnGradient }: Props) {
  return (
    <Row gap="md" align="stretch">
      {GPA_KINDS.map((kind) => (
        <Stat
          key={kind}
          label={`${labelPrefix} ${kind} GPA`}
          value={formatOptionalGpa(gpa?.[kind])}
          isOnGradient={isOnGradient}
        />
      ))}
    </Row>
  )
}
