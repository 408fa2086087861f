import type { Term } from '../model/term'
import { Button } from '../ui/Button'
import { ListCard } from '../ui/Card'
import { IconBadge } from '../ui/IconBadge'
import { ListRow } from '../ui/ListRow'
import { getTermName } from './termLabels'

interface Props {
  terms: Term[]
  onPressTerm: (termId: string) => void
}

/** A button for the earliest unlocked term, and a row for each other started term. */
export function WrapUpLinks({ terms, onPressTerm }: Props) {
  const startedTerms = terms.filter((term) => term.status !== 'planned' && term.courses.length > 0)
  const primaryTerm = startedTerms.find((term) => term.status === 'active')
  const otherTerms = startedTerms.filter((term) => term !== primaryTerm)

  return (
    <>
      {primaryTerm && (
        <Button
          tone="accent"
          icon="lock-closed-outline"
          label={`Wrap up ${getTermName(primaryTerm)}`}
          onPress={() => onPressTerm(primaryTerm.id)}
        />
      )}
      {otherTerms.length > 0 && (
        <ListCard>
          {otherTerms.map((term) => {
            const isLocked = term.status === 'locked'
            return (
              <ListRow
                key={term.id}
                title={isLocked ? `${getTermName(term)} is locked` : `Wrap up ${getTermName(term)}`}
                subtitle={isLocked ? 'View or unlock' : 'Lock its final grades'}
                leading={
                  isLocked ? (
                    <IconBadge icon="lock-closed" tone="neutral" />
                  ) : (
                    <IconBadge icon="lock-closed-outline" />
                  )
                }
                onPress={() => onPressTerm(term.id)}
              />
            )
          })}
        </ListCard>
      )}
    </>
  )
}
