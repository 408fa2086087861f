import { Text as NativeText, type TextProps } from 'react-native'
import type { ColorName } from '../theme/colors'
import { useTheme } from '../theme/ThemeProvider'
import {
  COMPACT_FONT_SCALE,
  getMaxFontScale,
  TYPOGRAPHY,
  type TextVariant,
} from '../theme/typography'

export interface AppTextProps extends TextProps {
  variant?: TextVariant
  color?: ColorName
  align?: 'left' | 'center' | 'right'
  /** Limits font scaling, for text in a control of fixed width. */
  isCompact?: boolean
}

export function Text({
  variant = 'body',
  color = 'text',
  align,
  isCompact,
  style,
  ...textProps
}: AppTextProps) {
  const { colors } = useTheme()
  return (
    <NativeText
      maxFontSizeMultiplier={isCompact ? COMPACT_FONT_SCALE : getMaxFontScale(variant)}
      style={[TYPOGRAPHY[variant], { color: colors[color], textAlign: align }, style]}
      {...textProps}
    />
  )
}
