import { screen } from '@testing-library/react-native'
import { buildFirstTermRecord } from '../../dev/records/buildRecord'
import { addTypedClass, completeOnboarding, expectDisplayedGpas } from '../flows'
import { renderApp } from '../renderApp'
import { navigateBack, openTab, pressButton, setSwitch, typeText } from '../userActions'

const AP_BIO = { name: 'AP Bio', level: 'ap', finalLetter: 'A' }

async function addOneCreditClass(name) {
  await addTypedClass(name)
  await pressButton(new RegExp(`^Edit ${name}`))
  await typeText('Credits per term', '1')
  await pressButton('Save')
}

it('check 2: shows 3.50 unweighted and 4.00 weighted for an AP A and a regular B', async () => {
  await renderApp()
  await completeOnboarding()
  await addOneCreditClass('AP Bio')
  await addOneCreditClass('English')

  await pressButton('AP Bio, Fall, no grade')
  await pressButton('A')
  await pressButton('B')
  await pressButton('Done')

  expectDisplayedGpas({ weighted: '4.00', unweighted: '3.50' })
})

it('check 3: shows the value of an AP A as 4.5 under a cap of 4.5', async () => {
  await renderApp({ record: buildFirstTermRecord([AP_BIO]) })
  await pressButton('Settings')
  await pressButton(/^Grading rules/)
  await setSwitch('Weighted cap', true)
  await typeText('Cap', '4.5')
  await pressButton('Save rules')
  await navigateBack()
  await navigateBack()

  await pressButton('How we got this')

  expect(
    screen.getByLabelText('AP Bio, A, Points 4.0, Bonus +1.0, Value 4.5, Credits 1, cap applied'),
  ).toBeOnTheScreen()
})

it('check 6: keeps both GPAs unchanged when a pass/fail class is added', async () => {
  await renderApp({ record: buildFirstTermRecord([AP_BIO, { name: 'English', finalLetter: 'B' }]) })
  await openTab('Grades')

  await addTypedClass('Gym')
  await pressButton(/^Edit Gym/)
  await setSwitch('Pass/fail', true)
  await pressButton('Save')
  await pressButton('Gym, Fall, no grade')
  await pressButton('F')
  await openTab('Home')

  expectDisplayedGpas({ weighted: '4.00', unweighted: '3.50' })
})
