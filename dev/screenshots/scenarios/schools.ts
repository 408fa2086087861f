import { buildRecord } from '../../records/buildRecord'
import {
  COLLEGE_IDS,
  createFriendLink,
  SAMPLE_DREAM_COLLEGE_IDS,
} from '../../records/sampleColleges'
import { buildSampleRecord } from '../../records/sampleStudent'
import { findControl, openTab, tapControl, typeText, type Scenario, type Step } from '../scenario'

const { amherst, tulane, stanford } = COLLEGE_IDS
const record = buildSampleRecord()
const mixedRecord = buildSampleRecord({
  dreamCollegeIds: [amherst, tulane, ...SAMPLE_DREAM_COLLEGE_IDS],
})
const openSchools = openTab('Schools')

const dragFirstRow: Step = async (page) => {
  const handle = findControl(page, /^Reorder Amherst/)
  const box = await handle.boundingBox()
  await handle.hover()
  await page.mouse.down()
  if (box) await page.mouse.move(box.x, box.y + 165, { steps: 12 })
}

function listPasteSteps(text: string): Step[] {
  return [
    openSchools,
    tapControl('Paste a friend’s link'),
    typeText(/message/, text),
    tapControl('Compare'),
  ]
}

export const SCHOOL_SCENARIOS: Scenario[] = [
  { name: 'schools-main', record, steps: [openSchools] },
  { name: 'schools-empty', record: buildRecord(), steps: [openSchools] },
  {
    name: 'schools-no-gpa',
    record: buildRecord({ dreamCollegeIds: SAMPLE_DREAM_COLLEGE_IDS }),
    steps: [openSchools],
  },
  { name: 'schools-search', record, steps: [openSchools, typeText(/^Search/, 'penn')] },
  { name: 'schools-no-results', record, steps: [openSchools, typeText(/^Search/, 'Rutgers')] },
  { name: 'schools-details', record: mixedRecord, steps: [openSchools, tapControl(/^Tulane/)] },
  {
    name: 'schools-details-weighted',
    record: mixedRecord,
    steps: [openSchools, tapControl(/^Amherst/)],
  },
  {
    name: 'schools-custom-form',
    record,
    steps: [
      openSchools,
      tapControl('Add Custom School'),
      typeText('School name', 'howard university'),
      typeText('Average GPA', '7'),
      tapControl('Save'),
    ],
  },
  { name: 'schools-dragging', record: mixedRecord, steps: [openSchools, dragFirstRow] },
  { name: 'schools-share', record, steps: [openSchools, tapControl('Share')] },
  { name: 'schools-paste-error', record, steps: listPasteSteps('see you at lunch') },
  { name: 'compare-without-gpa', record, steps: listPasteSteps(createFriendLink()) },
  {
    name: 'compare-with-gpa',
    record,
    initialUrl: createFriendLink({ gpa: { w: 4.12, uw: 3.78 } }),
  },
  {
    name: 'compare-nothing-in-common',
    record,
    initialUrl: createFriendLink({
      collegeIds: [stanford, '000000'],
      custom: [{ name: 'Université Laval', avgAdmittedGpa: 3.4 }],
    }),
  },
  { name: 'compare-unreadable', record, initialUrl: createFriendLink().slice(0, -9) },
]
