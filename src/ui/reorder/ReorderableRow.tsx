import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler'
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated'
import { scheduleOnRN } from 'react-native-worklets'
import { getFloatingShadow, MIN_TOUCH_SIZE, RADII, SPACING } from '../../theme/layout'
import { DURATION_MS } from '../../theme/motion'
import { useTheme } from '../../theme/ThemeProvider'
import { Divider } from '../Card'
import { Icon } from '../Icon'
import { getRowTop } from './reorderGeometry'
import type { ReorderState } from './useReorderState'

const DRAG_THRESHOLD = 2

interface Props {
  id: string
  name: string
  index: number
  rowCount: number
  state: ReorderState
  isDragged: boolean
  /** False until the first drag, so that rows do not slide into place as they are measured. */
  isAnimated: boolean
  onDragStart: (id: string) => void
  onMove: (id: string, index: number) => void
  renderContent: (handle: ReactNode) => ReactNode
}

export function ReorderableRow({
  id,
  name,
  index,
  rowCount,
  state: { order, heights, drag, dragPosition, scrollOffset },
  isDragged,
  isAnimated,
  onDragStart,
  onMove,
  renderContent,
}: Props) {
  const { colors } = useTheme()

  const panGesture = usePanGesture({
    // Below the scroll view's own threshold, so that a drag on the handle never scrolls.
    minDistance: DRAG_THRESHOLD,
    onActivate: ({ translationY, absoluteY }) => {
      'worklet'
      if (drag.get()) return
      drag.set({
        id,
        origin: getRowTop(order.get(), heights.get(), id) - scrollOffset.get(),
        translationY,
        pointerY: absoluteY,
      })
      scheduleOnRN(onDragStart, id)
    },
    onUpdate: ({ translationY, absoluteY }) => {
      'worklet'
      const current = drag.get()
      if (current?.id === id) drag.set({ ...current, translationY, pointerY: absoluteY })
    },
    onDeactivate: () => {
      'worklet'
      if (drag.get()?.id !== id) return
      drag.set(null)
      scheduleOnRN(onMove, id, order.get().indexOf(id))
    },
  })

  const positionStyle = useAnimatedStyle(() => {
    const position = dragPosition.get()
    if (position?.id === id) return { opacity: 1, transform: [{ translateY: position.top }] }
    const top = getRowTop(order.get(), heights.get(), id)
    return {
      // Hidden until its height, and so its position, is known.
      opacity: heights.get()[id] === undefined ? 0 : 1,
      transform: [
        { translateY: isAnimated ? withTiming(top, { duration: DURATION_MS.short }) : top },
      ],
    }
  })

  function setHeight(height: number) {
    // modify runs on the UI thread, so rows measured in one frame do not overwrite each other.
    heights.modify((current) => {
      'worklet'
      return { ...current, [id]: height }
    })
  }

  const moveActions = [
    { name: 'moveUp', label: 'Move up', index: index - 1 },
    { name: 'moveDown', label: 'Move down', index: index + 1 },
  ].filter((action) => action.index >= 0 && action.index < rowCount)

  const handle = (
    <GestureDetector gesture={panGesture}>
      <View
        accessible
        role="button"
        aria-label={`Reorder ${name}, ${index + 1} of ${rowCount}`}
        accessibilityActions={moveActions}
        onAccessibilityAction={({ nativeEvent }) => {
          const action = moveActions.find((candidate) => candidate.name === nativeEvent.actionName)
          if (action) onMove(id, action.index)
        }}
        style={styles.handle}
      >
        <Icon name="reorder-two" size={22} color="textMuted" />
      </View>
    </GestureDetector>
  )

  return (
    <Animated.View
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
      style={[
        styles.row,

        isDragged && [
          styles.dragged,
          getFloatingShadow(colors),
          { backgroundColor: colors.surfaceMuted },
        ],
        positionStyle,
      ]}
    >
      {renderContent(handle)}
      <View style={isDragged && styles.invisible}>
        <Divider />
      </View>
    </Animated.View>
  )
}

const styles = StyleSheet.create({
  row: {
    position: 'absolute',
    top: 0,
    left: -SPACING.lg,
    right: -SPACING.lg,
    paddingHorizontal: SPACING.lg,
  },
  invisible: { opacity: 0 },
  dragged: { zIndex: 1, borderRadius: RADII.card },
  handle: {
    width: MIN_TOUCH_SIZE,
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
  },
})
