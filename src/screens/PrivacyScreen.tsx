import { Article } from '../ui/Article'

const SECTIONS = [
  {
    heading: 'What we collect',
    body: 'Nothing. Capward has no account, no server, no analytics, no ads and no tracking. Your classes, grades, goals and school list are stored only on this phone.',
  },
  {
    heading: 'Purchases',
    body: 'Apple or Google handles your payment. Capward asks the store for prices and whether your purchase is active. It never sees your name or payment details.',
  },
  {
    heading: 'What you choose to share',
    body: 'A school link holds your list of schools, and your GPA only if you turn that on. A report or a backup file holds your grades. They go only where you send them, and anyone who has one can read it.',
  },
  {
    heading: 'Photos',
    body: 'Capward can add your report to Photos when you ask it to. It never reads your photos.',
  },
  {
    heading: 'Your phone’s own backups',
    body: 'On iPhone, an iCloud or computer backup of the phone includes Capward’s data. On Android, Capward opts out of cloud backup, though a direct transfer to a new phone may carry its data over.',
  },
  {
    heading: 'Deleting your data',
    body: 'Deleting the app deletes everything it stored. We have no copy, so save a backup first if you want one.',
  },
]

export function PrivacyScreen() {
  return (
    <Article title="Your grades stay yours" subtitle="They never reach us." sections={SECTIONS} />
  )
}
