import { useState } from 'react'
import type { SchoolYear } from '../model/term'
import { RulePresetOptions } from '../rules/RulePresetOptions'
import { DEFAULT_PRESET } from '../rules/ruleSets'
import { completeOnboarding } from '../state/setupActions'
import { useAppStore } from '../state/storeContext'
import { GradeLevelOptions } from '../terms/GradeLevelOptions'
import { createTermChoice, TermSystemOptions } from '../terms/TermSystemOptions'
import { Button } from '../ui/Button'
import { ListCard } from '../ui/Card'
import { Notice } from '../ui/Notice'
import { Screen } from '../ui/Screen'
import { StepTitle } from '../ui/ScreenTitle'
import { SectionHeader } from '../ui/SectionHeader'
import { StepProgress } from '../ui/StepProgress'
import { useBackButton } from '../ui/useBackButton'
import { RestoreBackupRow } from './containers/RestoreBackupRow'

const STEPS = ['gradeLevel', 'termSystem', 'rules'] as const

export function OnboardingScreen() {
  const store = useAppStore()
  const [stepIndex, setStepIndex] = useState(0)
  const [year, setYear] = useState<SchoolYear>(9)
  const [termChoice, setTermChoice] = useState(() => createTermChoice('semester'))
  const [rulePreset, setRulePreset] = useState(DEFAULT_PRESET)
  const step = STEPS[stepIndex]

  const showPreviousStep = () => setStepIndex(stepIndex - 1)
  useBackButton(showPreviousStep, stepIndex > 0)

  function submitAnswers() {
    const { termSystem, termIndex } = termChoice
    return completeOnboarding(store, {
      termSystem,
      currentTerm: { year, index: termIndex },
      rulePreset,
    })
  }

  return (
    <Screen
      header={
        <StepProgress stepIndex={stepIndex} stepCount={STEPS.length} onBack={showPreviousStep} />
      }
      footer={
        step === 'rules' ? (
          <Button label="Add my classes" onPress={submitAnswers} />
        ) : (
          <Button label="Continue" onPress={() => setStepIndex(stepIndex + 1)} />
        )
      }
    >
      {step === 'gradeLevel' && (
        <>
          <StepTitle
            title="What grade are you in?"
            subtitle="Capward sets up all four years around it."
          />
          <GradeLevelOptions value={year} onChange={setYear} />
          <SectionHeader title="Used Capward before?" />
          <ListCard>
            <RestoreBackupRow />
          </ListCard>
        </>
      )}
      {step === 'termSystem' && (
        <>
          <StepTitle
            title="How is your school year split?"
            subtitle="Go by the grades on your transcript."
          />
          <TermSystemOptions value={termChoice} onChange={setTermChoice} />
        </>
      )}
      {step === 'rules' && (
        <>
          <StepTitle
            title="How does your school grade?"
            subtitle="Pick the closest. You can fine-tune it later."
          />
          <RulePresetOptions value={rulePreset} onChange={setRulePreset} />
          <Notice
            tone="accent"
            icon="sparkles-outline"
            title="Not sure?"
            message="After you add grades, Match my school finds the rules from the GPA in your portal."
          />
        </>
      )}
    </Screen>
  )
}
