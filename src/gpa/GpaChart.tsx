import { useEffect, useState } from 'react'
import { StyleSheet, View } from 'react-native'
import {
  GestureDetector,
  useCompetingGestures,
  usePanGesture,
  useTapGesture,
} from 'react-native-gesture-handler'
import Svg from 'react-native-svg'
import { formatGpa } from '../format/numbers'
import { GPA_KINDS, type GpaKind } from '../model/goal'
import { getTermLabel } from '../terms/termLabels'
import { SPACING } from '../theme/layout'
import { useTheme } from '../theme/ThemeProvider'
import { Card } from '../ui/Card'
import { playSelectionHaptic } from '../ui/haptics'
import { Row } from '../ui/Stack'
import { Text } from '../ui/Text'
import { useCardContentWidth } from '../ui/useCardContentWidth'
import { calculateChartLayout, findNearestPointIndex, type ChartPoint } from './chartLayout'
import { describeGpaPair, GPA_KIND_LABELS } from './gpaLabels'
import { GpaPlot, SERIES_STYLES, SeriesSwatch } from './GpaPlot'

const CHART_HEIGHT = 144
const PAN_THRESHOLD = 8

export function GpaChart({ points }: { points: ChartPoint[] }) {
  const { colors } = useTheme()
  const [selectedIndex, setSelectedIndex] = useState<number | null>(null)
  const layout = calculateChartLayout(points, useCardContentWidth(), CHART_HEIGHT)
  const selectedPoint = selectedIndex === null ? undefined : points[selectedIndex]
  const summary = points.map(({ term, gpa }) => `${getTermLabel(term)}: ${describeGpaPair(gpa)}`)

  const selectPoint = ({ x }: { x: number }) => setSelectedIndex(findNearestPointIndex(layout, x))
  const togglePoint = ({ x }: { x: number }) => {
    const index = findNearestPointIndex(layout, x)
    setSelectedIndex(index === selectedIndex ? null : index)
  }
  const panGesture = usePanGesture({
    runOnJS: true,
    // A vertical drag fails this gesture and scrolls the screen.
    activeOffsetX: [-PAN_THRESHOLD, PAN_THRESHOLD],
    failOffsetY: [-PAN_THRESHOLD, PAN_THRESHOLD],
    onUpdate: selectPoint,
    onDeactivate: () => setSelectedIndex(null),
  })
  // A tapped point stays selected until it is tapped again.
  const tapGesture = useTapGesture({
    runOnJS: true,
    maxDistance: PAN_THRESHOLD,
    onActivate: togglePoint,
  })
  const gesture = useCompetingGestures(panGesture, tapGesture)
  useEffect(() => {
    if (selectedIndex !== null) playSelectionHaptic()
  }, [selectedIndex])

  return (
    <Card>
      <Row wrap justify="space-between" style={styles.header}>
        <Text role="heading" variant="title" style={styles.title}>
          {selectedPoint ? getTermLabel(selectedPoint.term) : 'Term by term'}
        </Text>
        <Row gap="md" justify="flex-end" style={styles.legend}>
          {GPA_KINDS.map((kind) => (
            <LegendItem key={kind} kind={kind} gpa={selectedPoint?.gpa[kind]} />
          ))}
        </Row>
      </Row>
      <GestureDetector gesture={gesture}>
        <View accessible role="img" aria-label={`GPA by term. ${summary.join('. ')}`}>
          <Svg width={layout.width} height={layout.height}>
            <GpaPlot layout={layout} colors={colors} selectedIndex={selectedIndex} />
          </Svg>
        </View>
      </GestureDetector>
    </Card>
  )
}

function LegendItem({ kind, gpa }: { kind: GpaKind; gpa: number | undefined }) {
  const { colors } = useTheme()
  const { color } = SERIES_STYLES[kind]
  return (
    <Row gap="xs">
      <Svg width={12} height={2}>
        <SeriesSwatch kind={kind} colors={colors} />
      </Svg>
      <Text variant={gpa === undefined ? 'caption' : 'title'} color={color} isCompact>
        {gpa === undefined ? GPA_KIND_LABELS[kind] : formatGpa(gpa)}
      </Text>
    </Row>
  )
}

const styles = StyleSheet.create({
  header: { columnGap: SPACING.sm },
  // Minimum sizes keep the header from wrapping differently while a point is selected.
  title: { minWidth: 108 },
  legend: { minWidth: 168, minHeight: 22 },
})
