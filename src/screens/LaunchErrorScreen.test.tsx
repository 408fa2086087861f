import { screen } from '@testing-library/react-native'
import { buildSampleRecord } from '../../dev/records/sampleStudent'
import { launchApp, renderApp } from '../../test/renderApp'
import { createTestDevice } from '../../test/testDevice'
import { pressButton } from '../../test/userActions'

it('opens the grades on Retry after a database error', async () => {
  const device = await createTestDevice({ record: buildSampleRecord() })
  device.database.shouldFail = (_sql, statementIndex) => statementIndex === 0
  await launchApp(device)

  await pressButton('Retry')

  expect(await screen.findByText('Junior year')).toBeOnTheScreen()
})

it('asks for an update when the database is from a newer version', async () => {
  const device = await createTestDevice()
  await device.database.execAsync('PRAGMA user_version = 99')

  await launchApp(device)

  expect(screen.getByText('Update Capward')).toBeOnTheScreen()
})

it('shows the error screen when a screen throws during a render', async () => {
  jest.mocked(console.error).mockImplementation(() => {})

  await renderApp({ record: buildSampleRecord({ rules: { letterPoints: null } }) })

  expect(screen.getByText('Something went wrong')).toBeOnTheScreen()
})
