import { act, screen } from '@testing-library/react-native'
import { createFriendLink } from '../../dev/records/sampleColleges'
import { buildSampleRecord } from '../../dev/records/sampleStudent'
import { completeOnboarding } from '../../test/flows'
import { renderApp } from '../../test/renderApp'
import { openTab, pressButton } from '../../test/userActions'

async function openLinkWhileRunning(url) {
  const device = await renderApp({ record: buildSampleRecord() })
  device.database.statements.length = 0
  await act(() => device.deliverUrl(url))
  return device
}

it('shows the GPA of the friend when the link includes it', async () => {
  await openLinkWhileRunning(createFriendLink({ gpa: { w: 4.1, uw: 3.78 } }))

  expect(screen.getByText('Their GPA: 4.10 weighted · 3.78 unweighted')).toBeOnTheScreen()
})

it('writes nothing when a link opens', async () => {
  const { database } = await openLinkWhileRunning(
    createFriendLink({ custom: [{ name: 'McGill', avgAdmittedGpa: 3.9 }] }),
  )

  expect(database.statements).toEqual([])
})

it('adds a custom school of the friend to the own list', async () => {
  await openLinkWhileRunning(
    createFriendLink({ custom: [{ name: 'McGill', avgAdmittedGpa: 3.9 }] }),
  )

  await pressButton('Add McGill')

  expect(screen.getByText('3 schools in common')).toBeOnTheScreen()
})

it('shows the error for a truncated link', async () => {
  await openLinkWhileRunning(createFriendLink().slice(0, -9))

  expect(screen.getByText('This share could not be read')).toBeOnTheScreen()
})

it('asks for an update for a link with a higher version', async () => {
  await openLinkWhileRunning(createFriendLink({ v: 2 }))

  expect(screen.getByText(/^Update Capward/)).toBeOnTheScreen()
})

it('opens from a pasted message', async () => {
  const { services } = await renderApp({ record: buildSampleRecord() })
  services.sharing.readClipboardText.mockResolvedValue(`my list: ${createFriendLink()} lol`)
  await openTab('Schools')
  await pressButton('Paste a friend’s link')

  await pressButton('Paste')

  expect(screen.getByText('2 schools in common')).toBeOnTheScreen()
})

it('opens a link that arrived at the Paywall once setup is done', async () => {
  await renderApp({ ownedProduct: null, initialUrl: createFriendLink() })
  await pressButton(/^Subscribe/)
  await completeOnboarding()

  await pressButton('Done')

  expect(await screen.findByText('No schools in common')).toBeOnTheScreen()
})
