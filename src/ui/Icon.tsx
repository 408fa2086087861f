import Ionicons from '@expo/vector-icons/Ionicons'
import type { ColorName } from '../theme/colors'
import { useTheme } from '../theme/ThemeProvider'

export type IconGlyph = keyof typeof Ionicons.glyphMap

interface Props {
  name: IconGlyph
  size?: number
  color?: ColorName
}

/** Decorative: the enclosing control carries the accessibility label. */
export function Icon({ name, size = 20, color = 'text' }: Props) {
  const { colors } = useTheme()
  return (
    <Ionicons
      aria-hidden
      name={name}
      size={size}
      color={colors[color]}
      style={{ lineHeight: size }}
    />
  )
}
