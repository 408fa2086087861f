import { MIN_TOUCH_SIZE, SPACING } from '../theme/layout'

const WIDE_CELL = { width: 56, gap: SPACING.sm }
const NARROW_CELL = { width: MIN_TOUCH_SIZE, gap: SPACING.xs }
const MIN_NAME_WIDTH = 108
/** Below this width a name takes two smaller lines. */
const SINGLE_LINE_NAME_WIDTH = 164

export interface GridLayout {
  nameWidth: number
  isNameWrapped: boolean
  isCellNarrow: boolean
  cellWidth: number
  /** `cellWidth` plus the gap in front of the cell. */
  columnWidth: number
  headerHeight: number
  /** Fixed, because the names and the cells are separate columns that must stay aligned. */
  rowHeight: number
  isScrollable: boolean
}

export function calculateGridLayout(
  contentWidth: number,
  termCount: number,
  fontScale: number,
): GridLayout {
  const getFreeWidth = ({ width, gap }: { width: number; gap: number }) =>
    contentWidth - termCount * (width * fontScale + gap)
  const singleLineWidth = SINGLE_LINE_NAME_WIDTH * fontScale
  const cell = getFreeWidth(WIDE_CELL) >= singleLineWidth ? WIDE_CELL : NARROW_CELL
  const freeWidth = getFreeWidth(cell)
  const isNameWrapped = freeWidth < singleLineWidth
  return {
    nameWidth: Math.max(freeWidth, MIN_NAME_WIDTH),
    isNameWrapped,
    isCellNarrow: cell === NARROW_CELL,
    cellWidth: cell.width * fontScale,
    columnWidth: cell.width * fontScale + cell.gap,
    headerHeight: Math.round(36 * fontScale),
    rowHeight: Math.round((isNameWrapped ? 66 : 56) * fontScale),
    isScrollable: freeWidth < MIN_NAME_WIDTH,
  }
}
