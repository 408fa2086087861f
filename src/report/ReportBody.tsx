import { memo } from 'react'
import { Defs, G, Line, LinearGradient, Rect, Stop } from 'react-native-svg'
import { calculateChartLayout } from '../gpa/chartLayout'
import { GPA_KIND_LABELS } from '../gpa/gpaLabels'
import { GpaPlot, SeriesSwatch, SERIES_STYLES } from '../gpa/GpaPlot'
import { GPA_KINDS } from '../model/goal'
import { lightColors } from '../theme/colors'
import { CONTENT_WIDTH } from './pageLayout'
import { PageText } from './PageText'
import { GRADE_LEGEND, type ReportContent, type ReportYear } from './reportContent'
import { TABLE_HEADER_HEIGHT, YearTable } from './YearTable'

// Vertical positions, from the top margin.
const SUMMARY = { top: 58, height: 88 }
const CHART = { top: 160, height: 132 }
const TABLES = { top: 304, height: 378 }
const FOOTER_TOP = 692

const TABLE_GAP = { x: 24, y: 10 }
const TABLE_WIDTH = (CONTENT_WIDTH - TABLE_GAP.x) / 2
const MAX_ROW_HEIGHT = 22
const MIN_ROW_COUNT = 6

/** Memoized, so that typing the student's name does not draw it again. */
export const ReportBody = memo(function ReportBody({ content }: { content: ReportContent }) {
  const footerLines = [
    GRADE_LEGEND,
    content.rulesText,
    'These figures are estimates from grades that the student entered. This is not an official transcript.',
  ]
  return (
    <G>
      <G transform={`translate(0 ${SUMMARY.top})`}>
        <Summary figures={content.figures} />
      </G>
      <G transform={`translate(0 ${CHART.top})`}>
        <Chart points={content.chartPoints} />
      </G>
      <G transform={`translate(0 ${TABLES.top})`}>
        <Tables years={content.years} />
      </G>
      {footerLines.map((line, index) => (
        <PageText key={line} y={FOOTER_TOP + 6 + index * 11} size={7.5} color="textMuted">
          {line}
        </PageText>
      ))}
    </G>
  )
})

function Summary({ figures }: Pick<ReportContent, 'figures'>) {
  const centerX = CONTENT_WIDTH / 2
  return (
    <G>
      <Defs>
        <LinearGradient id="summaryGradient" x1="0" y1="0" x2="1" y2="1">
          <Stop offset={0} stopColor={lightColors.gradientStart} />
          <Stop offset={1} stopColor={lightColors.gradientEnd} />
        </LinearGradient>
      </Defs>
      <Rect width={CONTENT_WIDTH} height={SUMMARY.height} rx={14} fill="url(#summaryGradient)" />
      <Line
        x1={centerX}
        x2={centerX}
        y1={14}
        y2={SUMMARY.height - 14}
        stroke={lightColors.gradientBorder}
      />
      {figures.map(({ label, value, details }, index) => (
        <G key={label} transform={`translate(${20 + index * centerX} 0)`}>
          <PageText y={23} size={10} weight="medium" color="onGradientMuted">
            {label}
          </PageText>
          <PageText y={57} size={34} weight="bold" color="onGradient">
            {value}
          </PageText>
          <PageText y={74} size={10} color="onGradientMuted">
            {details}
          </PageText>
        </G>
      ))}
    </G>
  )
}

function Chart({ points }: { points: ReportContent['chartPoints'] }) {
  const plotTop = 16
  return (
    <G>
      <PageText y={10} size={11} weight="bold">
        GPA by term
      </PageText>
      {points.length === 0 ? (
        <G>
          <Rect
            y={plotTop + 4}
            width={CONTENT_WIDTH}
            height={CHART.height - plotTop - 8}
            rx={10}
            fill={lightColors.background}
          />
          <PageText
            x={CONTENT_WIDTH / 2}
            y={(CHART.height + plotTop) / 2 + 3}
            size={9.5}
            color="textMuted"
            textAnchor="middle"
          >
            The chart starts with the first grade.
          </PageText>
        </G>
      ) : (
        <G>
          {GPA_KINDS.map((kind, index) => (
            <G key={kind} transform={`translate(${CONTENT_WIDTH - 130 + index * 66} 6)`}>
              <SeriesSwatch kind={kind} colors={lightColors} />
              <PageText x={16} y={4} size={8.5} weight="medium" color={SERIES_STYLES[kind].color}>
                {GPA_KIND_LABELS[kind]}
              </PageText>
            </G>
          ))}
          <G transform={`translate(0 ${plotTop})`}>
            <GpaPlot
              layout={calculateChartLayout(points, CONTENT_WIDTH, CHART.height - plotTop)}
              colors={lightColors}
              scale={0.7}
            />
          </G>
        </G>
      )}
    </G>
  )
}

function countRows(years: ReportYear[]): number {
  return Math.max(
    MIN_ROW_COUNT,
    ...years.map(({ rows, omittedCount }) => rows.length + Math.min(omittedCount, 1)),
  )
}

/** Two years side by side, in two bands that share one row height. */
function Tables({ years }: Pick<ReportContent, 'years'>) {
  const upperRowCount = countRows(years.slice(0, 2))
  const lowerRowCount = countRows(years.slice(2))
  const rowsHeight = TABLES.height - 2 * TABLE_HEADER_HEIGHT - TABLE_GAP.y
  const rowHeight = Math.min(rowsHeight / (upperRowCount + lowerRowCount), MAX_ROW_HEIGHT)
  const lowerTop =
    TABLE_HEADER_HEIGHT +
    (rowsHeight * upperRowCount) / (upperRowCount + lowerRowCount) +
    TABLE_GAP.y

  return years.map((year, index) => (
    <G
      key={year.title}
      transform={`translate(${(index % 2) * (TABLE_WIDTH + TABLE_GAP.x)} ${index < 2 ? 0 : lowerTop})`}
    >
      <YearTable year={year} width={TABLE_WIDTH} rowHeight={rowHeight} />
    </G>
  ))
}
