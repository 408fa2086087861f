import { screen } from '@testing-library/react-native'
import { buildFirstTermRecord } from '../../dev/records/buildRecord'
import { renderApp } from '../renderApp'
import { pressButton, pressRadio, typeText } from '../userActions'

beforeEach(() => renderApp({ record: buildFirstTermRecord([{ name: 'Biology' }]) }))

async function enterCategories(weightsByName) {
  await pressButton('Enter my own categories')
  for (const [index, [name, weight]] of Object.entries(weightsByName).entries()) {
    if (index > 0) await pressButton('Add category')
    await typeText(`Category ${index + 1} name`, name)
    await typeText(`Category ${index + 1} weight`, String(weight))
  }
  await pressButton('Save')
}

async function typeExamInputs(currentPct, finalWeightPct) {
  await pressButton('Final exam')
  await typeText('My grade now', currentPct)
  await typeText('Final is worth', finalWeightPct)
}

it('check 4: shows an A as not reachable at 85% with a final worth 20', async () => {
  await pressButton(/^Biology/)
  await enterCategories({ Tests: 40, Homework: 20, Labs: 20, Final: 20 })
  for (const name of ['Tests', 'Homework', 'Labs']) {
    await pressButton(`Add score to ${name}`)
    await typeText('Score', '85')
    await typeText('Out of', '100')
    await pressButton('Save')
  }
  await pressButton('Final exam')

  await pressRadio('A')

  expect(screen.getByText('Not reachable — best possible: B (88%)')).toBeOnTheScreen()
  expect(screen.getByText('An A would take 110% on the final.')).toBeOnTheScreen()
})

// A 0 on that final leaves 78.4%, so the A is not locked in. See docs/calculations.md.
it('check 5: requires 58% for an A at 98% with a final worth 20', async () => {
  await typeExamInputs('98', '20')

  await pressRadio('A')

  expect(screen.getByLabelText('58% on the final gets you an A')).toBeOnTheScreen()
})

it.each([
  ['C', '20'],
  ['A', '5'],
])(
  'check 5: shows %s as already locked in at 98%% with a final worth %s',
  async (letter, finalWeightPct) => {
    await typeExamInputs('98', finalWeightPct)

    await pressRadio(letter)

    expect(screen.getByRole('heading', { name: 'Already locked in' })).toBeOnTheScreen()
  },
)
