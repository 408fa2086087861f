import { buildFirstTermRecord, createScore } from '../../dev/records/buildRecord'
import { createTestStore, listStoreCourses, undoLastAction } from '../../test/testStore'
import { saveCategories, saveScore } from './gradebookActions'

const TESTS = { id: 'tests', name: 'Tests', weightPct: 60, isFinal: false }
const LABS = { id: 'labs', name: 'Labs', weightPct: 40, isFinal: false }

async function createStoreWithLabScores(scores) {
  return (
    await createTestStore(
      buildFirstTermRecord([{ id: 'biology', categories: [TESTS, { ...LABS, scores }] }]),
    )
  ).store
}

function listEarnedByCategory(store) {
  return listStoreCourses(store)[0].categories.map(({ scores }) =>
    scores.map(({ earned }) => earned),
  )
}

it('moves a score to another category', async () => {
  const store = await createStoreWithLabScores([{ id: 'score', earned: 70 }])

  await saveScore(store, 'biology', 'tests', createScore({ id: 'score', earned: 75 }))

  expect(listEarnedByCategory(store)).toEqual([[75], []])
})

it('keeps a newer score when Undo restores a deleted category', async () => {
  const store = await createStoreWithLabScores([{ earned: 70 }])
  await saveCategories(store, 'biology', [TESTS])
  await saveScore(store, 'biology', 'tests', createScore({ earned: 90 }))

  await undoLastAction(store)

  expect(listEarnedByCategory(store)).toEqual([[90], [70]])
})

it('refuses the 201st score of a course', async () => {
  const store = await createStoreWithLabScores(Array(200).fill({ earned: 70 }))

  await saveScore(store, 'biology', 'tests', createScore({ earned: 90 }))

  expect(store.getState().toast.message).toBe('A class can have up to 200 scores a term.')
})

it('refuses a second final category', async () => {
  const store = await createStoreWithLabScores([])

  await saveCategories(store, 'biology', [
    { ...TESTS, isFinal: true },
    { ...LABS, isFinal: true },
  ])

  expect(store.getState().toast.message).toBe('Only one category can be the final exam.')
})
