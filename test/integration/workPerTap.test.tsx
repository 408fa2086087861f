import { screen } from '@testing-library/react-native'
import { buildFirstTermRecord } from '../../dev/records/buildRecord'
import { buildSampleRecord } from '../../dev/records/sampleStudent'
import { loadRecord } from '../../src/storage/loadRecord'
import { renderApp } from '../renderApp'
import {
  getButton,
  moveSlider,
  openTab,
  pressButton,
  pressWithoutRendering,
  typeText,
} from '../userActions'

/** Each render of a `Text` creates a new style array, so a changed identity reveals a render. */
function trackTextRenders() {
  const listTexts = (root) =>
    root.queryAll((element) => element.type === 'Text', { includeSelf: true })
  const previousStyles = new Set(listTexts(screen.container).map((text) => text.props.style))
  return (root) => listTexts(root).some((text) => !previousStyles.has(text.props.style))
}

async function measureWork(database, performAction) {
  const hasRendered = trackTextRenders()
  const previousRowCount = database.countChangedRows()
  database.statements.length = 0
  await performAction()
  const writes = {
    transactionCount: database.statements.filter((sql) => sql === 'COMMIT').length,
    rowCount: database.countChangedRows() - previousRowCount,
  }
  return { writes, hasRendered }
}

function getHiddenHeading(name) {
  return screen.getByRole('heading', { name, includeHiddenElements: true })
}

describe('one grade tap', () => {
  let work

  beforeEach(async () => {
    const { database } = await renderApp({ record: buildSampleRecord() })
    for (const tabName of ['Plan', 'Schools', 'Grades']) await openTab(tabName)
    await pressButton('Spanish III, Fall, A')
    work = await measureWork(database, () => pressButton('B'))
  })

  it('writes one row in one transaction', () => {
    expect(work.writes).toEqual({ transactionCount: 1, rowCount: 1 })
  })

  it('renders only the graded cell and the next one', () => {
    const gridButtons = screen.getAllByRole('button', { name: /^Edit |, (Fall|Spring),/ })

    expect(
      gridButtons.filter(work.hasRendered).map(({ props }) => props.accessibilityLabel),
    ).toEqual(['Spanish III, Fall, B', 'Computer Science, Fall, A'])
  })

  it('renders no hidden screen', () => {
    expect(
      ['Junior year', 'Plan ahead', 'Dream schools'].filter((name) =>
        work.hasRendered(getHiddenHeading(name)),
      ),
    ).toEqual([])
  })
})

describe('one new score', () => {
  let work

  beforeEach(async () => {
    const { database } = await renderApp({ record: buildSampleRecord() })
    await pressButton(/^AP Biology/)
    await pressButton('Add score to Labs')
    await typeText('Score', '30')
    work = await measureWork(database, () => pressButton('Save'))
  })

  it('writes one row in one transaction', () => {
    expect(work.writes).toEqual({ transactionCount: 1, rowCount: 1 })
  })

  it('renders only the rows whose effect on the percent changes', () => {
    const names = [
      'Cell structure',
      'Genetics',
      'Enzyme lab',
      'Osmosis lab',
      'Chapter 4',
      'Chapter 5',
    ]

    expect(names.filter((name) => work.hasRendered(getButton(new RegExp(`^${name}`))))).toEqual([
      'Enzyme lab',
      'Osmosis lab',
    ])
  })

  it('does not render Home', () => {
    expect(work.hasRendered(getHiddenHeading('Junior year'))).toBe(false)
  })
})

describe('one slider step', () => {
  let work

  beforeEach(async () => {
    const { database } = await renderApp({ record: buildSampleRecord() })
    await pressButton('What if')
    work = await measureWork(database, () => moveSlider('Physics level', 1))
  })

  it('writes nothing', () => {
    expect(work.writes).toEqual({ transactionCount: 0, rowCount: 0 })
  })

  it('renders only the card of that class', () => {
    expect(
      screen
        .getAllByRole('adjustable')
        .filter(work.hasRendered)
        .map(({ props }) => props['aria-label']),
    ).toEqual(['Physics level', 'Physics target'])
  })
})

it('stores thirty letter picker taps in order when no render happens between them', async () => {
  const expectedLetters = [...'ABCDFFDCBAAABBCCDDFFACBDFDBCAF']
  const { database } = await renderApp({
    record: buildFirstTermRecord(
      expectedLetters.map((_letter, index) => ({ name: `Class ${index}` })),
    ),
  })
  await openTab('Grades')
  await pressButton('Class 0, Fall, no grade')

  await pressWithoutRendering(expectedLetters)

  expect(
    (await loadRecord(database)).terms[0].courses.map(({ finalLetter }) => finalLetter),
  ).toEqual(expectedLetters)
})
