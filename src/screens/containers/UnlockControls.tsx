import { useNavigation } from '@react-navigation/native'
import { useState } from 'react'
import type { Term } from '../../model/term'
import { useAppStore } from '../../state/storeContext'
import { setCurrentTerm, unlockTerm } from '../../state/termActions'
import { useRecord } from '../../state/useRecord'
import { getTermLabel, getTermName } from '../../terms/termLabels'
import { findNextTerm, getCurrentTerm } from '../../terms/termQueries'
import { Button } from '../../ui/Button'
import { ConfirmSheet } from '../../ui/sheet/ConfirmSheet'
import { Row } from '../../ui/Stack'

export function UnlockControls({ term }: { term: Term }) {
  const navigation = useNavigation()
  const store = useAppStore()
  const { terms } = useRecord()
  const [isConfirming, setIsConfirming] = useState(false)
  const nextTerm = term.id === getCurrentTerm(terms).id ? findNextTerm(terms) : undefined

  async function startTerm(termId: string) {
    if (await setCurrentTerm(store, termId)) navigation.goBack()
  }

  return (
    <Row gap="md">
      <Button
        fill
        tone="accent"
        icon="lock-open-outline"
        label="Unlock"
        onPress={() => setIsConfirming(true)}
      />
      {nextTerm && (
        <Button
          fill
          label={`Start ${getTermName(nextTerm)}`}
          onPress={() => startTerm(nextTerm.id)}
        />
      )}
      {isConfirming && (
        <ConfirmSheet
          title={`Unlock ${getTermLabel(term)}?`}
          message="You can edit its grades again. It leaves your transcript GPA until you lock it again."
          confirmLabel={`Unlock ${getTermName(term)}`}
          onConfirm={() => unlockTerm(store, term.id)}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </Row>
  )
}
