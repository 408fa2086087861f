import { BottomSheetView } from '@gorhom/bottom-sheet'
import { useRef, useState, type ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { joinDetails } from '../format/text'
import type { RuleSet } from '../model/ruleSet'
import type { GradeInput } from '../terms/courseUpdates'
import { getTermName } from '../terms/termLabels'
import type { TermCourse } from '../terms/termQueries'
import { SPACING } from '../theme/layout'
import { useBottomInset } from '../ui/insets'
import { SheetFrame } from '../ui/sheet/SheetFrame'
import { SHEET_HANDLE_HEIGHT } from '../ui/sheet/SheetParts'
import { Column, Row } from '../ui/Stack'
import { Text } from '../ui/Text'
import { TextButton } from '../ui/TextButton'
import { useAnnouncement } from '../ui/useAnnouncement'
import type { KeypadKey } from './keypadLayout'
import { LetterKeypad } from './LetterKeypad'
import { PercentEntry, type PercentEntryHandle } from './PercentEntry'

export interface LetterPickerProps {
  termCourse: TermCourse
  ruleSet: RuleSet
  /** Another cell gets selected after `onSubmit`. */
  hasNextEntry?: boolean
  onSubmit: (grade: GradeInput) => void
  onClose: () => void
  /** With it, the screen behind stays usable and must keep its content clear of the sheet. */
  onHeightChange?: (height: number) => void
  /** A row under the keys. */
  footer?: ReactNode
}

export function LetterPicker({
  termCourse,
  ruleSet,
  hasNextEntry,
  onSubmit,
  onClose,
  onHeightChange,
  footer,
}: LetterPickerProps) {
  const { term, course } = termCourse
  const paddingBottom = useBottomInset()
  const [isPercentMode, setIsPercentMode] = useState(false)
  const percentEntryRef = useRef<PercentEntryHandle>(null)
  const termText = term.status === 'planned' ? `${getTermName(term)} target` : getTermName(term)
  useAnnouncement(`${course.name}, ${termText}`)

  function handleDone() {
    if (percentEntryRef.current?.submitTypedText() ?? true) onClose()
  }

  function handlePressKey(key: KeypadKey) {
    if (key === 'percent') setIsPercentMode(true)
    else onSubmit(key === 'clear' ? null : key)
  }

  return (
    <SheetFrame isModal={!onHeightChange} onClose={onClose}>
      <BottomSheetView>
        <Column
          gap="sm"
          onLayout={({ nativeEvent }) =>
            onHeightChange?.(nativeEvent.layout.height + SHEET_HANDLE_HEIGHT)
          }
          style={[styles.content, { paddingBottom }]}
        >
          <Row gap="sm" style={styles.header}>
            <Column fill>
              <Text role="heading" variant="bodyMedium" numberOfLines={1} isCompact>
                {course.name}
              </Text>
              <Text variant="footnote" color="textMuted" numberOfLines={1} isCompact>
                {joinDetails(termText, hasNextEntry && 'moves on after you tap')}
              </Text>
            </Column>
            <TextButton
              label="Done"
              spokenLabel="Close letter picker"
              variant="bodyMedium"
              onPress={handleDone}
            />
          </Row>
          {isPercentMode && term.status !== 'planned' ? (
            <PercentEntry
              ref={percentEntryRef}
              courseId={course.id}
              ruleSet={ruleSet}
              onSubmit={onSubmit}
              onCancel={() => setIsPercentMode(false)}
            />
          ) : (
            <Column>
              <LetterKeypad termCourse={termCourse} ruleSet={ruleSet} onPressKey={handlePressKey} />
              {footer}
            </Column>
          )}
        </Column>
      </BottomSheetView>
    </SheetFrame>
  )
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.lg },
  header: { paddingTop: SPACING.xs },
})
