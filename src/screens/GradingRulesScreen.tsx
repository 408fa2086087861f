import { zodResolver } from '@hookform/resolvers/zod'
import { useEffect, useState } from 'react'
import { useForm, useWatch } from 'react-hook-form'
import { Keyboard } from 'react-native'
import { buildGpaBreakdown } from '../gpa/gpaBreakdown'
import { GpaStats } from '../gpa/GpaStats'
import type { RuleSet } from '../model/ruleSet'
import { AdvancedRuleFields } from '../rules/AdvancedRuleFields'
import { BasicRuleFields } from '../rules/BasicRuleFields'
import { createRuleFormInput, ruleFormSchema } from '../rules/ruleFormValues'
import { saveRuleSet } from '../state/ruleActions'
import { useAppStore } from '../state/storeContext'
import { useRecord } from '../state/useRecord'
import { Accordion } from '../ui/Accordion'
import { Button } from '../ui/Button'
import { Footnote } from '../ui/Footnote'
import { GradientCard } from '../ui/Gradient'
import { Notice } from '../ui/Notice'
import { Screen } from '../ui/Screen'
import { LeaveGuard } from './containers/LeaveGuard'

export function GradingRulesScreen() {
  const store = useAppStore()
  const { terms, ruleSet } = useRecord()
  const [isAdvancedExpanded, setIsAdvancedExpanded] = useState(false)
  const form = useForm({
    // Also resets the form when the stored rules change, as they do on Undo.
    values: createRuleFormInput(ruleSet),
    resolver: zodResolver(ruleFormSchema),
  })
  const { control, formState, handleSubmit, reset, trigger } = form
  const values = useWatch({ control })
  const draftRuleSet = ruleFormSchema.safeParse(values).data
  const draftGpa = draftRuleSet && buildGpaBreakdown({ terms, ruleSet: draftRuleSet }).currentGpa

  // One cutoff can invalidate its neighbor, so each change validates the whole form.
  useEffect(() => void trigger(), [trigger, values])

  async function submitRules(nextRuleSet: RuleSet) {
    Keyboard.dismiss()
    if (await saveRuleSet(store, nextRuleSet)) reset(createRuleFormInput(nextRuleSet))
  }

  const header = (
    <GradientCard>
      <GpaStats isOnGradient labelPrefix="Your" gpa={draftGpa} />
    </GradientCard>
  )
  const footer = (
    <>
      {!draftRuleSet && formState.isSubmitted && (
        <Notice tone="danger" message="Fix the marked fields to save these rules." />
      )}
      <Button
        label="Save rules"
        disabled={!formState.isDirty}
        onPress={handleSubmit(submitRules, (errors) => {
          if (errors.letterCutoffs || errors.letterPoints) setIsAdvancedExpanded(true)
        })}
      />
    </>
  )

  return (
    <Screen header={header} footer={footer}>
      <BasicRuleFields form={form} storedRuleSet={ruleSet} />
      <Accordion
        title="Advanced"
        subtitle="Cutoffs, letter points and bonus limit"
        isExpanded={isAdvancedExpanded}
        onToggle={() => setIsAdvancedExpanded(!isAdvancedExpanded)}
      >
        <AdvancedRuleFields form={form} />
      </Accordion>
      <Footnote>Changing the rules never changes the grades you entered.</Footnote>
      <LeaveGuard
        isDirty={formState.isDirty}
        message="Your changes to the grading rules aren’t saved yet."
      />
    </Screen>
  )
}
