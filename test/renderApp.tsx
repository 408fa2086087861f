import { render, screen } from '@testing-library/react-native'
import { App } from '../App'
import { createTestDevice } from './testDevice'

export async function launchApp(device) {
  await render(<App services={device.services} />)
  await screen.findAllByRole('button')
}

/** Launches the whole app on a new test device, and returns the device. */
export async function renderApp(deviceOptions?) {
  const device = await createTestDevice(deviceOptions)
  await launchApp(device)
  return device
}

export async function relaunchApp(device) {
  await screen.unmount()
  await launchApp(device)
}
