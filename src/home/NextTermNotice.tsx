import type { Term } from '../model/term'
import { getTermName } from '../terms/termLabels'
import { findNextTerm, getCurrentTerm } from '../terms/termQueries'
import { Notice } from '../ui/Notice'

interface Props {
  terms: Term[]
  onStartTerm: (termId: string) => void
}

export function LockedTermNotice({ terms, onStartTerm }: Props) {
  const currentTerm = getCurrentTerm(terms)
  const nextTerm = findNextTerm(terms)
  if (currentTerm.status !== 'locked') return null
  if (!nextTerm) {
    return (
      <Notice
        tone="accent"
        icon="school"
        title="Congratulations!"
        message="Your last term is locked, and that completes high school."
      />
    )
  }

  return (
    <Notice
      tone="accent"
      icon="lock-closed"
      title={`${getTermName(currentTerm)} is locked.`}
      message="Start the next term when your classes begin."
      action={{ label: `Start ${getTermName(nextTerm)}`, onPress: () => onStartTerm(nextTerm.id) }}
    />
  )
}
