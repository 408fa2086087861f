import { updateById } from '../model/lists'
import type { SchoolYear, TermSystem } from '../model/term'
import { markTermLocked, markTermUnlocked } from '../terms/locking'
import {
  addSummerTerm,
  changeTermSystem,
  moveCurrentTerm,
  removeSummerTerm,
} from '../terms/schedule'
import type { AppStore } from './appStore'
import { commitRecord, commitTerms } from './commit'

export function setCurrentTerm(store: AppStore, termId: string): Promise<boolean> {
  return commitTerms(store, (terms) => moveCurrentTerm(terms, termId))
}

export function setTermSystem(
  store: AppStore,
  year: SchoolYear,
  system: TermSystem,
): Promise<boolean> {
  return commitTerms(store, (terms) => changeTermSystem(terms, year, system, new Date()))
}

export function addSummerSession(store: AppStore, year: SchoolYear): Promise<boolean> {
  return commitTerms(store, (terms) => addSummerTerm(terms, year))
}

export function removeSummerSession(store: AppStore, termId: string): Promise<boolean> {
  return commitTerms(store, (terms) => removeSummerTerm(terms, termId))
}

export function lockTerm(store: AppStore, termId: string): Promise<boolean> {
  return commitRecord(store, (record) => ({
    ...record,
    terms: updateById(record.terms, termId, (term) =>
      markTermLocked(term, record.ruleSet, new Date()),
    ),
  }))
}

export function unlockTerm(store: AppStore, termId: string): Promise<boolean> {
  return commitTerms(store, (terms) => updateById(terms, termId, markTermUnlocked))
}
