import { openAppStore } from '../src/state/appStore'
import { listTermCourses } from '../src/terms/termQueries'
import { createTestDevice } from './testDevice'

/** The app's store over a real database that holds `record`, without any screen. */
export async function createTestStore(record) {
  const device = await createTestDevice({ record })
  const store = await openAppStore(device.services)
  device.database.statements.length = 0
  return { ...device, store }
}

export function listStoreCourses(store) {
  return listTermCourses(store.getState().record.terms).map(({ course }) => course)
}

export function undoLastAction(store) {
  return store.getState().toast.onUndo()
}
