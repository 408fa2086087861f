import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { SPACING, TAB_BAR_HEIGHT } from '../theme/layout'

/** The distance from the bottom edge that clears the home indicator, or a margin without one. */
export function useBottomInset(): number {
  return Math.max(useSafeAreaInsets().bottom, SPACING.md)
}

/** The distance from the bottom edge that clears the floating tab bar. */
export function useTabBarInset(): number {
  return useBottomInset() + TAB_BAR_HEIGHT + SPACING.lg
}
