import { OFFLINE_DAY_LIMIT } from '../billing/entitlement'
import { Article } from '../ui/Article'

const SECTIONS = [
  {
    heading: 'Using Capward',
    body: 'A monthly or yearly subscription, or the lifetime purchase, lets you use Capward for yourself on the devices of your store account. If you’re under 18, ask a parent or guardian before you buy.',
  },
  {
    heading: 'Subscriptions',
    body: 'Your store account is charged when you confirm, and again at the start of each period, at the price the store shows. To stop that, cancel in your store account at least 24 hours before the period ends. Deleting the app doesn’t cancel it. The store also handles refunds.',
  },
  {
    heading: 'Staying unlocked',
    body: `Capward works offline for up to ${OFFLINE_DAY_LIMIT} days between purchase checks. If your purchase ends, the app locks, but your grades stay on your phone and you can still save a backup.`,
  },
  {
    heading: 'Estimates only',
    body: 'Every figure is an estimate from what you enter. Your school’s transcript is the official record. College averages are approximate, and a label is not a prediction of admission. Check with your counselor before you make a decision.',
  },
  {
    heading: 'No warranty',
    body: 'Capward is provided as is, to the extent the law allows. Your data exists only on your phone and in backups you save, so we can’t recover it. The store’s own terms also apply.',
  },
]

export function TermsScreen() {
  return (
    <Article
      title="The terms, in short"
      subtitle="By using Capward you agree to them."
      sections={SECTIONS}
    />
  )
}
