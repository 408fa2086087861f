import { useWindowDimensions } from 'react-native'
import { SPACING } from '../theme/layout'

const CARD_BORDER_WIDTH = 1

/** The inner width of a full-width `Card`, known on the first render. */
export function useCardContentWidth(): number {
  return useWindowDimensions().width - 2 * (SPACING.lg + CARD_BORDER_WIDTH + SPACING.lg)
}
