import { ScrollView, type ScrollViewInstance } from 'react-native'
import Animated, {
  useAnimatedRef,
  useAnimatedScrollHandler,
  useSharedValue,
} from 'react-native-reanimated'
import type { College } from '../model/college'
import { AddRow } from '../ui/AddRow'
import { Button } from '../ui/Button'
import { ListCard } from '../ui/Card'
import { EmptyState } from '../ui/EmptyState'
import { Footnote } from '../ui/Footnote'
import { Notice } from '../ui/Notice'
import { ReorderableList } from '../ui/reorder/ReorderableList'
import { getContentScrollProps, useContentBottomPadding } from '../ui/Screen'
import { Column } from '../ui/Stack'
import { CollegeRow } from './CollegeRow'
import { LabelCounts } from './LabelCounts'

interface Props {
  colleges: College[]
  unweightedGpa: number | null
  onPress: (college: College) => void
  onMove: (collegeId: string, index: number) => void
  onBrowse: () => void
  onAddCustom: () => void
}

export function DreamListView({
  colleges,
  unweightedGpa,
  onPress,
  onMove,
  onBrowse,
  onAddCustom,
}: Props) {
  const scrollRef = useAnimatedRef<ScrollViewInstance>()
  const scrollOffset = useSharedValue(0)
  const handleScroll = useAnimatedScrollHandler(({ contentOffset }) =>
    scrollOffset.set(contentOffset.y),
  )
  const scrollProps = getContentScrollProps(useContentBottomPadding())

  if (colleges.length === 0) {
    return (
      <ScrollView {...scrollProps}>
        <EmptyState
          icon="school-outline"
          title="Where do you want to go?"
          message="Add colleges, and see each one as a safety, likely, target or reach for your GPA."
        >
          <Button icon="search" label="Browse colleges" onPress={onBrowse} />
          <Button tone="accent" label="Add Custom School" onPress={onAddCustom} />
        </EmptyState>
      </ScrollView>
    )
  }

  return (
    <Animated.ScrollView ref={scrollRef} onScroll={handleScroll} {...scrollProps}>
      {unweightedGpa === null ? (
        <Notice
          tone="neutral"
          title="No GPA yet."
          message="Enter a grade, and each school gets its label."
        />
      ) : (
        <LabelCounts colleges={colleges} unweightedGpa={unweightedGpa} />
      )}
      <ListCard>
        <Column>
          <ReorderableList
            items={colleges}
            scrollRef={scrollRef}
            scrollOffset={scrollOffset}
            onMove={onMove}
            renderItem={(college, handle) => (
              <CollegeRow
                college={college}
                unweightedGpa={unweightedGpa}
                onPress={onPress}
                trailing={handle}
              />
            )}
          />
          <AddRow label="Add Custom School" onPress={onAddCustom} />
        </Column>
      </ListCard>
      <Footnote>Averages are approximate. Labels compare GPA only.</Footnote>
    </Animated.ScrollView>
  )
}
