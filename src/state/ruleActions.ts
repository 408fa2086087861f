import { ruleSetSchema, type RuleSet } from '../model/ruleSet'
import type { RecordUpdate } from '../model/studentRecord'
import type { AppStore } from './appStore'
import { commitRecord } from './commit'

function createRuleSetUpdate(ruleSet: RuleSet): RecordUpdate {
  return (record) => ({ ...record, ruleSet: ruleSetSchema.parse(ruleSet) })
}

export function saveRuleSet(store: AppStore, ruleSet: RuleSet): Promise<boolean> {
  const previousRuleSet = store.getState().record.ruleSet
  return commitRecord(store, createRuleSetUpdate(ruleSet), {
    message: 'Grading rules updated',
    onUndo: () => commitRecord(store, createRuleSetUpdate(previousRuleSet)),
  })
}
