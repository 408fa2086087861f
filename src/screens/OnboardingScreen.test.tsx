import { screen } from '@testing-library/react-native'
import { renderApp } from '../../test/renderApp'
import { pressButton, pressRadio } from '../../test/userActions'
import { loadRecord } from '../storage/loadRecord'

it('preselects the current term from the date', async () => {
  await renderApp()
  await pressButton('Continue')

  await pressRadio(/^Quarters/)

  expect(screen.getByRole('radio', { name: 'Q2' })).toBeChecked()
})

it('opens Home on the chosen year and term after Done', async () => {
  await renderApp()
  await pressRadio(/^11th grade/)
  await pressButton('Continue')
  await pressRadio(/^Trimesters/)
  await pressButton('Continue')
  await pressButton('Add my classes')

  await pressButton('Done')

  expect(screen.getByText('Junior year').parent).toHaveTextContent(/Winter trimester/)
})

it('stores the chosen rules preset', async () => {
  const { database } = await renderApp()
  await pressButton('Continue')
  await pressButton('Continue')
  await pressRadio(/^7-point, plus and minus/)

  await pressButton('Add my classes')

  expect((await loadRecord(database)).ruleSet).toMatchObject({ scale: '7pt', plusMinus: true })
})
