import { screen } from '@testing-library/react-native'
import { buildFirstTermRecord, buildRecord } from '../../dev/records/buildRecord'
import { renderApp } from '../../test/renderApp'
import { getButton, openTab, pressButton } from '../../test/userActions'

const lockedRecord = buildRecord({
  terms: [{ year: 9, index: 0, status: 'locked', courses: [{ finalLetter: 'A' }] }],
})

it('takes the live letter as the final grade with one tap', async () => {
  await renderApp({
    record: buildFirstTermRecord([{ categories: [{ scores: [{ earned: 85 }] }] }]),
  })
  await pressButton('Wrap up term')

  await pressButton('Use B from your scores for English')

  expect(getButton('English, final grade: B')).toBeOnTheScreen()
})

it('locks a past term from the grid', async () => {
  await renderApp({
    record: buildFirstTermRecord([{ finalLetter: 'A' }], { current: { year: 9, index: 1 } }),
  })
  await openTab('Grades')
  await pressButton('Wrap up Fall')
  await pressButton('Lock Term')

  await pressButton('Lock Fall')

  expect(screen.getByText('Fall 9 is locked and on your transcript.')).toBeOnTheScreen()
})

it('makes the grades editable again after a confirmed unlock', async () => {
  await renderApp({ record: lockedRecord })
  await pressButton('Wrap up term')
  await pressButton('Unlock')

  await pressButton('Unlock Fall')

  expect(getButton('English, final grade: A')).toBeOnTheScreen()
})

it('starts the next term from Home while the current term is locked', async () => {
  await renderApp({ record: lockedRecord })

  await pressButton('Start Spring')

  expect(screen.getByText('Spring semester')).toBeOnTheScreen()
})
