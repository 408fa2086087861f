import { screen } from '@testing-library/react-native'
import { buildRecord } from '../../../dev/records/buildRecord'
import { buildSampleRecord } from '../../../dev/records/sampleStudent'
import { expectDisplayedGpas } from '../../../test/flows'
import { renderApp } from '../../../test/renderApp'
import { navigateBack, pressButton } from '../../../test/userActions'
import { serializeBackup } from '../../backup/backupFile'

const backupText = serializeBackup(buildSampleRecord(), new Date())

async function pickFileInSettings(text) {
  const device = await renderApp({ record: buildRecord() })
  device.services.files.pickTextFile.mockResolvedValue(text)
  device.database.statements.length = 0
  await pressButton('Settings')
  await pressButton('Restore from a backup')
  return device
}

it('shows what the backup holds', async () => {
  await pickFileInSettings(backupText)

  expect(screen.getByText('11th grade · 3.99 weighted · 3.66 unweighted')).toBeOnTheScreen()
})

it('writes nothing before the confirmation', async () => {
  const { database } = await pickFileInSettings(backupText)

  expect(database.statements).toEqual([])
})

it('replaces the record after the confirmation', async () => {
  await pickFileInSettings(backupText)

  await pressButton('Replace my data')
  await navigateBack()

  expectDisplayedGpas({ weighted: '3.99', unweighted: '3.66' })
})

it('names the cause for a bad file', async () => {
  await pickFileInSettings(backupText.slice(0, 500))

  expect(screen.getByRole('alert')).toHaveTextContent(/cut off or damaged/)
})

it('restores in Onboarding a backup that was saved from the Paywall', async () => {
  const oldDevice = await renderApp({ record: buildSampleRecord(), ownedProduct: null })
  await pressButton(/^Save a backup/)
  await screen.unmount()
  const newDevice = await renderApp()
  newDevice.services.files.pickTextFile.mockResolvedValue(
    oldDevice.services.files.shareJson.mock.lastCall[1],
  )

  await pressButton('Restore from a backup')
  await pressButton('Restore')

  expectDisplayedGpas({ weighted: '3.99', unweighted: '3.66' })
})
