import { buildRecord, type CourseSpec } from '../../records/buildRecord'
import { buildSampleRecord } from '../../records/sampleStudent'
import { openTab, tapControl, typeText, type Scenario } from '../scenario'

const LONG_NAME = 'Introduction to Engineering Design and Applied Manufacturing'
const FIRST_QUARTER: CourseSpec[] = [
  { name: 'English 9', finalLetter: 'A' },
  { name: LONG_NAME, finalPercent: 88.5 },
  { name: 'Algebra I', level: 'honors', finalLetter: 'C' },
  { name: 'Physical Education', passFail: true, finalLetter: 'P' },
]
const LATER_QUARTER: CourseSpec[] = [
  { name: 'English 9' },
  { name: LONG_NAME },
  { name: 'Algebra I' },
]

const quarterRecord = buildRecord({
  system: 'quarter',
  current: { year: 9, index: 2 },
  terms: [
    { year: 9, index: 0, status: 'locked', courses: FIRST_QUARTER },
    ...[1, 2, 3].map((index) => ({ year: 9 as const, index, courses: LATER_QUARTER })),
    { year: 9, index: 4, kind: 'summer', courses: [{ name: 'Health' }] },
  ],
})

const record = buildSampleRecord()
const openGrades = openTab('Grades')
const openLetterPicker = [openGrades, tapControl(/^AP English Language, Fall/)]
const openClassPicker = [openGrades, tapControl('Add classes')]
const openClassForm = [openGrades, tapControl(/^Edit Precalculus/)]

export const GRID_SCENARIOS: Scenario[] = [
  { name: 'grid-main', record, steps: [openGrades] },
  {
    name: 'grid-empty-year',
    record: quarterRecord,
    steps: [openGrades, tapControl('10th grade', 'radio')],
  },
  { name: 'grid-quarters-summer', record: quarterRecord, steps: [openGrades], height: 1100 },
  { name: 'grid-locked', record, steps: [openGrades, tapControl(/^10th grade/, 'radio')] },
  { name: 'grid-letter-picker', record, steps: openLetterPicker },
  {
    name: 'grid-letter-picker-last-row',
    record,
    steps: [openGrades, tapControl(/^Computer Science, Spring/)],
  },
  {
    name: 'grid-letter-picker-whole',
    record: quarterRecord,
    steps: [openGrades, tapControl(/^Algebra I, Q3/)],
  },
  {
    name: 'grid-percent-entry',
    record,
    steps: [...openLetterPicker, tapControl('Enter a percent'), typeText(/as a percent/, '91.5')],
  },
  {
    name: 'grid-class-picker',
    record: buildRecord(),
    steps: [...openClassPicker, tapControl('English 9', 'checkbox')],
  },
  {
    name: 'grid-class-picker-search',
    record,
    steps: [
      ...openClassPicker,
      typeText(/^Search/, 'chem'),
      tapControl('AP Chemistry', 'checkbox'),
    ],
  },
  { name: 'grid-class-form', record, steps: openClassForm },
  {
    name: 'grid-class-form-errors',
    record,
    steps: [
      ...openClassForm,
      typeText('Class name', ''),
      typeText('Credits per term', '5'),
      tapControl('Save'),
    ],
  },
  {
    name: 'grid-class-form-discard',
    record,
    steps: [...openClassForm, typeText('Class name', 'AP Precalculus'), tapControl('Close')],
  },
  { name: 'grid-undo', record, steps: [...openClassForm, tapControl('Delete')] },
  {
    name: 'grid-save-failed',
    record,
    faults: ['databaseWrite'],
    steps: [...openLetterPicker, tapControl('B')],
  },
]
