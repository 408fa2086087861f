import * as fc from 'fast-check'
import { parseBackup, serializeBackup } from '../../src/backup/backupFile'
import { openAppStore } from '../../src/state/appStore'
import { PROPERTY_OPTIONS } from '../propertyOptions'
import { ACTION_NAMES, buildActionRecord, runAction } from '../recordActions'
import { createTestStore } from '../testStore'

const OPTIONS = { ...PROPERTY_OPTIONS, numRuns: 100 }
const record = buildActionRecord()

function createSequenceArbitrary(actionNames = ACTION_NAMES) {
  return fc.array(fc.tuple(fc.constantFrom(...actionNames), fc.integer({ min: 1, max: 1e9 })), {
    minLength: 20,
    maxLength: 60,
  })
}

async function runSequence(sequence) {
  const device = await createTestStore(record)
  for (const [actionName, seed] of sequence) await runAction(device.store, actionName, seed)
  return device
}

async function expectSameRecordAfterRelaunch({ store, services }) {
  expect((await openAppStore(services)).getState().record).toEqual(store.getState().record)
}

it('loads the same record after any sequence of actions and a relaunch', async () => {
  const property = fc.asyncProperty(createSequenceArbitrary(), async (sequence) => {
    await expectSameRecordAfterRelaunch(await runSequence(sequence))
  })

  await fc.assert(property, OPTIONS)
})

it('loads the same record after overlapping actions of which some fail', async () => {
  const property = fc.asyncProperty(
    createSequenceArbitrary(),
    fc.integer({ min: 5, max: 20 }),
    async (sequence, failureInterval) => {
      const device = await createTestStore(record)
      device.database.shouldFail = (_sql, statementIndex) => statementIndex % failureInterval === 1

      await Promise.all(
        sequence.map(([actionName, seed]) => runAction(device.store, actionName, seed)),
      )

      device.database.shouldFail = () => false
      await expectSameRecordAfterRelaunch(device)
    },
  )

  await fc.assert(property, OPTIONS)
})

it('accepts the backup of any record that actions can produce', async () => {
  const property = fc.asyncProperty(createSequenceArbitrary(), async (sequence) => {
    const expectedRecord = (await runSequence(sequence)).store.getState().record

    expect(parseBackup(serializeBackup(expectedRecord, new Date())).record).toEqual(expectedRecord)
  })

  await fc.assert(property, OPTIONS)
})

it('changes no locked term through any action but unlock and restore', async () => {
  const actionNames = ACTION_NAMES.filter(
    (name) => name !== 'unlockTerm' && name !== 'restoreBackup',
  )
  const lockedTerms = record.terms.filter(({ status }) => status === 'locked')
  const property = fc.asyncProperty(createSequenceArbitrary(actionNames), async (sequence) => {
    const { store } = await runSequence(sequence)

    expect(store.getState().record.terms).toEqual(expect.arrayContaining(lockedTerms))
  })

  await fc.assert(property, OPTIONS)
})
