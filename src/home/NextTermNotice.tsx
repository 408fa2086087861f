import type { Term } from '../model/term'
import { getTermName } from '../terms/termLabels'
import { findNextTerm, getCurrentTerm } from '../terms/termQueries'
import { Notice } from '../ui/Notice'

interface Props {
  terms: Term[]
  onStartTerm: (termId: string) => void
}

/** Offers the next term once the current one is locked, or is a summer with nothing to lock. */
export function NextTermNotice({ terms, onStartTerm }: Props) {
  const currentTerm = getCurrentTerm(terms)
  const nextTerm = findNextTerm(terms)
  const isLocked = currentTerm.status === 'locked'
  const isEmptySummer = currentTerm.kind === 'summer' && currentTerm.courses.length === 0

  if (isLocked && !nextTerm) {
    return (
      <Notice
        tone="accent"
        icon="school"
        title="Congratulations!"
        message="Your last term is locked, and that completes high school."
      />
    )
  }
  if (!nextTerm || !(isLocked || isEmptySummer)) return null
  return (
    <Notice
      tone="accent"
      icon={isLocked ? 'lock-closed' : 'sunny'}
      title={isLocked ? `${getTermName(currentTerm)} is locked.` : 'No classes this summer?'}
      message="Start the next term when your classes begin."
      action={{ label: `Start ${getTermName(nextTerm)}`, onPress: () => onStartTerm(nextTerm.id) }}
    />
  )
}
