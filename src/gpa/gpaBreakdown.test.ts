import { buildRecord } from '../../dev/records/buildRecord'
import { buildSampleRecord } from '../../dev/records/sampleStudent'
import sampleStudent from '../../dev/records/sampleStudent.json'
import { roundGpa } from '../../test/roundGpa'
import { buildGpaBreakdown } from './gpaBreakdown'

describe('the sample student', () => {
  const breakdown = buildGpaBreakdown(buildSampleRecord())

  it('has the expected current GPA', () => {
    expect(roundGpa(breakdown.currentGpa)).toEqual(sampleStudent.expected.currentGpa)
  })

  it('has the expected transcript GPA', () => {
    expect(roundGpa(breakdown.transcriptGpa)).toEqual(sampleStudent.expected.transcriptGpa)
  })

  it('has the expected term GPAs', () => {
    expect(breakdown.termResults.map(({ gpa }) => roundGpa(gpa))).toEqual(
      sampleStudent.expected.termGpas,
    )
  })
})

it('leaves planned terms out of the current GPA', () => {
  const record = buildRecord({ terms: [{ year: 10, index: 0, courses: [{ targetLetter: 'A' }] }] })

  expect(buildGpaBreakdown(record).currentGpa).toBeNull()
})
