import { formatDecimal, formatFixed, formatGpa, formatPointTotal } from '../format/numbers'
import type { GpaKind } from '../model/goal'
import { GradientCard } from '../ui/Gradient'
import { Column, Row } from '../ui/Stack'
import { Text } from '../ui/Text'
import { useIsNarrow } from '../ui/useIsNarrow'
import type { Gpa } from './calculateGpa'

export function GpaEquationCard({ gpa, kind }: { gpa: Gpa; kind: GpaKind }) {
  const points = formatPointTotal(gpa.points[kind])
  const credits = formatDecimal(gpa.credits)
  const result = formatGpa(gpa[kind])
  return (
    <GradientCard>
      <Row
        wrap
        justify="space-between"
        accessible
        aria-label={`${points} total points divided by ${credits} credits is ${result}`}
      >
        <Operand value={points} label="total points" />
        <Text variant="subheading" color="onGradientMuted">
          ÷
        </Text>
        <Operand value={credits} label={credits === '1' ? 'credit' : 'credits'} />
        <Text variant="subheading" color="onGradientMuted">
          =
        </Text>
        <Operand value={result} label={`from ${formatFixed(gpa[kind], 4)}`} />
      </Row>
    </GradientCard>
  )
}

function Operand({ value, label }: { value: string; label: string }) {
  const variant = useIsNarrow() ? 'subheading' : 'heading'
  return (
    <Column align="center">
      <Text variant={variant} color="onGradient" isCompact>
        {value}
      </Text>
      <Text variant="caption" color="onGradientMuted" isCompact>
        {label}
      </Text>
    </Column>
  )
}
