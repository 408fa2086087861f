import { G, Line, Rect } from 'react-native-svg'
import { lightColors } from '../theme/colors'
import { PageText } from './PageText'
import type { ReportYear } from './reportContent'

export const TABLE_HEADER_HEIGHT = 18
const LEVEL_WIDTH = 26
const REGULAR_METRICS = { fontSize: 9.5, gradeWidth: 28 }
/** For quarters, or rows that are too low for the regular font size. */
const COMPACT_METRICS = { fontSize: 8.5, gradeWidth: 22 }
const CELL_PADDING = 3

interface Props {
  year: ReportYear
  width: number
  rowHeight: number
}

export function YearTable({
  year: { title, termNames, rows, omittedCount },
  width,
  rowHeight,
}: Props) {
  const isCompact = termNames.length > 3 || rowHeight < 1.6 * REGULAR_METRICS.fontSize
  const { fontSize, gradeWidth } = isCompact ? COMPACT_METRICS : REGULAR_METRICS
  const gradesLeft = width - termNames.length * gradeWidth
  const levelLeft = gradesLeft - LEVEL_WIDTH
  const getGradeX = (termIndex: number) => gradesLeft + (termIndex + 0.5) * gradeWidth
  const getRowTop = (rowIndex: number) => TABLE_HEADER_HEIGHT + rowIndex * rowHeight
  const getTextProps = (rowIndex: number) => ({
    y: getRowTop(rowIndex) + rowHeight / 2 + fontSize * 0.35,
    size: fontSize,
  })
  const headingProps = { y: 12, size: 7.5, weight: 'medium', color: 'textMuted' } as const

  return (
    <G>
      <PageText x={CELL_PADDING} y={12} size={11} weight="bold" color="accent">
        {title}
      </PageText>
      <PageText x={levelLeft} {...headingProps}>
        Level
      </PageText>
      {termNames.map((name, termIndex) => (
        <PageText key={name} x={getGradeX(termIndex)} textAnchor="middle" {...headingProps}>
          {name}
        </PageText>
      ))}
      <Line
        x1={0}
        x2={width}
        y1={TABLE_HEADER_HEIGHT}
        y2={TABLE_HEADER_HEIGHT}
        stroke={lightColors.borderStrong}
        strokeWidth={0.5}
      />

      {rows.map(({ id, name, level, grades }, rowIndex) => (
        <G key={id}>
          {rowIndex % 2 === 1 && (
            <Rect
              y={getRowTop(rowIndex)}
              width={width}
              height={rowHeight}
              fill={lightColors.background}
            />
          )}
          <PageText
            x={CELL_PADDING}
            maxWidth={levelLeft - 2 * CELL_PADDING}
            {...getTextProps(rowIndex)}
          >
            {name}
          </PageText>
          <PageText x={levelLeft} color="textMuted" {...getTextProps(rowIndex)}>
            {level}
          </PageText>
          {grades.map(({ text, isLocked }, termIndex) => (
            <PageText
              key={termIndex}
              x={getGradeX(termIndex)}
              textAnchor="middle"
              weight={isLocked ? 'bold' : 'regular'}
              {...getTextProps(rowIndex)}
            >
              {text}
            </PageText>
          ))}
        </G>
      ))}
      {(omittedCount > 0 || rows.length === 0) && (
        <PageText x={CELL_PADDING} color="textMuted" {...getTextProps(rows.length)}>
          {omittedCount > 0 ? `and ${omittedCount} more` : 'No classes yet'}
        </PageText>
      )}
    </G>
  )
}
