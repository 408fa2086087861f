import { buildFirstTermRecord, buildRecord } from '../../dev/records/buildRecord'
import { generateRecord } from '../../dev/records/generateRecord'
import { buildSampleRecord } from '../../dev/records/sampleStudent'
import { buildReportContent } from './reportContent'

function listFirstRowGrades(record) {
  return buildReportContent(record).years[0].rows[0].grades.map(({ text }) => text)
}

it('states both GPAs with the transcript GPA and the goal', () => {
  expect(buildReportContent(buildSampleRecord()).figures).toEqual([
    { label: 'Weighted GPA', value: '3.99', details: 'Transcript 3.89 · goal 4.15' },
    { label: 'Unweighted GPA', value: '3.66', details: 'Transcript 3.63' },
  ])
})

it('states the rules in one line', () => {
  expect(buildReportContent(buildSampleRecord()).rulesText).toBe(
    'Rules: 10-point, plus and minus · Honors +0.5 · AP +1.0 · cap 5.0',
  )
})

it('marks grades outside locked terms with characters', () => {
  const record = buildRecord({
    system: 'trimester',
    current: { year: 9, index: 1 },
    terms: [
      { year: 9, index: 0, status: 'locked', courses: [{ finalLetter: 'A' }] },
      { year: 9, index: 1, courses: [{ finalLetter: 'B' }] },
      { year: 9, index: 2, courses: [{ targetLetter: 'C' }] },
    ],
  })

  expect(listFirstRowGrades(record)).toEqual(['A', 'B*', '(C)'])
})

it('shows a percent exactly on the cutoff as an A', () => {
  const categories = [
    { weightPct: 80, scores: [{ earned: 94 }] },
    { weightPct: 20, scores: [{ earned: 74 }] },
  ]

  expect(listFirstRowGrades(buildFirstTermRecord([{ categories }]))[0]).toBe('A*')
})

it.each([
  [10, 0],
  [14, 0],
  [15, 2],
  [30, 17],
])('of %d classes a year omits %d', (classesPerYear, expectedCount) => {
  const record = generateRecord({
    system: 'quarter',
    current: { year: 12, index: 3 },
    classesPerYear,
  })

  expect(buildReportContent(record).years[0].omittedCount).toBe(expectedCount)
})

it('gives the excluded term of a class its own row', () => {
  const record = buildFirstTermRecord([{ finalLetter: 'C' }], {
    terms: [{ year: 9, index: 1, courses: [{ excluded: true }] }],
  })

  expect(buildReportContent(record).years[0].rows.map(({ level }) => level)).toEqual([
    'Reg',
    'Excl',
  ])
})
