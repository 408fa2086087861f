import { formatCount, joinDetails } from '../format/text'
import type { GpaBreakdown } from '../gpa/gpaBreakdown'
import { GpaSummaryCard } from '../gpa/GpaSummaryCard'

interface Props {
  breakdown: GpaBreakdown
  onOpenBreakdown: () => void
}

export function CurrentGpaCard({
  breakdown: { currentGpa, previousGpa, termResults },
  onOpenBreakdown,
}: Props) {
  const link = { label: 'How we got this', onPress: onOpenBreakdown }
  if (termResults.every(({ courseResults }) => courseResults.length === 0)) {
    return <GpaSummaryCard gpa={null} note="Your GPA appears with your first grade." />
  }
  if (!currentGpa) return <GpaSummaryCard gpa={null} note="No grade counts yet" link={link} />

  const isCurrentTermGraded = Boolean(termResults.at(-1)?.gpa)
  return (
    <GpaSummaryCard
      gpa={currentGpa}
      comparison={
        isCurrentTermGraded && previousGpa
          ? { baseline: previousGpa, describeBaseline: () => 'this term' }
          : null
      }
      note={joinDetails('Estimate', formatCount(currentGpa.credits, 'credit'))}
      link={link}
    />
  )
}
