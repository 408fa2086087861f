import { useEffect } from 'react'
import type { ScrollViewInstance } from 'react-native'
import {
  measure,
  scrollTo,
  useAnimatedReaction,
  useDerivedValue,
  useFrameCallback,
  useSharedValue,
  type AnimatedRef,
  type SharedValue,
} from 'react-native-reanimated'
import {
  getEdgeScrollSpeed,
  getOrderForDrag,
  sumRowHeights,
  type RowHeights,
} from './reorderGeometry'

interface Drag {
  id: string
  /** The row's top minus the scroll offset at the start of the drag. */
  origin: number
  translationY: number
  /** In window coordinates. */
  pointerY: number
}

interface Options {
  ids: string[]
  scrollRef: AnimatedRef<ScrollViewInstance>
  scrollOffset: SharedValue<number>
  /** The part of the scroll view's bottom that the tab bar covers. */
  bottomInset: number
  isDragging: boolean
}

/** The shared values of a drag. It keeps `order` under the pointer and scrolls at the edges. */
export function useReorderState({
  ids,
  scrollRef,
  scrollOffset,
  bottomInset,
  isDragging,
}: Options) {
  const order = useSharedValue(ids)
  const heights = useSharedValue<RowHeights>({})
  const drag = useSharedValue<Drag | null>(null)
  const listHeight = useDerivedValue(() => sumRowHeights(order.get(), heights.get()))

  const dragPosition = useDerivedValue(() => {
    const current = drag.get()
    if (!current) return null
    const maxTop = listHeight.get() - (heights.get()[current.id] ?? 0)
    const top = current.origin + current.translationY + scrollOffset.get()
    return { id: current.id, top: Math.min(Math.max(top, 0), maxTop), maxTop }
  })

  useAnimatedReaction(
    () => dragPosition.get(),
    (position) => {
      if (!position) return
      const nextOrder = getOrderForDrag(order.get(), heights.get(), position.id, position.top)
      if (nextOrder.indexOf(position.id) !== order.get().indexOf(position.id)) order.set(nextOrder)
    },
  )

  const edgeScroller = useFrameCallback(({ timeSincePreviousFrame }) => {
    const current = drag.get()
    const position = dragPosition.get()
    const viewport = current && measure(scrollRef)
    if (!current || !position || !viewport) return
    const speed = getEdgeScrollSpeed(
      current.pointerY,
      viewport.pageY,
      viewport.pageY + viewport.height - bottomInset,
    )
    const canMove = speed < 0 ? position.top > 0 : position.top < position.maxTop
    if (speed === 0 || !canMove) return
    scrollTo(
      scrollRef,
      0,
      Math.max(scrollOffset.get() + speed * (timeSincePreviousFrame ?? 0), 0),
      false,
    )
  }, false)

  useEffect(() => edgeScroller.setActive(isDragging), [edgeScroller, isDragging])
  // Also returns the rows to the stored order after a failed save.
  useEffect(() => {
    if (!isDragging) order.set(ids)
  }, [order, ids, isDragging])

  return { order, heights, listHeight, drag, dragPosition, scrollOffset }
}

export type ReorderState = ReturnType<typeof useReorderState>
