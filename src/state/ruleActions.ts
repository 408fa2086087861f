import { ruleSetSchema, type RuleSet } from '../model/ruleSet'
import type { AppStore } from './appStore'
import { commitRecord } from './commit'
import { showToast } from './toastActions'

function commitRuleSet(store: AppStore, ruleSet: RuleSet): Promise<boolean> {
  return commitRecord(store, (record) => ({ ...record, ruleSet: ruleSetSchema.parse(ruleSet) }))
}

export async function saveRuleSet(store: AppStore, ruleSet: RuleSet): Promise<boolean> {
  const previousRuleSet = store.getState().record.ruleSet
  const isSaved = await commitRuleSet(store, ruleSet)
  if (isSaved) {
    showToast(store, {
      message: 'Grading rules updated',
      onUndo: () => commitRuleSet(store, previousRuleSet),
    })
  }
  return isSaved
}
