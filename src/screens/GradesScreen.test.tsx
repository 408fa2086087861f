import { screen } from '@testing-library/react-native'
import { buildFirstTermRecord, buildRecord } from '../../dev/records/buildRecord'
import { buildSampleRecord } from '../../dev/records/sampleStudent'
import { relaunchApp, renderApp } from '../../test/renderApp'
import {
  getButton,
  layOutList,
  openTab,
  pressButton,
  pressCheckbox,
  pressRadio,
  typeText,
} from '../../test/userActions'
import { formatSpokenLetter } from '../rules/letterLabels'
import { loadRecord } from '../storage/loadRecord'

const TWO_CLASSES = [{ name: 'Art' }, { name: 'Math' }]

async function openGrid(
  record = buildFirstTermRecord(TWO_CLASSES, {
    terms: [{ year: 9, index: 1, courses: TWO_CLASSES }],
  }),
) {
  const device = await renderApp({ record })
  await openTab('Grades')
  return device
}

describe('letter picker', () => {
  async function typeArtPercent(text) {
    await pressButton('Art, Fall, no grade')
    await pressButton('Enter a percent')
    await typeText('Final grade as a percent', text)
  }

  it('updates both GPAs with each tap', async () => {
    await openGrid()
    await pressButton('Art, Fall, no grade')

    await pressButton('B')

    expect(screen.getByText('3.00 weighted · 3.00 unweighted')).toBeOnTheScreen()
  })

  it('selects the next class after a tap', async () => {
    await openGrid()
    await pressButton('Art, Fall, no grade')

    await pressButton('B')

    expect(getButton('Math, Fall, no grade')).toBeSelected()
  })

  it('takes a percent with a decimal comma', async () => {
    await openGrid()
    await typeArtPercent('88,5')

    await pressButton('Save')

    expect(getButton('Art, Fall, B, 88.5%')).toBeOnTheScreen()
  })

  it('saves a typed percent on Done', async () => {
    await openGrid()
    await typeArtPercent('91')

    await pressButton('Close letter picker')

    expect(getButton('Art, Fall, A, 91%')).toBeOnTheScreen()
  })

  it('does not carry a typed percent over to another cell', async () => {
    await openGrid()
    await typeArtPercent('91')

    await pressButton('Math, Fall, no grade')

    expect(screen.getByLabelText('Final grade as a percent')).toHaveDisplayValue('')
  })

  it('clears the target of an ungraded course in the current term', async () => {
    await openGrid(buildFirstTermRecord([{ name: 'Art', targetLetter: 'D' }]))
    await pressButton('Art, Fall, target D')

    await pressButton('Clear grade')

    expect(getButton('Art, Fall, no grade')).toBeOnTheScreen()
  })

  it('sets the target in a planned term', async () => {
    await openGrid()
    await pressButton('Art, Spring, no grade')

    await pressButton('A')

    expect(getButton('Art, Spring, target A')).toBeOnTheScreen()
  })

  it('flags the missing grades of a term once the next term starts', async () => {
    await openGrid()
    await pressButton('Art, Spring, no grade')

    await pressButton(/^Start Spring/)

    expect(getButton('Art, Fall, grade missing')).toBeOnTheScreen()
  })

  describe('when saving fails', () => {
    beforeEach(async () => {
      const { database } = await openGrid()
      database.shouldFail = (sql) => sql.startsWith('INSERT')
      await pressButton('Art, Fall, no grade')

      await pressButton('B')
    })

    it('shows an error', async () => {
      expect(await screen.findByRole('alert', { name: /couldn’t be saved/ })).toBeOnTheScreen()
    })

    it('shows the stored grade', async () => {
      await screen.findByRole('alert')

      expect(getButton('Art, Fall, no grade')).toBeOnTheScreen()
    })
  })

  it('keeps a grade across a relaunch', async () => {
    const device = await openGrid()
    await pressButton('Art, Fall, no grade')
    await pressButton('B')

    await relaunchApp(device)
    await openTab('Grades')

    expect(getButton('Art, Fall, B')).toBeOnTheScreen()
  })
})

describe('class form', () => {
  beforeEach(async () => {
    await openGrid()
    await pressButton(/^Edit Art/)
  })

  it('suggests the level from the typed name', async () => {
    await typeText('Class name', 'Chem H')

    expect(screen.getByRole('radio', { name: 'Honors' })).toBeChecked()
  })

  it('explains how to convert 5 units to credits', async () => {
    await typeText('Credits per term', '5')

    await pressButton('Save')

    expect(screen.getByRole('alert', { name: /5 units a semester, enter 0.5/ })).toBeOnTheScreen()
  })

  it('asks before it discards typed text', async () => {
    await typeText('Class name', 'Ceramics')

    await pressButton('Close')

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen()
  })

  it('restores a deleted class on Undo', async () => {
    await pressButton('Delete')

    await pressButton('Undo')

    expect(getButton(/^Edit Art/)).toBeOnTheScreen()
  })

  it('restores an unticked term on Undo', async () => {
    await pressCheckbox('Fall')
    await pressButton('Save')

    await pressButton('Undo')

    expect(getButton(/^Art, Fall/)).toBeOnTheScreen()
  })
})

it('adds a summer class to the summer term only', async () => {
  await openGrid()
  await pressButton(/^Add a summer session/)
  await pressCheckbox('Geometry')

  await pressButton('Add 1 class')

  expect(getButton(/^Geometry,/)).toHaveAccessibleName('Geometry, Summer, no grade')
})

it('adds no summer session when its class picker is cancelled', async () => {
  await openGrid()
  await pressButton(/^Add a summer session/)

  await pressButton('Close')

  expect(getButton(/^Add a summer session/)).toBeOnTheScreen()
})

describe('entering the first two years of the sample student', () => {
  const listSemesters = ({ terms }) =>
    terms.filter((term) => term.year <= 10 && term.kind === 'semester')
  const summarizeCourses = (term) =>
    term.courses.map(({ name, level, credits, passFail, finalLetter }) => [
      name,
      level,
      credits,
      passFail,
      finalLetter,
    ])

  function getOptionLabel({ name, level, passFail }) {
    if (passFail) return `${name}, pass/fail`
    return level === 'honors' ? `Honors ${name}` : name
  }

  function listYearTaps(fall, spring) {
    return [
      () => pressRadio(`${fall.year}th grade`),
      () => pressButton('Pick my classes').then(layOutList),
      ...fall.courses.map((course) => () => pressCheckbox(getOptionLabel(course))),
      () => pressButton('Add 6 classes'),
      () => pressButton(`${fall.courses[0].name}, Fall, grade missing`),
      ...[...fall.courses, ...spring.courses].map(
        (course) => () => pressButton(formatSpokenLetter(course.finalLetter)),
      ),
    ]
  }

  it('takes 44 taps and no typing', async () => {
    const expectedTerms = listSemesters(buildSampleRecord())
    const taps = [
      ...listYearTaps(...expectedTerms.slice(0, 2)),
      ...listYearTaps(...expectedTerms.slice(2)),
    ]
    const { database } = await openGrid(
      buildRecord({ current: { year: 11, index: 0 }, rules: { plusMinus: true } }),
    )

    for (const performTap of taps) await performTap()

    expect(listSemesters(await loadRecord(database)).map(summarizeCourses)).toEqual(
      expectedTerms.map(summarizeCourses),
    )
    expect(taps).toHaveLength(44)
  })
})
