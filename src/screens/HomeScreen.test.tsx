import { screen } from '@testing-library/react-native'
import { buildFirstTermRecord, buildRecord } from '../../dev/records/buildRecord'
import { buildSampleRecord } from '../../dev/records/sampleStudent'
import { expectDisplayedGpas } from '../../test/flows'
import { renderApp } from '../../test/renderApp'
import { getButton, pressButton, pressCheckbox } from '../../test/userActions'
import { moveCurrentTerm } from '../terms/schedule'

function buildSummerRecord() {
  const record = buildFirstTermRecord([{ finalLetter: 'A' }], {
    terms: [{ year: 9, index: 2, kind: 'summer' }],
  })
  return { ...record, terms: moveCurrentTerm(record.terms, record.terms[2].id) }
}

it('shows both GPAs of the sample student', async () => {
  await renderApp({ record: buildSampleRecord() })

  expectDisplayedGpas({ weighted: '3.99', unweighted: '3.66' })
})

it('gives the chart a text summary', async () => {
  await renderApp({ record: buildFirstTermRecord([{ level: 'ap', finalLetter: 'B' }]) })

  expect(screen.getByRole('img')).toHaveAccessibleName(
    'GPA by term. Fall 9: 4.00 weighted · 3.00 unweighted',
  )
})

it('opens the grid after the first class is added', async () => {
  await renderApp({ record: buildRecord() })
  await pressButton('Add your first class')
  await pressCheckbox('Geometry')

  await pressButton('Add 1 class')

  expect(getButton('Geometry, Fall, no grade')).toBeOnTheScreen()
})

it('adds classes to the summer term while it is the current one', async () => {
  await renderApp({ record: buildSummerRecord() })

  await pressButton('Add this term’s classes')

  expect(screen.getByText(/credits each in Summer/)).toBeOnTheScreen()
})

it('starts the next year from a summer without classes', async () => {
  await renderApp({ record: buildSummerRecord() })

  await pressButton('Start Fall')

  expect(screen.getByText('Sophomore year')).toBeOnTheScreen()
})
