import { useWindowDimensions } from 'react-native'
import { COMPACT_FONT_SCALE } from '../theme/typography'

/** The factor by which a fixed-size control must grow to fit its `isCompact` text. */
export function useCompactFontScale(): number {
  return Math.min(Math.max(useWindowDimensions().fontScale, 1), COMPACT_FONT_SCALE)
}
