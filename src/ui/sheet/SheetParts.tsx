import type { BottomSheetBackdropProps, BottomSheetBackgroundProps } from '@gorhom/bottom-sheet'
import type { ReactNode } from 'react'
import { Pressable, StyleSheet, View } from 'react-native'
import Animated, { interpolate, useAnimatedStyle } from 'react-native-reanimated'
import { getFloatingShadow, RADII, SPACING } from '../../theme/layout'
import { useTheme } from '../../theme/ThemeProvider'
import { useOpenSheets } from './SheetProvider'

// The library's own background and handle are screen-reader stops without any action.

export const SHEET_HANDLE_HEIGHT = 16

export function SheetBackground({ style }: BottomSheetBackgroundProps) {
  const { colors } = useTheme()
  return (
    <View
      style={[
        style,
        styles.background,
        getFloatingShadow(colors),
        { backgroundColor: colors.surface, borderColor: colors.border },
      ]}
    />
  )
}

export function SheetHandle() {
  const { colors } = useTheme()
  return (
    <View style={styles.handle}>
      <View style={[styles.handleIndicator, { backgroundColor: colors.border }]} />
    </View>
  )
}

interface BackdropProps extends Pick<BottomSheetBackdropProps, 'animatedIndex'> {
  onPress: () => void
}

/** Unlike the library's backdrop, this one leaves closing to `onPress`, which may refuse. */
export function SheetBackdrop({ animatedIndex, onPress }: BackdropProps) {
  const { colors } = useTheme()
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: interpolate(animatedIndex.get(), [-1, 0], [0, 1], 'clamp'),
  }))
  return (
    <Animated.View
      style={[StyleSheet.absoluteFill, { backgroundColor: colors.backdrop }, fadeStyle]}
    >
      <Pressable
        role="button"
        aria-label="Dismiss"
        onPress={onPress}
        style={StyleSheet.absoluteFill}
      />
    </Animated.View>
  )
}

interface ContainerProps {
  sheetId: string
  onEscape: () => void
  children?: ReactNode
}

/** Absorbs touches during the exit animation, which could submit twice or drag the sheet back. */
export function SheetContainer({ sheetId, onEscape, children }: ContainerProps) {
  const isOpen = useOpenSheets().some(({ id }) => id === sheetId)
  return (
    <View
      collapsable={false}
      onAccessibilityEscape={onEscape}
      style={[StyleSheet.absoluteFill, isOpen ? styles.openContainer : styles.closingContainer]}
    >
      {children}
    </View>
  )
}

const styles = StyleSheet.create({
  background: {
    // The border separates a sheet from a card in the dark theme. Its sides lie off screen.
    marginHorizontal: -1,
    borderWidth: 1,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    pointerEvents: 'none',
  },
  handle: { height: SHEET_HANDLE_HEIGHT, alignItems: 'center', paddingTop: SPACING.sm },
  handleIndicator: { width: 38, height: 5, borderRadius: RADII.full },
  openContainer: { pointerEvents: 'box-none' },
  closingContainer: { pointerEvents: 'box-only' },
})
