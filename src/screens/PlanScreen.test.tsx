import { screen } from '@testing-library/react-native'
import { buildRecord } from '../../dev/records/buildRecord'
import { generateRecord } from '../../dev/records/generateRecord'
import { buildSampleRecord } from '../../dev/records/sampleStudent'
import sampleStudent from '../../dev/records/sampleStudent.json'
import { renderApp } from '../../test/renderApp'
import { getButton, openTab, pressButton, pressRadio, typeText } from '../../test/userActions'

async function openPlan(record = buildSampleRecord()) {
  await renderApp({ record })
  await openTab('Plan')
}

it('shows the figures of the sample student', async () => {
  await openPlan()

  const labels = screen
    .getAllByLabelText(/^(Average needed|Credits left|Your ceiling)/)
    .map((element) => element.props['aria-label'])
  expect(labels).toEqual(['Average needed, 4.40', 'Credits left, 10', 'Your ceiling, 4.19'])
})

it('shows a stepped goal on Home', async () => {
  await openPlan()

  await pressButton('Raise the goal')
  await openTab('Home')

  expect(getButton('Goal 4.20 weighted, Above ceiling')).toBeOnTheScreen()
})

it('invites setting a goal on Home after the goal is cleared', async () => {
  await openPlan()

  await pressButton('Clear goal')
  await openTab('Home')

  expect(getButton(/^Set a goal GPA/)).toBeOnTheScreen()
})

it.each([
  ['four', 'Use digits only, like 8 or 8.5.'],
  ['45', 'Enter a goal from 1.00 to 5.00.'],
])('shows an inline error for the goal %j', async (text, expectedError) => {
  await openPlan()

  await typeText('Goal GPA', text)

  expect(screen.getByRole('alert')).toHaveTextContent(expectedError)
})

it('keeps a typed goal when the kind changes before the field loses the focus', async () => {
  await openPlan()
  await typeText('Goal GPA', '4.1')

  await pressRadio('Unweighted')
  await pressRadio('Weighted')

  expect(screen.getByLabelText('Goal GPA')).toHaveDisplayValue('4.10')
})

it('keeps the previous goal when typing ends in an invalid one', async () => {
  await openPlan()

  await typeText('Goal GPA', '4')
  await typeText('Goal GPA', '45')
  await openTab('Home')

  expect(getButton(/^Goal 4.15 weighted/)).toBeOnTheScreen()
})

it('says why AP cannot lift an unweighted goal', async () => {
  await openPlan()
  await pressRadio('Unweighted')

  await typeText('Goal GPA', '3.95')

  expect(
    screen.getByText(/^Not reachable even with all AP\. AP classes add nothing/),
  ).toBeOnTheScreen()
})

it('plans a year of six classes in four taps', async () => {
  await openPlan(buildSampleRecord({ terms: sampleStudent.terms.filter(({ year }) => year < 12) }))

  for (const name of [/^Senior year/, 'Add a class', 'Select all', 'Add 6 classes']) {
    await pressButton(name)
  }

  expect(getButton('Senior year, 6 classes · 6 credits')).toBeOnTheScreen()
})

it('updates the projection when a target changes', async () => {
  await openPlan()
  await pressButton('AP Biology, Spring, target A minus')

  await pressButton('F')

  expect(screen.getByText('On your targets you graduate with 4.01')).toBeOnTheScreen()
})

const goal = { weightedTarget: 4.3, unweightedTarget: 1 }

it.each([
  ['a freshman without grades', buildRecord({ goal })],
  [
    'a senior in the last term',
    generateRecord({ goal, current: { year: 12, index: 1 }, classesPerYear: 2 }),
  ],
  [
    'only pass/fail classes',
    buildRecord({ goal, terms: [{ year: 10, index: 0, courses: [{ passFail: true }] }] }),
  ],
  ['a cap of 4.0', buildSampleRecord({ goal, rules: { weightedCap: 4 } })],
])('shows no NaN, infinite or negative figure for %s', async (_description, record) => {
  await openPlan(record)
  await pressButton('What if')

  expect(screen.queryAllByText(/NaN|Infinity|-\d/, { includeHiddenElements: true })).toEqual([])
})
