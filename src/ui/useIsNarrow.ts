import { useWindowDimensions } from 'react-native'
import { useCompactFontScale } from './useCompactFontScale'

const NARROW_WIDTH = 350

/** True on a small phone, and where large text leaves as little room as on one. */
export function useIsNarrow(): boolean {
  return useWindowDimensions().width / useCompactFontScale() < NARROW_WIDTH
}
