import { screen } from '@testing-library/react-native'
import { relaunchApp, renderApp } from '../renderApp'
import { pressButton, pressRadio } from '../userActions'

let device

beforeEach(async () => {
  device = await renderApp({ ownedProduct: null })
  await pressRadio(/^Lifetime/)
  await pressButton('Buy once for $29.99')
})

it('check 1: opens Onboarding after Lifetime is bought on a fresh install', () => {
  expect(screen.getByText('What grade are you in?')).toBeOnTheScreen()
})

it('check 1: opens Onboarding without the Paywall after a relaunch', async () => {
  await relaunchApp(device)

  expect(screen.getByText('What grade are you in?')).toBeOnTheScreen()
})
