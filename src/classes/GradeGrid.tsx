import { useEffect, useRef } from 'react'
import { ScrollView, StyleSheet, View, type ScrollViewInstance } from 'react-native'
import type { RuleSet } from '../model/ruleSet'
import type { Term } from '../model/term'
import { compareTerms, type TermPosition } from '../terms/termQueries'
import { SPACING } from '../theme/layout'
import { useIncrementalItems } from '../ui/IncrementalList'
import { Row } from '../ui/Stack'
import { Text } from '../ui/Text'
import { useCardContentWidth } from '../ui/useCardContentWidth'
import { useCompactFontScale } from '../ui/useCompactFontScale'
import { useStableCallback } from '../ui/useStableCallback'
import { describeClass } from './classLabels'
import { listClassRows } from './classRows'
import type { CellSelection } from './GradeCell'
import { calculateGridLayout } from './gridLayout'
import { GridNameCell } from './GridNameCell'
import { GridTermColumn } from './GridTermColumn'

const ROWS_PER_BATCH = 8

interface Props extends CellSelection {
  terms: Term[]
  currentTerm: TermPosition
  ruleSet: RuleSet
  onPressClass: (classId: string) => void
}

/** A report card: the name column stays while the term columns scroll. */
export function GradeGrid({ terms, currentTerm, onPressClass, ...columnProps }: Props) {
  const scrollRef = useRef<ScrollViewInstance>(null)
  const handlePressClass = useStableCallback(onPressClass)
  const layout = calculateGridLayout(useCardContentWidth(), terms.length, useCompactFontScale())
  const rows = useIncrementalItems(listClassRows(terms), ROWS_PER_BATCH)
  const selectedTermIndex = terms.findIndex((term) =>
    term.courses.some(({ id }) => id === columnProps.selectedCourseId),
  )

  useEffect(() => {
    if (selectedTermIndex >= 0) {
      scrollRef.current?.scrollTo({ x: Math.max(selectedTermIndex - 1, 0) * layout.columnWidth })
    }
  }, [selectedTermIndex, layout.columnWidth])

  return (
    <Row align="flex-start">
      <View style={{ width: layout.nameWidth }}>
        <Row aria-hidden style={{ height: layout.headerHeight }}>
          <Text variant="caption" color="textMuted" isCompact>
            Class
          </Text>
        </Row>
        {rows.map(({ classId, lastCourse }) => (
          <GridNameCell
            key={classId}
            classId={classId}
            name={lastCourse.name}
            description={describeClass(lastCourse)}
            height={layout.rowHeight}
            isWrapped={layout.isNameWrapped}
            onPress={handlePressClass}
          />
        ))}
      </View>
      <ScrollView
        ref={scrollRef}
        horizontal
        scrollEnabled={layout.isScrollable}
        keyboardShouldPersistTaps="handled"
        style={styles.terms}
        contentContainerStyle={styles.termsContent}
      >
        {terms.map((term) => (
          <GridTermColumn
            key={term.id}
            term={term}
            isPastTerm={compareTerms(term, currentTerm) < 0}
            rows={rows}
            layout={layout}
            {...columnProps}
          />
        ))}
      </ScrollView>
    </Row>
  )
}

const styles = StyleSheet.create({
  // Extends to the edge of the card, so that a partly visible column shows that the grid scrolls.
  terms: { marginRight: -SPACING.lg },
  termsContent: { paddingRight: SPACING.lg },
})
