import type { GpaKind } from '../model/goal'
import type { WhatIfDraft } from '../plan/plan'
import { applyDraftToTerms } from '../plan/whatIfDraft'
import type { AppStore } from './appStore'
import { commitRecord, commitTerms } from './commit'

export function setGoalTarget(
  store: AppStore,
  kind: GpaKind,
  targetGpa: number | null,
): Promise<boolean> {
  return commitRecord(store, (record) => ({
    ...record,
    goal: { ...record.goal, [`${kind}Target`]: targetGpa },
  }))
}

export function applyWhatIfDraft(store: AppStore, draft: WhatIfDraft): Promise<boolean> {
  return commitTerms(store, (terms) => applyDraftToTerms(terms, draft), {
    message: 'Your plan is updated',
  })
}
