import { useDeferredValue, useMemo, useState } from 'react'
import { createOptionalDecimalField } from '../format/decimalField'
import { formatFixed } from '../format/numbers'
import { countDecimals } from '../format/parseDecimal'
import { GpaKindControl } from '../gpa/GpaKindControl'
import { describeCandidate, getMatchNotice, isCurrentRuleSet } from '../gpa/matchLabels'
import { findMatchingRuleSets, type RuleCandidate } from '../gpa/matchRuleSets'
import { createRangeSchema } from '../model/fields'
import type { GpaKind } from '../model/goal'
import { MAX_GPA } from '../model/ruleSet'
import { describePreset } from '../rules/ruleLabels'
import { useGpaBreakdown } from '../state/derivedData'
import { saveRuleSet } from '../state/ruleActions'
import { useAppStore } from '../state/storeContext'
import { useRecord } from '../state/useRecord'
import { Button } from '../ui/Button'
import { Card } from '../ui/Card'
import { EmptyState } from '../ui/EmptyState'
import { Notice } from '../ui/Notice'
import { OptionCard } from '../ui/OptionCard'
import { Screen } from '../ui/Screen'
import { TextButton } from '../ui/TextButton'
import { TextField } from '../ui/TextField'
import { NoGradesState } from './containers/NoGradesState'

const INITIAL_RESULT_COUNT = 5
const portalGpaField = createOptionalDecimalField(
  createRangeSchema(0, MAX_GPA, `Enter a GPA from 0 to ${MAX_GPA}, like 3.85.`),
)

export function MatchSchoolScreen() {
  const store = useAppStore()
  const record = useRecord()
  const [text, setText] = useState('')
  const [kind, setKind] = useState<GpaKind>('weighted')
  const [pickedCandidate, setPickedCandidate] = useState<RuleCandidate | null>(null)
  const [isShowingAll, setIsShowingAll] = useState(false)
  const hasGpa = useGpaBreakdown(record).currentGpa !== null

  // The search can take longer than a frame, so the controls update first.
  const deferredText = useDeferredValue(text)
  const deferredKind = useDeferredValue(kind)
  const result = useMemo(() => {
    const gpa = portalGpaField.safeParse(deferredText).data ?? null
    return gpa === null
      ? null
      : findMatchingRuleSets(record, {
          gpa,
          decimalCount: countDecimals(deferredText),
          kind: deferredKind,
        })
  }, [record, deferredText, deferredKind])

  if (!hasGpa) {
    return (
      <Screen>
        <NoGradesState message="Enter your grades first. Then Capward can find the rules that give the GPA in your portal." />
      </Screen>
    )
  }

  const candidates = result?.candidates ?? []
  const visibleCandidates = isShowingAll ? candidates : candidates.slice(0, INITIAL_RESULT_COUNT)
  const selectedCandidate =
    candidates.find((candidate) => candidate === pickedCandidate) ?? candidates[0]
  const footer = selectedCandidate && (
    <Button
      label="Apply"
      disabled={isCurrentRuleSet(selectedCandidate, record.ruleSet)}
      onPress={() => saveRuleSet(store, selectedCandidate.ruleSet)}
    />
  )

  return (
    <Screen footer={footer}>
      <Card>
        <TextField
          label="The GPA in your school portal"
          variant="heading"
          isNumeric
          value={text}
          onChangeText={setText}
          error={portalGpaField.safeParse(text).error?.issues[0]?.message}
        />
        <GpaKindControl value={kind} onChange={setKind} />
      </Card>
      {result ? (
        <Notice isAlert {...getMatchNotice(result, record.ruleSet)} />
      ) : (
        <EmptyState
          icon="git-compare-outline"
          title="Does your portal show another GPA?"
          message="Type it above with all its decimals. Capward tries the usual school rules on your grades and lists the ones that match."
        />
      )}
      {visibleCandidates.map((candidate, index) => (
        <OptionCard
          key={index}
          title={describePreset(candidate.ruleSet)}
          subtitle={describeCandidate(candidate, candidates, deferredKind)}
          note={isCurrentRuleSet(candidate, record.ruleSet) ? 'Your current rules' : undefined}
          valueText={formatFixed(candidate.gpa, 3)}
          isSelected={candidate === selectedCandidate}
          onPress={() => setPickedCandidate(candidate)}
        />
      ))}
      {visibleCandidates.length < candidates.length && (
        <TextButton label="Show all" variant="bodyMedium" onPress={() => setIsShowingAll(true)} />
      )}
    </Screen>
  )
}
