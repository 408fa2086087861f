import { listDreamColleges } from '../colleges/collegeLookup'
import {
  insertDreamCollege,
  moveDreamCollege,
  removeDreamCollege,
  replaceCustomCollege,
} from '../colleges/dreamList'
import { buildGpaBreakdown } from '../gpa/gpaBreakdown'
import type { College, CustomCollege } from '../model/college'
import { createShareMessage } from '../share/shareMessage'
import type { AppStore } from './appStore'
import { commitRecord } from './commit'
import { runWithErrorToast } from './toastActions'

export function addCollege(store: AppStore, college: College, index?: number): Promise<boolean> {
  return commitRecord(store, (record) => insertDreamCollege(record, college, index))
}

export function editCollege(store: AppStore, college: CustomCollege): Promise<boolean> {
  return commitRecord(store, (record) => replaceCustomCollege(record, college))
}

export function moveCollege(store: AppStore, collegeId: string, index: number): Promise<boolean> {
  return commitRecord(store, (record) => moveDreamCollege(record, collegeId, index))
}

export function deleteCollege(store: AppStore, college: College): Promise<boolean> {
  const index = store.getState().record.dreamCollegeIds.indexOf(college.id)
  return commitRecord(store, (record) => removeDreamCollege(record, college.id), {
    message: `${college.name} removed`,
    onUndo: () => addCollege(store, college, index),
  })
}

export async function shareDreamList(store: AppStore): Promise<void> {
  const { record, preferences } = store.getState()
  const gpa = preferences.includeGpaWhenSharing ? buildGpaBreakdown(record).currentGpa : null
  await runWithErrorToast(store, 'Sharing didn’t work. Please try again.', () =>
    store.services.sharing.shareText(createShareMessage(listDreamColleges(record), gpa)),
  )
}
