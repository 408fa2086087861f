import { fireEvent, screen } from '@testing-library/react-native'
import { buildFirstTermRecord } from '../../dev/records/buildRecord'
import { COLLEGE_IDS } from '../../dev/records/sampleColleges'
import { relaunchApp, renderApp } from '../../test/renderApp'
import { getButton, openTab, pressButton, setSwitch, typeText } from '../../test/userActions'
import { decodeShareLink } from '../share/shareLink'

const SEARCH_LABEL = 'Search 573 colleges'
const DREAM_LIST = {
  dreamCollegeIds: [COLLEGE_IDS.howard, 'custom'],
  customColleges: [{ id: 'custom', name: 'McGill', state: '', avgAdmittedGpa: 3.9 }],
}

async function openSchools(courses = [{ finalLetter: 'A' }]) {
  const device = await renderApp({ record: buildFirstTermRecord(courses, DREAM_LIST) })
  await openTab('Schools')
  return device
}

it.each([
  [[{ finalLetter: 'A' }], 'Safety'],
  [[{ finalLetter: 'F' }], 'Reach'],
  [[], '—'],
])('with the courses %j labels a college %s', async (courses, expectedLabel) => {
  await openSchools(courses)

  expect(getButton(/^Howard University/)).toHaveTextContent(new RegExp(`${expectedLabel}$`))
})

it('adds a college found by its alias', async () => {
  await openSchools()
  await typeText(SEARCH_LABEL, 'ucla')

  await pressButton('Add University of California, Los Angeles')
  await pressButton('Done')

  expect(getButton('Reorder University of California, Los Angeles, 3 of 3')).toBeOnTheScreen()
})

it('adds a name without results as a custom school', async () => {
  await openSchools()
  await typeText(SEARCH_LABEL, 'Rutgers')
  await pressButton('Add Custom School')
  await typeText('Average GPA', '3,7')
  await typeText('State', 'new jersey')

  await pressButton('Save')

  expect(getButton('Rutgers, Safety, NJ · avg about 3.70')).toBeOnTheScreen()
})

it.each([
  ['mc gill', 'McGill is already on your list.'],
  ['stanford university', 'Stanford University is already in Capward. Search for it to add it.'],
])('points out the duplicate name %j', async (name, expectedError) => {
  await openSchools()
  await pressButton('Add Custom School')
  await typeText('School name', name)

  await pressButton('Save')

  expect(screen.getByRole('alert', { name: expectedError })).toBeOnTheScreen()
})

it('edits a custom school', async () => {
  await openSchools()
  await pressButton(/^McGill/)
  await pressButton('Edit')
  await typeText('Average GPA', '3.5')

  await pressButton('Save')

  expect(getButton('McGill, Safety, avg about 3.50')).toBeOnTheScreen()
})

it('restores a removed school at its index on Undo', async () => {
  await openSchools()
  await pressButton(/^Howard/)
  await pressButton('Remove from my list')

  await pressButton('Undo')

  expect(getButton('Reorder Howard University, 1 of 2')).toBeOnTheScreen()
})

it('keeps the order from a screen-reader move across a relaunch', async () => {
  const device = await openSchools()
  await fireEvent(getButton(/^Reorder McGill/), 'accessibilityAction', {
    nativeEvent: { actionName: 'moveUp' },
  })

  await relaunchApp(device)
  await openTab('Schools')

  expect(getButton('Reorder McGill, 1 of 2')).toBeOnTheScreen()
})

it('shares the GPA once GPA sharing is on', async () => {
  const { services } = await openSchools([{ finalLetter: 'B', level: 'ap' }])
  await pressButton('Share')
  await setSwitch('Include GPA when sharing', true)

  await pressButton('Share link')

  expect(decodeShareLink(services.sharing.shareText.mock.lastCall[0]).payload.gpa).toEqual({
    w: 4,
    uw: 3,
  })
})
