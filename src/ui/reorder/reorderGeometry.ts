// These functions are worklets: the drag calls them on the UI thread.

export type RowHeights = Record<string, number>

const EDGE_ZONE_HEIGHT = 72
const MAX_SCROLL_POINTS_PER_MS = 0.7

export function sumRowHeights(ids: string[], heights: RowHeights): number {
  'worklet'
  return ids.reduce((sum, id) => sum + (heights[id] ?? 0), 0)
}

/** The total height of the rows in front of `id`. */
export function getRowTop(order: string[], heights: RowHeights, id: string): number {
  'worklet'
  return sumRowHeights(order.slice(0, order.indexOf(id)), heights)
}

/** Moves `id` to the slot whose top is nearest to `rowTop`. */
export function getOrderForDrag(
  order: string[],
  heights: RowHeights,
  id: string,
  rowTop: number,
): string[] {
  'worklet'
  const otherIds = order.filter((otherId) => otherId !== id)
  let index = 0
  let slotTop = 0
  for (const otherId of otherIds) {
    const height = heights[otherId] ?? 0
    if (rowTop < slotTop + height / 2) break
    slotTop += height
    index += 1
  }
  return [...otherIds.slice(0, index), id, ...otherIds.slice(index)]
}

/** In points per millisecond: negative near `top`, positive near `bottom`, else 0. */
export function getEdgeScrollSpeed(pointerY: number, top: number, bottom: number): number {
  'worklet'
  const topDepth = Math.min(Math.max(top + EDGE_ZONE_HEIGHT - pointerY, 0), EDGE_ZONE_HEIGHT)
  const bottomDepth = Math.min(Math.max(pointerY - bottom + EDGE_ZONE_HEIGHT, 0), EDGE_ZONE_HEIGHT)
  return ((bottomDepth - topDepth) / EDGE_ZONE_HEIGHT) * MAX_SCROLL_POINTS_PER_MS
}
