import type { TermSystem } from '../model/term'
import { createRuleSet, type RulePreset } from '../rules/ruleSets'
import { createSchedule } from '../terms/schedule'
import type { TermPosition } from '../terms/termQueries'
import type { AppStore } from './appStore'
import { commitRecord } from './commit'

interface OnboardingAnswers {
  termSystem: TermSystem
  currentTerm: TermPosition
  rulePreset: RulePreset
}

export async function completeOnboarding(
  store: AppStore,
  { termSystem, currentTerm, rulePreset }: OnboardingAnswers,
): Promise<void> {
  const isSaved = await commitRecord(store, (record) => ({
    ...record,
    ruleSet: createRuleSet(rulePreset),
    terms: createSchedule(termSystem, currentTerm),
  }))
  if (isSaved) store.setState({ setupStage: 'grid' })
}

export function completeSetup(store: AppStore): void {
  store.setState({ setupStage: 'complete' })
}
