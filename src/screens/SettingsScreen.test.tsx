import { screen } from '@testing-library/react-native'
import { buildFirstTermRecord } from '../../dev/records/buildRecord'
import { relaunchApp, renderApp } from '../../test/renderApp'
import { navigateBack, pressButton, pressRadio, setSwitch, typeText } from '../../test/userActions'
import { loadRecord } from '../storage/loadRecord'
import { darkColors } from '../theme/colors'

let device

beforeEach(async () => {
  device = await renderApp({ record: buildFirstTermRecord([{ level: 'ap', finalLetter: 'B+' }]) })
  await pressButton('Settings')
})

it('keeps the dark theme across a relaunch', async () => {
  await pressRadio('Dark')

  await relaunchApp(device)

  expect(screen.getByText('Freshman year')).toHaveStyle({ color: darkColors.text })
})

describe('grading rules', () => {
  beforeEach(() => pressButton(/^Grading rules/))

  it('shows the resulting GPA before saving', async () => {
    await setSwitch('Plus and minus grades', true)

    expect(screen.getByLabelText('Your weighted GPA, 4.30')).toBeOnTheScreen()
  })

  it('saves a decimal cutoff and a letter that is switched off', async () => {
    await pressButton(/^Advanced/)
    await typeText('A starts at', '89.5')
    await setSwitch('Use D', false)

    await pressButton('Save rules')

    expect((await loadRecord(device.database)).ruleSet.letterCutoffs).toEqual({
      A: 89.5,
      B: 80,
      C: 70,
    })
  })

  it('shows an inline error for cutoffs that do not descend', async () => {
    await pressButton(/^Advanced/)

    await typeText('A starts at', '75')

    expect(await screen.findByRole('alert', { name: 'Must be below 75.' })).toBeOnTheScreen()
  })

  it('keeps a stored custom cutoff when plus/minus is switched on and off', async () => {
    await pressButton(/^Advanced/)
    await typeText('A starts at', '89.5')
    await pressButton('Save rules')

    await setSwitch('Plus and minus grades', true)
    await setSwitch('Plus and minus grades', false)

    expect(screen.getByLabelText('A starts at')).toHaveDisplayValue('89.5')
  })

  it('ignores invalid points of a letter that whole letters hide', async () => {
    await pressButton(/^Advanced/)
    await setSwitch('Plus and minus grades', true)
    await typeText('A minus points', '')

    await setSwitch('Plus and minus grades', false)

    expect(screen.getByLabelText('Your weighted GPA, 4.00')).toBeOnTheScreen()
  })

  it('shows the previous rules again on Undo', async () => {
    await typeText('AP bonus', '2')
    await pressButton('Save rules')

    await pressButton('Undo')

    expect(screen.getByLabelText('AP bonus')).toHaveDisplayValue('1.0')
  })

  it('asks before leaving with unsaved changes', async () => {
    await pressRadio('7-point')

    await navigateBack()

    expect(screen.getByText('Leave without saving?')).toBeOnTheScreen()
  })
})

describe('school year', () => {
  beforeEach(() => pressButton(/^School year/))

  it('moves the current term', async () => {
    await pressRadio('Spring 10')

    expect(screen.getByText(/You’re in 10th grade, spring semester/)).toBeOnTheScreen()
  })

  it('changes the term system of a year without classes', async () => {
    await pressRadio('Quarters in 10th grade')

    expect(screen.getByRole('radio', { name: 'Q4 10' })).toBeOnTheScreen()
  })

  it('offers no term system for a year with classes', () => {
    expect(screen.queryByRole('radio', { name: 'Quarters in 9th grade' })).toBeNull()
  })
})
