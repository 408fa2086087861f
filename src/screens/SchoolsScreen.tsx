import { useIsFocused } from '@react-navigation/native'
import { useState } from 'react'
import { Keyboard } from 'react-native'
import { BUILT_IN_COLLEGES } from '../colleges/collegeLookup'
import { CollegeSearchResults } from '../colleges/CollegeSearchResults'
import { DreamListView } from '../colleges/DreamListView'
import { formatGpa } from '../format/numbers'
import type { College } from '../model/college'
import { addCollege, deleteCollege, moveCollege } from '../state/collegeActions'
import { useDreamColleges, useGpaBreakdown } from '../state/derivedData'
import { useAppStore } from '../state/storeContext'
import { useRecord } from '../state/useRecord'
import { playSelectionHaptic } from '../ui/haptics'
import { IconButton } from '../ui/IconButton'
import { ScreenFrame } from '../ui/Screen'
import { TabTitle } from '../ui/ScreenTitle'
import { SearchField } from '../ui/SearchField'
import { Column, Row } from '../ui/Stack'
import { TextButton } from '../ui/TextButton'
import { useBackButton } from '../ui/useBackButton'
import { useDebouncedValue } from '../ui/useDebouncedValue'
import { CollegeDetailsSheet } from './containers/CollegeDetailsSheet'
import { CustomCollegeSheet } from './containers/CustomCollegeSheet'
import { PasteLinkSheet } from './containers/PasteLinkSheet'
import { ShareListSheet } from './containers/ShareListSheet'

const SEARCH_DELAY_MS = 120

export function SchoolsScreen() {
  const store = useAppStore()
  const record = useRecord()
  const colleges = useDreamColleges(record)
  const unweightedGpa = useGpaBreakdown(record).currentGpa?.unweighted ?? null
  // Null while the screen shows the dream list in place of search results.
  const [query, setQuery] = useState<string | null>(null)
  const debouncedQuery = useDebouncedValue(query ?? '', SEARCH_DELAY_MS)
  const [selectedCollege, setSelectedCollege] = useState<College | null>(null)
  const [customName, setCustomName] = useState<string | null>(null)
  const [openSheet, setOpenSheet] = useState<'share' | 'paste' | null>(null)

  function closeSearch() {
    Keyboard.dismiss()
    setQuery(null)
  }
  useBackButton(closeSearch, useIsFocused() && query !== null)

  function toggleCollege(college: College) {
    playSelectionHaptic()
    void (colleges.includes(college) ? deleteCollege(store, college) : addCollege(store, college))
  }

  const header = (
    <>
      <TabTitle
        title="Dream schools"
        subtitle={
          unweightedGpa === null
            ? 'Your college list'
            : `Against your ${formatGpa(unweightedGpa)} unweighted`
        }
      >
        <IconButton
          icon="people-outline"
          label="Paste a friend’s link"
          onPress={() => setOpenSheet('paste')}
        />
        {colleges.length > 0 && (
          <IconButton icon="share-outline" label="Share" onPress={() => setOpenSheet('share')} />
        )}
      </TabTitle>
      <Row gap="md">
        <Column fill>
          <SearchField
            label={`Search ${BUILT_IN_COLLEGES.length} colleges`}
            value={query ?? ''}
            onChangeText={setQuery}
            onFocus={() => setQuery(query ?? '')}
          />
        </Column>
        {query !== null && <TextButton label="Done" variant="bodyMedium" onPress={closeSearch} />}
      </Row>
    </>
  )

  return (
    <ScreenFrame header={header}>
      {query === null ? (
        <DreamListView
          colleges={colleges}
          unweightedGpa={unweightedGpa}
          onPress={setSelectedCollege}
          onMove={(collegeId, index) => moveCollege(store, collegeId, index)}
          onBrowse={() => setQuery('')}
          onAddCustom={() => setCustomName('')}
        />
      ) : (
        <CollegeSearchResults
          query={debouncedQuery}
          dreamColleges={colleges}
          unweightedGpa={unweightedGpa}
          onPress={setSelectedCollege}
          onToggle={toggleCollege}
          onAddCustom={setCustomName}
        />
      )}
      {selectedCollege && (
        <CollegeDetailsSheet college={selectedCollege} onClose={() => setSelectedCollege(null)} />
      )}
      {customName !== null && (
        <CustomCollegeSheet college={{ name: customName }} onClose={() => setCustomName(null)} />
      )}
      {openSheet === 'share' && <ShareListSheet onClose={() => setOpenSheet(null)} />}
      {openSheet === 'paste' && <PasteLinkSheet onClose={() => setOpenSheet(null)} />}
    </ScreenFrame>
  )
}
