import { screen } from '@testing-library/react-native'
import { COLLEGE_IDS } from '../../dev/records/sampleColleges'
import { buildSampleRecord } from '../../dev/records/sampleStudent'
import { decodeShareLink } from '../../src/share/shareLink'
import { renderApp } from '../renderApp'
import { getButton, openTab, pressButton } from '../userActions'

const { howard, purdue, temple, oregon } = COLLEGE_IDS
let sharedText

beforeEach(async () => {
  const sender = await renderApp({
    record: buildSampleRecord({ dreamCollegeIds: [howard, purdue, temple] }),
  })
  await openTab('Schools')
  await pressButton('Share')
  await pressButton('Share link')
  sharedText = sender.services.sharing.shareText.mock.lastCall[0]
  await screen.unmount()
})

it('check 10: shares no GPA and no label while GPA sharing is off', () => {
  expect(sharedText).not.toMatch(/\d\.\d|safety|likely|target|reach/i)
  expect(decodeShareLink(sharedText).payload.gpa).toBeNull()
})

it('check 10: shows the one common school and no GPA on a second device', async () => {
  await renderApp({
    record: buildSampleRecord({ dreamCollegeIds: [oregon, howard] }),
    initialUrl: sharedText.split('\n').at(-1),
  })

  expect(await screen.findByText('1 school in common')).toBeOnTheScreen()
  expect(screen.getAllByRole('button')[0]).toBe(getButton(/^Howard University/))
  expect(screen.getByText('Your friend didn’t include a GPA.')).toBeOnTheScreen()
})
