import { useMemo, useState, type ReactNode } from 'react'
import { StyleSheet, type ScrollViewInstance } from 'react-native'
import Animated, {
  useAnimatedStyle,
  type AnimatedRef,
  type SharedValue,
} from 'react-native-reanimated'
import { playSelectionHaptic } from '../haptics'
import { IncrementalList } from '../IncrementalList'
import { useContentBottomPadding } from '../Screen'
import { useStableCallback } from '../useStableCallback'
import { ReorderableRow } from './ReorderableRow'
import { useReorderState } from './useReorderState'

const ROWS_PER_BATCH = 6

interface Props<Item> {
  items: Item[]
  /** The enclosing scroll view, and its vertical offset. */
  scrollRef: AnimatedRef<ScrollViewInstance>
  scrollOffset: SharedValue<number>
  /** Must place `handle` in the row. */
  renderItem: (item: Item, handle: ReactNode) => ReactNode
  onMove: (id: string, index: number) => void
}

/**
 * Rows of any height for a `ListCard`. Their positions come only from shared values, so a drop
 * does not flicker while React renders the new order.
 */
export function ReorderableList<Item extends { id: string; name: string }>({
  items,
  scrollRef,
  scrollOffset,
  renderItem,
  onMove,
}: Props<Item>) {
  const [draggedId, setDraggedId] = useState<string | null>(null)
  const [hasDragged, setHasDragged] = useState(false)
  const ids = useMemo(() => items.map(({ id }) => id), [items])
  const bottomInset = useContentBottomPadding()
  const state = useReorderState({
    ids,
    scrollRef,
    scrollOffset,
    bottomInset,
    isDragging: draggedId !== null,
  })
  const { listHeight } = state
  const heightStyle = useAnimatedStyle(() => ({ height: listHeight.get() }))

  const handleDragStart = useStableCallback((id: string) => {
    playSelectionHaptic()
    setDraggedId(id)
    setHasDragged(true)
  })
  const handleMove = useStableCallback((id: string, index: number) => {
    onMove(id, index)
    setDraggedId(null)
  })

  return (
    <Animated.View style={[styles.list, heightStyle]}>
      <IncrementalList batchSize={ROWS_PER_BATCH}>
        {items.map((item, index) => (
          <ReorderableRow
            key={item.id}
            id={item.id}
            name={item.name}
            index={index}
            rowCount={items.length}
            state={state}
            isDragged={item.id === draggedId}
            isAnimated={hasDragged}
            onDragStart={handleDragStart}
            onMove={handleMove}
            renderContent={(handle) => renderItem(item, handle)}
          />
        ))}
      </IncrementalList>
    </Animated.View>
  )
}

const styles = StyleSheet.create({
  // The shadow of a dragged row falls over the content that follows the list.
  list: { zIndex: 1 },
})
