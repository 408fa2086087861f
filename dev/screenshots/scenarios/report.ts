import { serializeBackup } from '../../../src/backup/backupFile'
import { insertClasses } from '../../../src/classes/classUpdates'
import type { ClassDetails } from '../../../src/model/course'
import { addSummerTerm } from '../../../src/terms/schedule'
import { buildRecord } from '../../records/buildRecord'
import { generateRecord } from '../../records/generateRecord'
import { buildSampleRecord } from '../../records/sampleStudent'
import { findControl, tapControl, typeText, type Scenario, type Step } from '../scenario'

const SUMMER_CLASS_NAMES = [
  'Introduction to Engineering Design and Applied Manufacturing',
  'W'.repeat(60),
  'Art & <Design>',
  'Health',
  'Driver Education',
  'Yearbook',
]

/** Sixteen quarters with ten classes a year, and a summer that overflows the table of year 10. */
function buildFullestRecord() {
  const record = generateRecord({
    system: 'quarter',
    current: { year: 12, index: 1 },
    classesPerYear: 10,
    goal: { weightedTarget: 4, unweightedTarget: 3.5 },
  })
  const terms = addSummerTerm(record.terms, 10)
  const summerIds = terms.filter(({ kind }) => kind === 'summer').map(({ id }) => id)
  const classes = SUMMER_CLASS_NAMES.map((name): ClassDetails => ({
    name,
    level: 'dual',
    credits: 0.5,
    passFail: false,
    excluded: false,
  }))
  return { ...record, terms: insertClasses(terms, classes, summerIds) }
}

function pickBackupFile(text: string): Step {
  return async (page) => {
    const [chooser] = await Promise.all([
      page.waitForEvent('filechooser'),
      findControl(page, /^Restore from a backup/).click(),
    ])
    await chooser.setFiles({
      name: 'backup.json',
      mimeType: 'application/json',
      buffer: Buffer.from(text),
    })
  }
}

const record = buildSampleRecord()
const backupText = serializeBackup(record, new Date())
const openReport = tapControl('Report')

export const REPORT_SCENARIOS: Scenario[] = [
  {
    name: 'report-main',
    record,
    steps: [openReport, typeText('Name on the report', 'Maya Okafor')],
  },
  { name: 'report-empty', record: buildRecord(), steps: [openReport] },
  { name: 'report-fullest', record: buildFullestRecord(), steps: [openReport] },
  {
    name: 'report-working',
    record,
    faults: ['captureHang'],
    steps: [openReport, tapControl('Share PDF')],
  },
  {
    name: 'report-done',
    record,
    steps: [openReport, tapControl('Save to Photos'), (page) => page.getByRole('alert').waitFor()],
  },
  {
    name: 'report-failed',
    record,
    faults: ['capture'],
    steps: [openReport, tapControl('Share PDF')],
  },
  {
    name: 'report-permission-denied',
    record,
    faults: ['photoPermission'],
    steps: [openReport, tapControl('Save to Photos')],
  },
  {
    name: 'settings-backup-preview',
    record,
    steps: [tapControl('Settings'), pickBackupFile(backupText)],
  },
  {
    name: 'settings-backup-bad-file',
    record,
    steps: [tapControl('Settings'), pickBackupFile(backupText.slice(0, 500))],
  },
]
