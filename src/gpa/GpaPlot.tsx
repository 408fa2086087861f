import { Circle, G, Line, Polygon, Polyline, Text as SvgText } from 'react-native-svg'
import type { GpaKind } from '../model/goal'
import type { Colors } from '../theme/colors'
import { FONT_FAMILY } from '../theme/typography'
import { PLOT_LEFT, type ChartLayout } from './chartLayout'

export const SERIES_STYLES = {
  weighted: { color: 'accent', dashArray: undefined },
  unweighted: { color: 'secondary', dashArray: '4 4' },
} as const

interface Props {
  layout: ChartLayout
  colors: Colors
  /** Multiplies stroke widths, dot sizes and font sizes. */
  scale?: number
  selectedIndex?: number | null
}

function formatCoordinates({ points }: ChartLayout, kind: GpaKind): string {
  return points.map(({ x, y }) => `${x},${y[kind]}`).join(' ')
}

/** The SVG content of the chart, shared by Home and the report. */
export function GpaPlot({ layout, colors, scale = 1, selectedIndex = null }: Props) {
  const { width, height, plotTop, plotBottom, ticks, points } = layout
  const labelProps = {
    fill: colors.textMuted,
    fontFamily: FONT_FAMILY.medium,
    fontSize: 12 * scale,
  }
  const seriesProps = { layout, colors, scale, selectedIndex }
  const selectedPoint = selectedIndex === null ? undefined : points[selectedIndex]
  const baseline = points.map(({ x }) => `${x},${plotBottom}`).reverse()

  return (
    <G>
      {ticks.map(({ gpa, y }) => (
        <G key={gpa}>
          <Line
            x1={PLOT_LEFT}
            x2={width}
            y1={y}
            y2={y}
            stroke={colors.border}
            strokeWidth={scale}
          />
          <SvgText x={0} y={y + 4 * scale} {...labelProps}>
            {gpa.toFixed(1)}
          </SvgText>
        </G>
      ))}
      <Polygon
        points={[formatCoordinates(layout, 'weighted'), ...baseline].join(' ')}
        fill={colors.accent}
        fillOpacity={0.08}
      />
      {selectedPoint && (
        <Line
          x1={selectedPoint.x}
          x2={selectedPoint.x}
          y1={plotTop}
          y2={plotBottom}
          stroke={colors.borderStrong}
        />
      )}
      <Series kind="unweighted" {...seriesProps} />
      <Series kind="weighted" {...seriesProps} />
      {points
        .filter(({ axisLabel }) => axisLabel !== null)
        .map(({ term, x, axisLabel }) => (
          <SvgText key={term.id} x={x} y={height - 5} textAnchor="middle" {...labelProps}>
            {axisLabel}
          </SvgText>
        ))}
    </G>
  )
}

/** The line sample of a legend, 12 wide and 2 high. */
export function SeriesSwatch({ kind, colors }: { kind: GpaKind; colors: Colors }) {
  const { color, dashArray } = SERIES_STYLES[kind]
  return (
    <Line
      x1={0}
      x2={12}
      y1={1}
      y2={1}
      stroke={colors[color]}
      strokeWidth={2}
      strokeDasharray={dashArray}
    />
  )
}

function Series({
  kind,
  layout,
  colors,
  scale,
  selectedIndex,
}: Required<Props> & { kind: GpaKind }) {
  const { color, dashArray } = SERIES_STYLES[kind]
  return (
    <G stroke={colors[color]} strokeWidth={2.2 * scale}>
      <Polyline
        points={formatCoordinates(layout, kind)}
        fill="none"
        strokeDasharray={dashArray}
        strokeLinejoin="round"
      />
      {layout.points.map(({ term, x, y }, index) => (
        <Circle
          key={term.id}
          cx={x}
          cy={y[kind]}
          r={(index === selectedIndex ? 5.5 : 3.5) * scale}
          // A hollow dot marks a term that can still change.
          fill={term.status === 'locked' ? colors[color] : colors.surface}
        />
      ))}
    </G>
  )
}
