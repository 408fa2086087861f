import { screen } from '@testing-library/react-native'
import { buildFirstTermRecord } from '../../dev/records/buildRecord'
import { renderApp } from '../renderApp'
import { navigateBack, openTab, pressButton } from '../userActions'

beforeEach(async () => {
  await renderApp({
    record: buildFirstTermRecord([{ name: 'English', finalLetter: 'A' }, { name: 'Precalculus' }]),
  })
  await pressButton('Wrap up term')
})

it('check 9: refuses Lock Term while a course has no final letter', async () => {
  await pressButton('Lock Term')

  expect(screen.getByRole('alert')).toHaveTextContent('Precalculus still needs a final grade.')
})

it('check 9: makes the term read-only once the letter is filled and the term is locked', async () => {
  await pressButton('Precalculus, final grade: no grade')
  await pressButton('B')
  await pressButton('Lock Term')
  await pressButton('Lock Fall')
  await navigateBack()
  await openTab('Grades')

  await pressButton('Precalculus, Fall, B, locked')

  expect(screen.getByRole('button')).toHaveAccessibleName('View or unlock the term')
})
