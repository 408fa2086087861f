import { fireEvent, screen } from '@testing-library/react-native'
import { buildSampleRecord } from '../../dev/records/sampleStudent'
import { renderApp } from '../../test/renderApp'
import { getButton, navigateBack, pressButton } from '../../test/userActions'

let database

beforeEach(async () => {
  database = (await renderApp({ record: buildSampleRecord({ goal: { weightedTarget: 4.3 } }) }))
    .database
  await pressButton('Try it in What if')
})

it('opens the AP upgrades as a draft that meets the goal', () => {
  expect(screen.getByText(/Weighted goal 4.30: met\./)).toBeOnTheScreen()
})

it('shows a dual class at the top stop under its own name', () => {
  expect(screen.getByRole('adjustable', { name: 'Statistics level' })).toHaveAccessibilityValue({
    text: 'Dual',
  })
})

it('moves a slider through a screen-reader action', async () => {
  const slider = screen.getByRole('adjustable', { name: 'Physics level' })

  await fireEvent(slider, 'accessibilityAction', { nativeEvent: { actionName: 'decrement' } })

  expect(slider).toHaveAccessibilityValue({ text: 'Honors' })
})

it('saves the draft in one transaction on Apply', async () => {
  await pressButton('Apply')

  expect(database.statements.filter((sql) => sql === 'COMMIT')).toHaveLength(1)
})

it('brings the goal within reach after Apply', async () => {
  await pressButton('Apply')

  await navigateBack()

  expect(getButton('Goal 4.30 weighted, Within reach')).toBeOnTheScreen()
})

it('discards the draft after a confirmed exit', async () => {
  await navigateBack()

  await pressButton('Discard changes')

  expect(getButton('Goal 4.30 weighted, Above ceiling')).toBeOnTheScreen()
})
