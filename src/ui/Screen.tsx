import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs'
import { HeaderHeightContext } from '@react-navigation/elements'
import { use, useRef, type ReactNode, type RefObject } from 'react'
import {
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  View,
  type ScrollViewInstance,
  type ScrollViewProps,
} from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { SPACING } from '../theme/layout'
import { useTheme } from '../theme/ThemeProvider'
import { useBottomInset, useTabBarInset } from './insets'
import { showFocusedInput } from './scrollIntoView'

interface FrameProps {
  /** Stays above the scrolling content. */
  header?: ReactNode
  /** Stays below the scrolling content and above the keyboard. */
  footer?: ReactNode
  children: ReactNode
}

/** The layout of a screen whose `children` do their own scrolling. */
export function ScreenFrame({ header, footer, children }: FrameProps) {
  const { colors } = useTheme()
  const topInset = useSafeAreaInsets().top
  const bottomInset = useBottomInset()
  const nativeHeaderHeight = use(HeaderHeightContext) ?? 0
  // A native header already covers the status bar.
  const paddingTop = nativeHeaderHeight > 0 ? 0 : topInset

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={nativeHeaderHeight}
      style={[styles.frame, { paddingTop, backgroundColor: colors.background }]}
    >
      {header && <View style={styles.header}>{header}</View>}
      {children}
      {footer && (
        <View style={[styles.footer, { paddingBottom: bottomInset, borderColor: colors.border }]}>
          {footer}
        </View>
      )}
    </KeyboardAvoidingView>
  )
}

interface Props extends FrameProps {
  /** The height of a sheet that floats over the end of the content. */
  overlayHeight?: number
  scrollRef?: RefObject<ScrollViewInstance | null>
}

/** The bottom padding with which scrolling content clears the tab bar or the home indicator. */
export function useContentBottomPadding(): number {
  const isInTab = use(BottomTabBarHeightContext) !== undefined
  const tabBarInset = useTabBarInset()
  const bottomInset = useBottomInset()
  return isInTab ? tabBarInset : bottomInset + SPACING.lg
}

/** The props of a scroll view that holds a screen's column of cards. */
export function getContentScrollProps(
  paddingBottom: number,
): Pick<ScrollViewProps, 'keyboardShouldPersistTaps' | 'contentContainerStyle'> {
  return {
    keyboardShouldPersistTaps: 'handled',
    contentContainerStyle: [styles.content, { paddingBottom }],
  }
}

/** A scrolling column of cards. */
export function Screen({ header, footer, overlayHeight = 0, scrollRef, children }: Props) {
  const ownRef = useRef<ScrollViewInstance>(null)
  const viewRef = scrollRef ?? ownRef
  const defaultPadding = useContentBottomPadding()
  const paddingBottom = footer || overlayHeight > 0 ? overlayHeight + SPACING.lg : defaultPadding
  return (
    <ScreenFrame header={header} footer={footer}>
      <ScrollView
        ref={viewRef}
        onLayout={() => showFocusedInput(viewRef.current)}
        {...getContentScrollProps(paddingBottom)}
      >
        {children}
      </ScrollView>
    </ScreenFrame>
  )
}

const styles = StyleSheet.create({
  frame: { flex: 1 },
  header: {
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.xs,
  },
  content: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingTop: SPACING.sm },
  footer: {
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.md,
    borderTopWidth: 1,
  },
})
