import { act, screen } from '@testing-library/react-native'
import { DeviceEventEmitter } from 'react-native'
import { buildSampleRecord } from '../../dev/records/sampleStudent'
import { renderApp } from '../../test/renderApp'
import { getButton, pressButton } from '../../test/userActions'

async function pressHardwareBack() {
  await act(() => DeviceEventEmitter.emit('hardwareBackPress'))
}

it('closes an open sheet and stays on the screen', async () => {
  await renderApp({ record: buildSampleRecord() })
  await pressButton(/^AP Biology/)
  await pressButton('Try a score')

  await pressHardwareBack()

  expect(getButton('Try a score')).toBeOnTheScreen()
})

it('returns to the previous onboarding step', async () => {
  await renderApp()
  await pressButton('Continue')

  await pressHardwareBack()

  expect(screen.getByText('What grade are you in?')).toBeOnTheScreen()
})
