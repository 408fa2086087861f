import { screen } from '@testing-library/react-native'
import { buildFirstTermRecord } from '../../dev/records/buildRecord'
import { expectDisplayedGpas } from '../flows'
import { renderApp } from '../renderApp'
import { moveSlider, openTab, pressButton, typeText } from '../userActions'

const AP_STOP_INDEX = 2
const plannedCourses = ['Biology', 'History', 'Physics'].map((name) => ({
  name,
  targetLetter: 'A',
}))
const record = buildFirstTermRecord([{ finalLetter: 'B' }], {
  terms: [{ year: 10, index: 0, courses: plannedCourses }],
})

it('check 7: raises the projected GPA when a planned course moves to AP', async () => {
  await renderApp({ record })
  await pressButton('What if')

  await moveSlider('Biology level', AP_STOP_INDEX)

  expectDisplayedGpas({ weighted: '4.00', unweighted: '3.75' })
})

it('check 7: leaves the stored data unchanged after Revert', async () => {
  const { database } = await renderApp({ record })
  const expectedContent = database.dumpContent()
  await pressButton('What if')
  await moveSlider('Biology level', AP_STOP_INDEX)

  await pressButton('Revert')

  expectDisplayedGpas({ weighted: '3.75', unweighted: '3.75' })
  expect(database.dumpContent()).toEqual(expectedContent)
})

it('check 8: shows the required AP count for a goal above the ceiling', async () => {
  await renderApp({ record })
  await openTab('Plan')

  await typeText('Goal GPA', '4.2')

  expect(
    screen.getByText(/Move 2 classes up to AP and earn all A’s to reach it: Biology and History\./),
  ).toBeOnTheScreen()
})
