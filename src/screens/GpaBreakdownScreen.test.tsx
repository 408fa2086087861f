import { screen } from '@testing-library/react-native'
import { buildFirstTermRecord } from '../../dev/records/buildRecord'
import { buildSampleRecord } from '../../dev/records/sampleStudent'
import { renderApp } from '../../test/renderApp'
import { pressButton, pressRadio } from '../../test/userActions'

async function openBreakdown(record) {
  await renderApp({ record })
  await pressButton('How we got this')
}

it.each([
  ['Weighted', '57.80 total points divided by 14.5 credits is 3.99'],
  ['Unweighted', '53.05 total points divided by 14.5 credits is 3.66'],
])('shows the %s sums and their division', async (kindLabel, expectedEquation) => {
  await openBreakdown(buildSampleRecord())

  await pressRadio(kindLabel)

  expect(screen.getByLabelText(expectedEquation)).toBeOnTheScreen()
})

it('shows the transcript GPA', async () => {
  await openBreakdown(buildSampleRecord())

  expect(screen.getByText('3.89')).toBeOnTheScreen()
})

it.each([
  [{ passFail: true }, 'Left out: pass/fail'],
  [{ excluded: true }, 'Left out by you'],
  [{}, 'Left out: no grade'],
])('gives the reason for leaving out the course %j', async (courseSpec, expectedReason) => {
  await openBreakdown(buildFirstTermRecord([{ finalLetter: 'A' }, { name: 'Art', ...courseSpec }]))

  expect(screen.getByText(expectedReason)).toBeOnTheScreen()
})
