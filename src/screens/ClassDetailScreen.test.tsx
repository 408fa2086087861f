import { screen } from '@testing-library/react-native'
import { buildFirstTermRecord } from '../../dev/records/buildRecord'
import { buildSampleRecord } from '../../dev/records/sampleStudent'
import { expectDisplayedGpas } from '../../test/flows'
import { renderApp } from '../../test/renderApp'
import {
  getButton,
  navigateBack,
  pressButton,
  pressRadio,
  setSwitch,
  typeText,
} from '../../test/userActions'

const CATEGORIES = [
  { name: 'Tests', weightPct: 50, scores: [{ name: 'Cells', earned: 44, possible: 50 }] },
  { name: 'Labs', weightPct: 50 },
]

async function openClass(courseSpec = { categories: CATEGORIES }) {
  const device = await renderApp({
    record: buildFirstTermRecord([{ name: 'Biology', ...courseSpec }]),
  })
  await pressButton(/^Biology/)
  return device
}

it('shows the live percent and letter of the AP Biology of the sample student', async () => {
  await renderApp({ record: buildSampleRecord() })

  await pressButton('AP Biology, B plus, 88.8%, 94.5% on the final gets an A−')

  expect(screen.getByLabelText('Right now: B plus, 88.8%')).toBeOnTheScreen()
})

it('creates the categories of a template with one tap', async () => {
  await openClass({})

  await pressButton(/^A typical split/)

  expect(screen.getAllByRole('button', { name: /^Add score to/ })).toHaveLength(4)
})

it('takes a final letter for a class without categories', async () => {
  await openClass({})
  await pressButton('Enter a letter or percent')

  await pressButton('B')

  expect(screen.getByLabelText('Final grade: B')).toBeOnTheScreen()
})

it('prefills the last possible points of the category', async () => {
  await openClass()

  await pressButton('Add score to Tests')

  expect(screen.getByLabelText('Out of')).toHaveDisplayValue('50')
})

it.each(['8,5', '85%'])('reads the score %j out of 10 as 85 percent', async (text) => {
  await openClass({ categories: [{}] })
  await pressButton('Add score')
  await typeText('Score', text)
  await typeText('Out of', '10')

  await pressButton('Save')

  expect(screen.getByLabelText('Right now: B, 85%')).toBeOnTheScreen()
})

it('feeds a new score into the GPA on Home', async () => {
  await openClass()
  await pressButton('Add score to Tests')
  await typeText('Score', '50')
  await pressButton('Save')

  await navigateBack()

  expectDisplayedGpas({ weighted: '4.00', unweighted: '4.00' })
})

it.each([
  ['Score', '-4', 'Enter a number that isn’t negative.'],
  ['Score', 'ten', 'Use digits only, like 8 or 8.5.'],
  ['Out of', '0', 'Must be more than 0.'],
  ['Score', '40', 'Pick a category.'],
])('keeps %s %j beside the error %j', async (label, text, expectedError) => {
  await openClass()
  await pressButton('Add score')
  await typeText(label, text)

  await pressButton('Save')

  expect(screen.getByRole('alert', { name: expectedError })).toBeOnTheScreen()
  expect(screen.getByLabelText(label)).toHaveDisplayValue(text)
})

it('leaves a dropped score out of the percent', async () => {
  await openClass()
  await pressButton(/^Cells/)
  await setSwitch('Dropped or excused', true)

  await pressButton('Save')

  expect(screen.getByLabelText('Right now: no grade')).toBeOnTheScreen()
})

it('restores a deleted score on Undo', async () => {
  await openClass()
  await pressButton(/^Cells/)
  await pressButton('Delete')

  await pressButton('Undo')

  expect(getButton('Cells, 44 out of 50')).toBeOnTheScreen()
})

it('shows the total while the weights do not add up to 100', async () => {
  await openClass()
  await pressButton('Edit weights')

  await typeText('Category 2 weight', '30')

  expect(screen.getByRole('alert')).toHaveTextContent('Weights add up to 80%, not 100%.')
})

it('unticks the suggested final when its name becomes Final project', async () => {
  await openClass()
  await pressButton('Edit weights')
  await typeText('Category 2 name', 'Final')

  await typeText('Category 2 name', 'Final project')

  expect(screen.getByRole('checkbox', { name: 'Category 2 is the final exam' })).not.toBeChecked()
})

it('hides the screen from screen readers while a sheet is open', async () => {
  await openClass()

  await pressButton('Edit weights')

  expect(screen.queryByRole('button', { name: 'Try a score' })).toBeNull()
})

it('says on Final Exam that the final already has a score', async () => {
  await openClass({
    categories: [CATEGORIES[0], { weightPct: 50, isFinal: true, scores: [{ earned: 50 }] }],
  })

  await pressButton('Final exam')

  expect(screen.getByText(/^You already entered 50% for this final/)).toBeOnTheScreen()
})

it('switches from an overriding final grade to the scores', async () => {
  await openClass({ categories: CATEGORIES, finalLetter: 'D' })

  await pressButton('Use my scores instead')
  await navigateBack()

  expectDisplayedGpas({ weighted: '3.00', unweighted: '3.00' })
})

describe('Try a score', () => {
  let database

  beforeEach(async () => {
    database = (await openClass()).database
    database.statements.length = 0
    await pressButton('Try a score')
    await typeText('Score', '48')
  })

  it('shows the resulting percent and letter', () => {
    expect(screen.getByLabelText('With this score, 92% A')).toBeOnTheScreen()
  })

  it('shows the resulting GPA', () => {
    expect(screen.getByText('GPA 4.00 weighted · 4.00 unweighted')).toBeOnTheScreen()
  })

  it('shows the points required for the chosen letter', async () => {
    await pressRadio('B')

    expect(screen.getByText('You need 36 out of 50 for a B.')).toBeOnTheScreen()
  })

  it('writes nothing', () => {
    expect(database.statements).toEqual([])
  })
})
