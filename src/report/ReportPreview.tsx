import type { Ref } from 'react'
import { PixelRatio, StyleSheet, useWindowDimensions, View, type ViewInstance } from 'react-native'
import Svg, { G, Rect } from 'react-native-svg'
import { formatLongDate } from '../format/dates'
import { joinDetails, joinSpokenParts } from '../format/text'
import { lightColors } from '../theme/colors'
import { SPACING } from '../theme/layout'
import { useTheme } from '../theme/ThemeProvider'
import { LogoShapes } from '../ui/Logo'
import {
  CONTENT_WIDTH,
  EXPORT_PIXEL_WIDTH,
  PAGE_HEIGHT,
  PAGE_MARGIN,
  PAGE_WIDTH,
} from './pageLayout'
import { PageText } from './PageText'
import { ReportBody } from './ReportBody'
import type { ReportContent } from './reportContent'
import { truncateText } from './truncateText'

const ASPECT_RATIO = PAGE_WIDTH / PAGE_HEIGHT
const BRAND_WIDTH = 84
const SUBTITLE_FONT_SIZE = 11
const MAX_NAME_WIDTH = 240

interface Props {
  content: ReportContent
  studentName: string
  date: Date
  /** The view to capture. */
  pageRef: Ref<ViewInstance>
}

/**
 * Lays the page out at export resolution and scales it down for display. view-shot captures a
 * view's own pixels, so a view of screen size would export blurred.
 */
export function ReportPreview({ content, studentName, date, pageRef }: Props) {
  const { colors } = useTheme()
  const previewWidth = useWindowDimensions().width - 2 * SPACING.lg
  const width = EXPORT_PIXEL_WIDTH / PixelRatio.get()
  const pageSize = { width, height: width / ASPECT_RATIO }
  const spokenLabel = joinSpokenParts(
    'Report preview',
    studentName,
    ...content.figures.map(({ label, value }) => `${label} ${value}`),
  )

  return (
    <View
      accessible
      role="img"
      aria-label={spokenLabel}
      style={[styles.frame, { outlineColor: colors.border }]}
    >
      <View style={[styles.scaler, pageSize, { transform: [{ scale: previewWidth / width }] }]}>
        <View ref={pageRef} collapsable={false} style={styles.page}>
          <Svg {...pageSize} viewBox={`0 0 ${PAGE_WIDTH} ${PAGE_HEIGHT}`}>
            <Rect width={PAGE_WIDTH} height={PAGE_HEIGHT} fill={lightColors.surface} />
            <G transform={`translate(${PAGE_MARGIN} ${PAGE_MARGIN})`}>
              <PageText y={22} size={24} weight="bold">
                GPA report
              </PageText>
              <PageText y={42} size={SUBTITLE_FONT_SIZE} color="textMuted">
                {joinDetails(
                  truncateText(studentName, SUBTITLE_FONT_SIZE, MAX_NAME_WIDTH),
                  content.yearName,
                  content.creditsText,
                  formatLongDate(date),
                )}
              </PageText>
              <G transform={`translate(${CONTENT_WIDTH - BRAND_WIDTH} 2) scale(0.24)`}>
                <LogoShapes color={lightColors.accent} />
              </G>
              <PageText
                x={CONTENT_WIDTH}
                y={19}
                size={13}
                weight="bold"
                color="accent"
                textAnchor="end"
              >
                Capward
              </PageText>
              <ReportBody content={content} />
            </G>
          </Svg>
        </View>
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  frame: {
    aspectRatio: ASPECT_RATIO,
    overflow: 'hidden',
    borderRadius: SPACING.sm,
    outlineWidth: 1,
    outlineStyle: 'solid',
  },
  scaler: { position: 'absolute', transformOrigin: 'top left' },
  page: { backgroundColor: lightColors.surface },
})
