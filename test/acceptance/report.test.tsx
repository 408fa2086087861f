import { screen } from '@testing-library/react-native'
import { buildSampleRecord } from '../../dev/records/sampleStudent'
import { renderApp } from '../renderApp'
import { pressButton } from '../userActions'

it('check 11: explains a denied photo permission with a working link to Settings', async () => {
  const { services } = await renderApp({ record: buildSampleRecord() })
  services.photos.requestAddPermission.mockResolvedValue(false)
  await pressButton('Report')

  await pressButton('Save to Photos')
  await pressButton('Open Settings')

  expect(screen.getByRole('alert')).toHaveTextContent(/^Capward can’t save to Photos yet/)
  expect(services.links.openSettings).toHaveBeenCalledTimes(1)
})
