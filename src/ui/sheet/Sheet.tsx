import { BottomSheetScrollView, type BottomSheetScrollViewMethods } from '@gorhom/bottom-sheet'
import { createContext, use, useEffect, useRef, useState, type ReactNode } from 'react'
import { StyleSheet, View, type ScrollViewInstance } from 'react-native'
import { SPACING } from '../../theme/layout'
import { useTheme } from '../../theme/ThemeProvider'
import { useBottomInset } from '../insets'
import { showFocusedInput } from '../scrollIntoView'
import { Column } from '../Stack'
import { useAnnouncement } from '../useAnnouncement'
import { SheetFrame } from './SheetFrame'
import { DiscardPrompt, SheetHeader } from './SheetHeader'

const SetIsDirtyContext = createContext<((isDirty: boolean) => void) | null>(null)

/** While `isDirty`, the enclosing `Sheet` asks before it closes. */
export function useDiscardGuard(isDirty: boolean): void {
  const setIsDirty = use(SetIsDirtyContext)
  useEffect(() => setIsDirty?.(isDirty), [setIsDirty, isDirty])
}

interface Props {
  title: string
  onClose: () => void
  /** Fills the screen, and `children` do their own scrolling. By default the sheet fits them. */
  isFullHeight?: boolean
  children: ReactNode
}

export function Sheet({ title, onClose, isFullHeight, children }: Props) {
  const { colors } = useTheme()
  const paddingBottom = useBottomInset()
  const [isDirty, setIsDirty] = useState(false)
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false)
  // The library forwards the whole ScrollView instance, but types only a part of it.
  const scrollRef = useRef<BottomSheetScrollViewMethods & ScrollViewInstance>(null)
  useAnnouncement(title)
  const requestClose = () => (isDirty ? setIsConfirmingDiscard(true) : onClose())

  const header = (
    <View style={[styles.header, { backgroundColor: colors.surface }]}>
      {isConfirmingDiscard ? (
        <DiscardPrompt onDiscard={onClose} onCancel={() => setIsConfirmingDiscard(false)} />
      ) : (
        <SheetHeader title={title} onClose={requestClose} />
      )}
    </View>
  )
  const body = (
    <Column gap="md" fill={isFullHeight} style={[styles.body, { paddingBottom }]}>
      <SetIsDirtyContext value={setIsDirty}>{children}</SetIsDirtyContext>
    </Column>
  )

  return (
    <SheetFrame
      onClose={onClose}
      onRequestClose={requestClose}
      isFullHeight={isFullHeight}
      isSwipeEnabled={!isDirty}
    >
      {isFullHeight ? (
        <Column fill>
          {header}
          {body}
        </Column>
      ) : (
        <BottomSheetScrollView
          ref={scrollRef}
          onLayout={() => showFocusedInput(scrollRef.current)}
          keyboardShouldPersistTaps="handled"
          stickyHeaderIndices={[0]}
        >
          {header}
          {body}
        </BottomSheetScrollView>
      )}
    </SheetFrame>
  )
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.xs },
  body: { paddingHorizontal: SPACING.lg },
})
