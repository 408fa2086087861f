import { buildRecord } from '../../dev/records/buildRecord'
import { buildSampleRecord } from '../../dev/records/sampleStudent'
import { createTestStore, listStoreCourses, undoLastAction } from '../../test/testStore'
import { loadRecord } from '../storage/loadRecord'
import { getCurrentTerm } from '../terms/termQueries'
import { addClasses, deleteClass, setGrade } from './classActions'
import { setCurrentTerm } from './termActions'

const CLASS_DETAILS = {
  name: 'Art',
  level: 'regular',
  credits: 0.5,
  passFail: false,
  excluded: false,
}

it('restores a deleted class with its scores and position on Undo', async () => {
  const record = buildSampleRecord()
  const { store, database } = await createTestStore(record)
  const term = getCurrentTerm(record.terms)
  await deleteClass(store, term.courses[0].classId, [term.id])

  await undoLastAction(store)

  expect(await loadRecord(database)).toEqual(record)
})

it('refuses the 31st class of a year', async () => {
  const record = buildRecord()
  const { store } = await createTestStore(record)

  await addClasses(store, Array(31).fill(CLASS_DETAILS), [record.terms[0].id])

  expect(store.getState().toast.message).toBe('A year can hold up to 30 classes.')
})

it('refuses a grade in a locked term', async () => {
  const { store } = await createTestStore(buildSampleRecord())

  await setGrade(store, listStoreCourses(store)[0].id, 'F')

  expect(store.getState().toast.message).toBe('Fall 9 is locked. Unlock it to make changes.')
})

it('refuses an Undo that would put a grade into a planned term', async () => {
  const spring = { year: 9, index: 1 }
  const record = buildRecord({
    current: spring,
    terms: [{ ...spring, courses: [{ finalLetter: 'A' }] }],
  })
  const { store } = await createTestStore(record)
  await deleteClass(store, listStoreCourses(store)[0].classId, [record.terms[1].id])
  await setCurrentTerm(store, record.terms[0].id)

  await undoLastAction(store)

  expect(store.getState().toast.message).toBe('Spring 9 hasn’t started, so it can’t hold grades.')
})
