import type { Category } from '../model/category'
import { Footnote } from '../ui/Footnote'
import { IncrementalList } from '../ui/IncrementalList'
import { Notice } from '../ui/Notice'
import { SectionHeader } from '../ui/SectionHeader'
import { TextButton } from '../ui/TextButton'
import { useStableCallback } from '../ui/useStableCallback'
import { CategoryCard } from './CategoryCard'
import { getWeightTotalError } from './categoryWeights'
import { calculateScoreImpacts } from './scoreImpact'

interface Props {
  categories: Category[]
  isLocked: boolean
  onEditWeights: () => void
  onAddScore: (categoryId: string) => void
  onPressScore: (scoreId: string) => void
}

export function CategoryList({
  categories,
  isLocked,
  onEditWeights,
  onAddScore,
  onPressScore,
}: Props) {
  const handlePressScore = useStableCallback(onPressScore)
  const weightError = getWeightTotalError(categories)
  const scoreImpacts = calculateScoreImpacts(categories)
  return (
    <>
      <SectionHeader
        title={weightError ? 'Categories' : 'Categories add up to 100%'}
        trailing={!isLocked && <TextButton label="Edit weights" onPress={onEditWeights} />}
      />
      {weightError && (
        <Notice tone="danger" title={weightError} message="Your percent uses them as they are." />
      )}
      <IncrementalList batchSize={1}>
        {categories.map((category) => (
          <CategoryCard
            key={category.id}
            category={category}
            scoreImpacts={scoreImpacts}
            isLocked={isLocked}
            onAddScore={onAddScore}
            onPressScore={handlePressScore}
          />
        ))}
      </IncrementalList>
      {scoreImpacts.size > 0 && (
        <Footnote>The + and − figures show how much each score moves your class percent.</Footnote>
      )}
    </>
  )
}
