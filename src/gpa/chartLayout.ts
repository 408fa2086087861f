import { removeFloatNoise } from '../format/rounding'
import type { Term } from '../model/term'
import { getTermShortName } from '../terms/termLabels'
import type { GpaPair } from './calculateGpa'
import type { TermResult } from './gpaBreakdown'

export const PLOT_LEFT = 28
const PLOT_TOP = 8
const X_AXIS_HEIGHT = 26
const POINT_INSET = 20
const MIN_LABEL_SPACING = 44
const MAX_TICK_INTERVALS = 4
const TICK_STEPS = [0.5, 1]
const LARGEST_TICK_STEP = 2

export interface ChartPoint {
  term: Term
  gpa: GpaPair
}

export interface PlottedPoint extends ChartPoint {
  x: number
  y: GpaPair
  /** Null where the label would overlap its neighbor. */
  axisLabel: string | null
}

export interface ChartLayout {
  width: number
  height: number
  plotTop: number
  plotBottom: number
  ticks: { gpa: number; y: number }[]
  points: PlottedPoint[]
}

export function listChartPoints(termResults: TermResult[]): ChartPoint[] {
  return termResults.flatMap(({ term, gpa }) => (gpa ? [{ term, gpa }] : []))
}

function listTickValues(values: number[]): number[] {
  const lowest = removeFloatNoise(Math.min(...values))
  const highest = removeFloatNoise(Math.max(...values))
  const countIntervals = (step: number) => Math.ceil(highest / step) - Math.floor(lowest / step)
  const step =
    TICK_STEPS.find((size) => countIntervals(size) <= MAX_TICK_INTERVALS) ?? LARGEST_TICK_STEP
  // A flat series still gets two intervals. The axis extends downward, but not below 0.
  const intervalCount = Math.max(countIntervals(step), 2)
  const firstTick = Math.max(Math.ceil(highest / step) - intervalCount, 0) * step
  return Array.from({ length: intervalCount + 1 }, (_item, index) => firstTick + index * step)
}

/** `points` must not be empty. */
export function calculateChartLayout(
  points: ChartPoint[],
  width: number,
  height: number,
): ChartLayout {
  const tickValues = listTickValues(points.flatMap(({ gpa }) => [gpa.weighted, gpa.unweighted]))
  const minTick = Math.min(...tickValues)
  const maxTick = Math.max(...tickValues)
  const plotBottom = height - X_AXIS_HEIGHT
  const getY = (gpa: number) =>
    plotBottom - ((gpa - minTick) / (maxTick - minTick)) * (plotBottom - PLOT_TOP)

  const lastIndex = points.length - 1
  const spanWidth = width - PLOT_LEFT - 2 * POINT_INSET
  const getX = (index: number) =>
    PLOT_LEFT + POINT_INSET + spanWidth * (lastIndex === 0 ? 0.5 : index / lastIndex)
  const labelInterval = Math.max(Math.ceil((MIN_LABEL_SPACING * lastIndex) / spanWidth), 1)

  return {
    width,
    height,
    plotTop: PLOT_TOP,
    plotBottom,
    ticks: tickValues.map((gpa) => ({ gpa, y: getY(gpa) })),
    points: points.map(({ term, gpa }, index) => ({
      term,
      gpa,
      x: getX(index),
      y: { weighted: getY(gpa.weighted), unweighted: getY(gpa.unweighted) },
      // Counted from the end, so that the latest term always has a label.
      axisLabel:
        (lastIndex - index) % labelInterval === 0 ? `${getTermShortName(term)} ${term.year}` : null,
    })),
  }
}

export function findNearestPointIndex({ points }: ChartLayout, x: number): number {
  const distances = points.map((point) => Math.abs(point.x - x))
  return distances.indexOf(Math.min(...distances))
}
