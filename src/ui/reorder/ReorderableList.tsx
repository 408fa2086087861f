import { useMemo, useState, type ReactNode } from 'react'
import { View, type ScrollViewInstance } from 'react-native'
import type { AnimatedRef, SharedValue } from 'react-native-reanimated'
import { sumBy } from '../../model/lists'
import { playSelectionHaptic } from '../haptics'
import { useContentBottomPadding } from '../Screen'
import { useStableCallback } from '../useStableCallback'
import { ReorderableRow } from './ReorderableRow'
import type { RowHeights } from './reorderGeometry'
import { useReorderState } from './useReorderState'

interface Props<Item> {
  items: Item[]
  /** The enclosing scroll view. */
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
  const [heights, setHeights] = useState<RowHeights>({})
  const [draggedId, setDraggedId] = useState<string | null>(null)
  const [hasDragged, setHasDragged] = useState(false)
  const ids = useMemo(() => items.map(({ id }) => id), [items])
  const listHeight = sumBy(ids, (id) => heights[id] ?? 0)
  const bottomInset = useContentBottomPadding()
  const state = useReorderState({
    ids,
    heights,
    listHeight,
    scrollRef,
    scrollOffset,
    bottomInset,
    isDragging: draggedId !== null,
  })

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
    <View style={{ height: listHeight, zIndex: 1 }}>
      {items.map((item, index) => (
        <ReorderableRow
          key={item.id}
          id={item.id}
          name={item.name}
          index={index}
          rowCount={items.length}
          heights={heights}
          state={state}
          isDragged={item.id === draggedId}
          isAnimated={hasDragged}
          onHeightChange={(id, height) => setHeights((previous) => ({ ...previous, [id]: height }))}
          onDragStart={handleDragStart}
          onMove={handleMove}
          renderContent={(handle) => renderItem(item, handle)}
        />
      ))}
    </View>
  )
}
