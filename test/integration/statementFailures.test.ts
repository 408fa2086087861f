import { openAppStore } from '../../src/state/appStore'
import { completeOnboarding } from '../../src/state/setupActions'
import { EMPTY_RECORD } from '../../src/storage/emptyRecord'
import { loadRecord } from '../../src/storage/loadRecord'
import { ACTION_NAMES, buildActionRecord, runAction } from '../recordActions'
import { createTestDevice } from '../testDevice'
import { createTestStore } from '../testStore'

const MAX_SEED = 200
const UNDOABLE_ACTION_NAMES = [
  'editClass',
  'deleteClass',
  'saveCategories',
  'deleteScore',
  'saveRuleSet',
  'deleteCollege',
]
const record = buildActionRecord()

async function findSeed(actionName, isSuitable) {
  for (let seed = 1; seed <= MAX_SEED; seed++) {
    const device = await createTestStore(record)
    await runAction(device.store, actionName, seed)
    if (isSuitable(device)) return seed
  }
  throw new Error(`No seed up to ${MAX_SEED} suits action ${actionName}`)
}

/** Runs `performAction` once per statement that it executes, and fails that statement. */
async function expectRollbackAtEachStatement(createDevice, performAction) {
  const referenceDevice = await createDevice()
  await performAction(referenceDevice.store)
  expect(referenceDevice.database.statements.filter((sql) => sql === 'COMMIT')).toHaveLength(1)

  for (const failingIndex of referenceDevice.database.statements.keys()) {
    const { store, database } = await createDevice()
    const expectedContent = database.dumpContent()
    database.shouldFail = (_sql, statementIndex) => statementIndex === failingIndex

    await performAction(store)

    expect(database.dumpContent()).toEqual(expectedContent)
    expect(store.getState().record).toEqual(await loadRecord(database))
    expect(store.getState().toast.isError).toBe(true)
  }
}

it.each(ACTION_NAMES.filter((name) => name !== 'undo'))(
  'rolls back %s when any statement fails',
  async (actionName) => {
    const seed = await findSeed(actionName, ({ database }) => database.statements.length > 0)

    await expectRollbackAtEachStatement(
      () => createTestStore(record),
      (store) => runAction(store, actionName, seed),
    )
  },
)

it.each(UNDOABLE_ACTION_NAMES)(
  'rolls back the Undo of %s when any statement fails',
  async (actionName) => {
    const seed = await findSeed(
      actionName,
      ({ store, database }) => store.getState().toast?.onUndo && database.statements.length > 0,
    )
    async function createDeviceAfterAction() {
      const device = await createTestStore(record)
      await runAction(device.store, actionName, seed)
      device.database.statements.length = 0
      return device
    }

    await expectRollbackAtEachStatement(createDeviceAfterAction, (store) =>
      runAction(store, 'undo', seed),
    )
  },
)

it('rolls back completeOnboarding when any statement fails', async () => {
  const answers = {
    termSystem: 'quarter',
    currentTerm: { year: 9, index: 0 },
    rulePreset: { scale: '7pt' },
  }

  await expectRollbackAtEachStatement(
    () => createTestStore(EMPTY_RECORD),
    (store) => completeOnboarding(store, answers),
  )
})

it('leaves the database empty or fully migrated when any statement of the first launch fails', async () => {
  const referenceDevice = await createTestDevice()
  const emptyContent = referenceDevice.database.dumpContent()
  await openAppStore(referenceDevice.services)

  for (const failingIndex of referenceDevice.database.statements.keys()) {
    const { database, services } = await createTestDevice()
    database.shouldFail = (_sql, statementIndex) => statementIndex === failingIndex

    await expect(openAppStore(services)).rejects.toThrow('Injected failure')

    expect([emptyContent, referenceDevice.database.dumpContent()]).toContainEqual(
      database.dumpContent(),
    )
  }
})
