import { formatDecimal, formatRequiredAverage, NO_VALUE } from '../format/numbers'
import type { GpaKind } from '../model/goal'
import { Row } from '../ui/Stack'
import { Stat } from '../ui/Stat'
import { Text } from '../ui/Text'
import { GoalBar } from './GoalBar'
import { formatGpaAgainstGoal } from './goalLabels'
import type { GoalStatus } from './goalStatus'
import type { Plan } from './plan'

interface Props {
  plan: Plan
  kind: GpaKind
  /** Undefined while no goal of `kind` is set. */
  status: GoalStatus | undefined
}

export function GoalFigures({ plan, kind, status }: Props) {
  const hasCredits = status && status.state !== 'noCredits'
  return (
    <>
      {hasCredits && (
        <GoalBar
          currentGpa={plan.breakdown.currentGpa?.[kind] ?? null}
          ceilingGpa={status.ceilingGpa}
          targetGpa={status.targetGpa}
          isAboveCeiling={status.state === 'aboveCeiling'}
        />
      )}
      <Row gap="sm" align="stretch">
        <Stat
          label="Average needed"
          value={hasCredits ? formatRequiredAverage(status.requiredAverage) : NO_VALUE}
        />
        <Stat label="Credits left" value={formatDecimal(plan.remainingCredits)} />
        <Stat
          label="Your ceiling"
          value={
            plan.ceiling
              ? formatGpaAgainstGoal(plan.ceiling[kind], status?.targetGpa ?? null)
              : NO_VALUE
          }
        />
      </Row>
      {status && plan.hasProvisionalGrades && (
        <Text variant="caption" color="textMuted">
          Letters you entered this term count as earned.
        </Text>
      )}
    </>
  )
}
