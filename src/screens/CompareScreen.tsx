import { useMemo, useState } from 'react'
import { CollegeRow } from '../colleges/CollegeRow'
import { formatCount } from '../format/text'
import type { College } from '../model/college'
import type { ScreenProps } from '../model/routes'
import type { SharePayload } from '../model/sharePayload'
import { compareLists } from '../share/compareLists'
import { OverlapCard } from '../share/OverlapCard'
import { decodeShareLink } from '../share/shareLink'
import { UnreadableShare } from '../share/UnreadableShare'
import { addCollege } from '../state/collegeActions'
import { useDreamColleges, useGpaBreakdown } from '../state/derivedData'
import { useAppStore } from '../state/storeContext'
import { useRecord } from '../state/useRecord'
import { Button } from '../ui/Button'
import { ListCard } from '../ui/Card'
import { Footnote } from '../ui/Footnote'
import { IconButton } from '../ui/IconButton'
import { Notice } from '../ui/Notice'
import { Screen } from '../ui/Screen'
import { SectionHeader } from '../ui/SectionHeader'
import { CollegeDetailsSheet } from './containers/CollegeDetailsSheet'
import { PasteLinkSheet } from './containers/PasteLinkSheet'

export function CompareScreen({ route }: ScreenProps<'Compare'>) {
  const { shareText } = route.params
  const result = useMemo(() => decodeShareLink(shareText), [shareText])
  const [isPasting, setIsPasting] = useState(false)
  if (result.ok) return <Comparison payload={result.payload} />

  return (
    <Screen>
      <UnreadableShare reason={result.reason}>
        <Button label="Paste a friend’s link" onPress={() => setIsPasting(true)} />
      </UnreadableShare>
      {isPasting && <PasteLinkSheet onClose={() => setIsPasting(false)} />}
    </Screen>
  )
}

function Comparison({ payload }: { payload: SharePayload }) {
  const store = useAppStore()
  const record = useRecord()
  const ownColleges = useDreamColleges(record)
  const unweightedGpa = useGpaBreakdown(record).currentGpa?.unweighted ?? null
  const comparison = useMemo(() => compareLists(ownColleges, payload), [ownColleges, payload])
  const [selectedCollege, setSelectedCollege] = useState<College | null>(null)
  const { commonColleges, friendOnlyColleges, unknownCount } = comparison
  const rowProps = { unweightedGpa, onPress: setSelectedCollege }

  return (
    <Screen>
      <OverlapCard comparison={comparison} friendGpa={payload.gpa} />
      {commonColleges.length > 0 && (
        <>
          <SectionHeader title="On both lists" />
          <ListCard>
            {commonColleges.map((college) => (
              <CollegeRow key={college.name} college={college} {...rowProps} />
            ))}
          </ListCard>
        </>
      )}
      {friendOnlyColleges.length > 0 && (
        <>
          <SectionHeader title="Only on your friend’s list" />
          <ListCard>
            {friendOnlyColleges.map((college) => (
              <CollegeRow
                key={college.name}
                college={college}
                trailing={
                  <IconButton
                    icon="add-circle-outline"
                    label={`Add ${college.name}`}
                    variant="plain"
                    color="accent"
                    onPress={() => addCollege(store, college)}
                  />
                }
                {...rowProps}
              />
            ))}
          </ListCard>
        </>
      )}
      {unknownCount > 0 && (
        <Notice
          tone="neutral"
          message={`Your friend also has ${formatCount(unknownCount, 'school')} that this version of Capward doesn’t know.`}
        />
      )}
      <Footnote>Labels use your GPA, not your friend’s.</Footnote>
      {selectedCollege && (
        <CollegeDetailsSheet college={selectedCollege} onClose={() => setSelectedCollege(null)} />
      )}
    </Screen>
  )
}
