import { act, screen } from '@testing-library/react-native'
import { AppState, Platform } from 'react-native'
import { buildSampleRecord } from '../../dev/records/sampleStudent'
import { storeBillingModule } from '../../modules/store-billing'
import { expectDisplayedGpas } from '../../test/flows'
import { launchApp, renderApp } from '../../test/renderApp'
import { createTestDevice } from '../../test/testDevice'
import { getButton, pressButton, pressWithoutRendering } from '../../test/userActions'
import { createStoreBilling } from '../platform/storeBilling'

const SUBSCRIBE_LABEL = 'Subscribe for $14.99 a year'

describe.each([
  ['offline', /^Store unavailable, try again$/],
  ['refuse', /declined the purchase/],
  ['pending', /Waiting for approval/],
])('after a purchase in mode %s', (mode, expectedMessage) => {
  beforeEach(async () => {
    const { billing } = await renderApp({ ownedProduct: null })
    billing.updateSettings({ mode })

    await pressButton(SUBSCRIBE_LABEL)
  })

  it('shows the outcome', () => {
    expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage)
  })

  it('keeps the purchase button enabled', () => {
    expect(getButton(SUBSCRIBE_LABEL)).toBeEnabled()
  })
})

it('shows no message after a cancelled purchase', async () => {
  await renderApp({ ownedProduct: null, billingMode: 'cancel' })

  await pressButton(SUBSCRIBE_LABEL)

  expect(screen.queryByRole('alert')).toBeNull()
})

it('buys once on a double tap', async () => {
  const { billing } = await renderApp({ ownedProduct: null })
  jest.spyOn(billing, 'purchase')

  await pressWithoutRendering([SUBSCRIBE_LABEL, SUBSCRIBE_LABEL])

  expect(billing.purchase).toHaveBeenCalledTimes(1)
})

it('loads the prices on Try again', async () => {
  const { billing } = await renderApp({ ownedProduct: null, billingMode: 'offline' })
  billing.updateSettings({ mode: 'ok' })

  await pressButton('Try again')

  expect(getButton(SUBSCRIBE_LABEL)).toBeOnTheScreen()
})

it('says when there is nothing to restore', async () => {
  await renderApp({ ownedProduct: null })

  await pressButton('Restore')

  expect(screen.getByRole('alert')).toHaveTextContent(/^Nothing to restore/)
})

it('unlocks when a purchase is approved outside the app', async () => {
  const { billing } = await renderApp({ ownedProduct: null })

  await act(() => billing.setOwnedProduct('yearly'))

  expect(await screen.findByText('What grade are you in?')).toBeOnTheScreen()
})

it('checks the entitlement on return to the foreground', async () => {
  jest.mocked(AppState.addEventListener).mockClear()
  const { billing } = await renderApp({ billingMode: 'offline' })
  billing.updateSettings({ mode: 'ok' })

  await act(async () =>
    jest.mocked(AppState.addEventListener).mock.calls.forEach(([, listener]) => listener('active')),
  )

  expect(await screen.findByText('What grade are you in?')).toBeOnTheScreen()
})

it('locks after a lapse and shows the same grades after a new purchase', async () => {
  const { billing } = await renderApp({ record: buildSampleRecord() })
  await act(() => billing.setOwnedProduct(null))

  await pressButton(SUBSCRIBE_LABEL)

  expectDisplayedGpas({ weighted: '3.99', unweighted: '3.66' })
})

it('stays locked in a build without the native module', async () => {
  const device = await createTestDevice({ record: buildSampleRecord() })
  device.services.billing = createStoreBilling(storeBillingModule)
  await launchApp(device)

  await pressButton('Restore')

  expect(screen.getByRole('alert')).toHaveTextContent('Store unavailable, try again')
})

it.each([
  ['Terms', 'Subscriptions'],
  ['Privacy', 'What we collect'],
])('opens %s before a purchase', async (linkLabel, expectedHeading) => {
  await renderApp({ ownedProduct: null })

  await pressButton(linkLabel)

  expect(screen.getByRole('heading', { name: expectedHeading })).toBeOnTheScreen()
})

it('links a subscriber from Settings to the manage page of the store', async () => {
  const { services } = await renderApp({ record: buildSampleRecord(), ownedProduct: 'yearly' })
  await pressButton('Settings')

  await pressButton(/^Yearly plan/)

  expect(services.links.openUrl).toHaveBeenCalledWith(
    Platform.select({
      ios: 'https://apps.apple.com/account/subscriptions',
      android:
        'https://play.google.com/store/account/subscriptions?sku=com.capward.app.yearly&package=com.capward.app',
    }),
  )
})
