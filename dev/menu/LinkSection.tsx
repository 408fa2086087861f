import { ListCard } from '../../src/ui/Card'
import { ListRow } from '../../src/ui/ListRow'
import { SectionHeader } from '../../src/ui/SectionHeader'
import { devServices } from '../devServices'
import { createFriendLink } from '../records/sampleColleges'

const LINKS = [
  { title: 'Without a GPA', url: createFriendLink() },
  { title: 'With a GPA', url: createFriendLink({ gpa: { w: 4.12, uw: 3.78 } }) },
  { title: 'Truncated', url: createFriendLink().slice(0, -9) },
]

export function LinkSection({ onClose }: { onClose: () => void }) {
  return (
    <>
      <SectionHeader title="Open a share link" />
      <ListCard>
        {LINKS.map(({ title, url }) => (
          <ListRow
            key={title}
            title={title}
            onPress={() => devServices.links.openUrl(url).then(onClose)}
          />
        ))}
      </ListCard>
    </>
  )
}
