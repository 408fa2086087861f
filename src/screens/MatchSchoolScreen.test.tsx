import { screen } from '@testing-library/react-native'
import { buildFirstTermRecord } from '../../dev/records/buildRecord'
import { renderApp } from '../../test/renderApp'
import { pressButton, typeText } from '../../test/userActions'
import { loadRecord } from '../storage/loadRecord'

const FIELD_LABEL = 'The GPA in your school portal'
let database

beforeEach(async () => {
  database = (await renderApp({ record: buildFirstTermRecord([{ finalLetter: 'B+' }]) })).database
  await pressButton('Match my school')
})

it('stores the selected rule set on Apply', async () => {
  await typeText(FIELD_LABEL, '3,30')

  await pressButton('Apply')

  expect((await loadRecord(database)).ruleSet.plusMinus).toBe(true)
})

it('stores the previous rule set again on Undo', async () => {
  await typeText(FIELD_LABEL, '3.3')
  await pressButton('Apply')

  await pressButton('Undo')

  expect((await loadRecord(database)).ruleSet.plusMinus).toBe(false)
})

it('shows five results initially', async () => {
  await typeText(FIELD_LABEL, '3.3')

  expect(screen.getAllByRole('radio', { name: /-point/ })).toHaveLength(5)
})

it('shows the difference of the closest rule set when none matches', async () => {
  await typeText(FIELD_LABEL, '2.5')

  expect(screen.getByRole('alert')).toHaveTextContent(/The closest is 0.500 away/)
})

it('shows an inline error for a GPA out of range', async () => {
  await typeText(FIELD_LABEL, '92')

  expect(screen.getByRole('alert')).toHaveTextContent('Enter a GPA from 0 to 8, like 3.85.')
})
