import { buildFirstTermRecord, type CourseSpec } from '../../records/buildRecord'
import { buildSampleRecord } from '../../records/sampleStudent'
import { openTab, tapControl, typeText, type Scenario } from '../scenario'

const record = buildSampleRecord()
const openBiology = tapControl(/^AP Biology/)
const openFinalExam = tapControl('Final exam')

function buildBiologyRecord(labsWeightPct: number, course: CourseSpec = {}) {
  const categories = [
    {
      name: 'Tests',
      weightPct: 50,
      scores: [{ earned: 90 }, { name: 'Makeup quiz', earned: 41, excluded: true }],
    },
    { name: 'Homework', weightPct: 10, scores: [{ earned: 100 }] },
    { name: 'Labs', weightPct: labsWeightPct },
    { name: 'Final exam', weightPct: 20, isFinal: true },
  ]
  return buildFirstTermRecord([{ name: 'AP Biology', level: 'ap', categories, ...course }])
}

export const GRADEBOOK_SCENARIOS: Scenario[] = [
  { name: 'class-main', record, steps: [openBiology] },
  { name: 'class-no-categories', record, steps: [tapControl(/^AP English/)] },
  { name: 'class-weights-not-100', record: buildBiologyRecord(10), steps: [openBiology] },
  {
    name: 'class-weights-form',
    record,
    steps: [
      openBiology,
      tapControl('Edit weights'),
      typeText('Category 2 weight', '120'),
      tapControl('Save anyway'),
    ],
  },
  {
    name: 'class-score-form',
    record,
    steps: [openBiology, tapControl('Add score to Labs'), typeText('Score', '46')],
  },
  {
    name: 'class-score-form-errors',
    record,
    steps: [
      openBiology,
      tapControl('Add score'),
      typeText('Score', '-4'),
      typeText('Out of', '0'),
      tapControl('Save'),
    ],
  },
  { name: 'class-score-edit', record, steps: [openBiology, tapControl(/^Genetics/)] },
  {
    name: 'class-try-score',
    record,
    steps: [openBiology, tapControl('Try a score'), typeText('Score', '96')],
  },
  {
    name: 'class-overridden',
    record: buildBiologyRecord(20, { finalLetter: 'B' }),
    steps: [openBiology],
  },
  {
    name: 'class-locked',
    record,
    steps: [openTab('Grades'), tapControl(/^10th/, 'radio'), tapControl(/^Chemistry, Fall/)],
  },
  { name: 'final-score-needed', record, steps: [openBiology, openFinalExam] },
  { name: 'final-locked-in', record, steps: [openFinalExam, tapControl('C minus', 'radio')] },
  {
    name: 'final-not-reachable',
    record,
    steps: [openBiology, openFinalExam, tapControl('A', 'radio')],
  },
  { name: 'final-before-input', record, steps: [openFinalExam, tapControl('Type it in', 'radio')] },
  {
    name: 'final-typed',
    record: buildFirstTermRecord([]),
    steps: [openFinalExam, typeText('My grade now', '89'), typeText('Final is worth', '30')],
  },
  {
    name: 'final-empty-category',
    record: buildBiologyRecord(20),
    steps: [openBiology, openFinalExam],
  },
]
